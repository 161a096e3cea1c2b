import type { EventReward, MemberEvent } from '@gadeuk/contracts/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getRewardLabel, getRewardTerms } from '@/utils/events';

const REWARD_ICONS: Record<EventReward['type'], IconName> = {
  points: 'star',
  coupon: 'ticket',
  washCoupon: 'sparkles',
};
const STATUS_TONES = { offered: 'tint', received: 'success', missed: 'neutral' } as const;

function getRewardStatus(event: MemberEvent): keyof typeof STATUS_TONES {
  if (event.joinedByMe) return 'received';
  return event.status === 'ended' || !event.joinable ? 'missed' : 'offered';
}

export function EventRewardCard({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  const { reward } = event;
  if (!reward) return null;

  const status = getRewardStatus(event);
  return (
    <Card accessible className="flex-row items-center gap-3">
      <IconCircle name={REWARD_ICONS[reward.type]} tone={STATUS_TONES[status]} diameter={52} />
      <View className="flex-1">
        <Text size="caption" weight="semibold" color={event.joinedByMe ? 'success' : 'textMuted'}>
          {t(`events.rewards.${status}`)}
        </Text>
        <Text size="heading" weight="bold">
          {getRewardLabel(reward, t)}
        </Text>
        <Text size="caption" color="textMuted">
          {getRewardTerms(reward, t)}
        </Text>
      </View>
    </Card>
  );
}
