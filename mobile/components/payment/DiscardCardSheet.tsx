import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '@/components/ui/MessageSheet';

/** Asks before the back button or the back gesture discards a typed card. */
export function DiscardCardSheet({ hasInput }: { hasInput: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasInput, ({ data }) => setBlockedAction(data.action));
  const closeSheet = (): void => setBlockedAction(undefined);

  function leaveScreen(): void {
    closeSheet();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <MessageSheet
      isOpen={blockedAction !== undefined}
      onClose={closeSheet}
      icon="card-outline"
      title={t('payment.add.discard.title')}
      message={t('payment.add.discard.message')}
      primaryAction={{ label: t('payment.add.discard.stay'), onPress: closeSheet }}
      secondaryAction={{ label: t('payment.add.discard.leave'), onPress: leaveScreen }}
    />
  );
}
