import type { MemberEvent } from '@gadeuk/contracts/events';
import { countDaysBetween } from '@gadeuk/contracts/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { getLastEventDate } from '@/utils/events';

export function EventBadge({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useSeoulDate(), getLastEventDate(event));

  if (event.status === 'ended' || dayCount < 0)
    return <Badge tone="neutral" label={t('events.badges.ended')} />;
  if (event.joinedByMe) return <Badge tone="success" label={t('events.badges.joined')} />;
  if (dayCount === 0) return <Badge tone="danger" label={t('events.badges.lastDay')} />;
  return <Badge label={t('events.badges.daysLeft', { count: dayCount })} />;
}
