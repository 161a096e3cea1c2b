import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { SupportStatus } from '@/hooks/useSupportInfo';

export function SupportStatusBadge({ status }: { status: SupportStatus }): ReactNode {
  const { t } = useTranslation();
  return status.isOpen ? (
    <Badge tone="success" label={t('more.support.openUntil', { time: status.nextChangeAt })} />
  ) : (
    <Badge tone="neutral" label={t('more.support.closed')} />
  );
}
