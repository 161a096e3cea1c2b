import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepIndicator } from '@/components/ui/StepIndicator';

const STEP_STATUSES = ['reserved', 'fueling', 'completed'] as const;

export function ReservationSteps({ status }: { status: 'reserved' | 'fueling' }): ReactNode {
  const { t } = useTranslation();
  return (
    <StepIndicator
      labels={STEP_STATUSES.map((stepStatus) => t(`reservation.steps.${stepStatus}`))}
      currentIndex={STEP_STATUSES.indexOf(status)}
    />
  );
}
