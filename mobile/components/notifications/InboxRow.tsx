import type { Notification } from '@gadeuk/contracts/notifications';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openNotification } from '@/store/device-sync/open-notification';
import { useAppDispatch } from '@/store/hooks';
import { buildInboxNotification } from '@/utils/inbox-notifications';

const ICONS: Record<Notification['type'], IconName> = {
  event: 'gift-outline',
  couponExpiry: 'ticket-outline',
  dormancy: 'person-outline',
};

/** `today` is the date in Seoul. */
export function InboxRow({ item, today }: { item: Notification; today: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, body, target } = buildInboxNotification(item, t);
  const isUnread = item.readAt === null;
  const isToday = getSeoulDate(new Date(item.createdAt)) === today;
  const timeText = t(`notifications.inbox.${isToday ? 'today' : 'earlier'}`, {
    time: item.createdAt,
  });
  const label = `${title}, ${body} ${timeText}`;

  return (
    <Touchable
      aria-label={isUnread ? `${t('notifications.inbox.unread')}, ${label}` : label}
      onPress={() => dispatch(openNotification(target))}
      className="flex-row gap-3 p-4"
    >
      <IconCircle name={ICONS[item.type]} tone={isUnread ? 'brand' : 'tint'} diameter={44} />
      <View className="flex-1 gap-0.5">
        <Text weight={isUnread ? 'bold' : 'regular'}>{title}</Text>
        <Text size="caption" color={isUnread ? 'text' : 'textMuted'}>
          {body}
        </Text>
        <Text size="footnote" color="textMuted" className="mt-1">
          {timeText}
        </Text>
      </View>
      {isUnread && <View className="mt-2 h-2 w-2 rounded-full bg-danger" />}
    </Touchable>
  );
}
