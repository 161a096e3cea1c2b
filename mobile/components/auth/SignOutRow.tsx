import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/sign-out';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasActiveOrder = useAppSelector((state) =>
    Boolean(state.offlineCache.orderSummary?.activeOrder),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('auth.signOut.label')}
        onPress={() => setIsConfirming(true)}
      />
      <MessageSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        icon="log-out-outline"
        title={t('auth.signOut.title')}
        message={t(hasActiveOrder ? 'auth.signOut.activeOrderMessage' : 'auth.signOut.message')}
        primaryAction={{ label: t('auth.signOut.confirm'), onPress: () => dispatch(signOut()) }}
        secondaryAction={{ label: t('common.cancel'), onPress: closeSheet }}
      />
    </>
  );
}
