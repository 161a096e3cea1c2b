import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { SectionHeader } from '@/components/ui/SectionHeader';

const STEP_NAMES = [
  'longPress',
  Platform.OS === 'android' ? 'openAndroid' : 'openIos',
  'choose',
] as const;

export function WidgetSteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('widget.stepsTitle')} />
      <NumberedSteps steps={STEP_NAMES.map((name) => t(`widget.steps.${name}`))} />
    </>
  );
}
