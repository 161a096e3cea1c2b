import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CheckboxCard } from '@/components/ui/CheckboxCard';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { FieldError } from '@/components/ui/FieldError';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getApiError, getErrorMessageKey } from '@/store/api-error';
import { accountsApi } from '@/store/endpoints/accounts';
import { useAppDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/session';
import { playHaptic } from '@/utils/haptics';
import { DeletionLosses } from './DeletionLosses';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const benefitsQuery = useCachedQuery('benefits');
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [deleteUser, { error, isLoading }] = accountsApi.useDeleteUserMutation();
  const errorMessageKey =
    getApiError(error).code === 'order_in_progress'
      ? 'auth.deletion.orderInProgress'
      : getErrorMessageKey(error);

  async function deleteAccount(): Promise<void> {
    const result = await deleteUser();
    if (result.error) playHaptic('error');
    else dispatch(sessionEnded('deleted'));
  }

  return (
    <Screen>
      <Header title={t('auth.deletion.title')} />
      <ScreenScrollView>
        <ConnectionBanner offlineMessage={t('auth.deletion.offlineMessage')} />
        <View className="mb-1 mt-2 gap-2">
          <Text role="heading" size="title" weight="bold">
            {t('auth.deletion.heading')}
          </Text>
          <Text color="textMuted">{t('auth.deletion.message')}</Text>
        </View>
        <QueryContent query={benefitsQuery} skeleton={<ListSkeleton rowCount={4} />}>
          {(benefits) => (
            <>
              <DeletionLosses benefits={benefits} />
              <Note icon="shield-checkmark-outline" text={t('auth.deletion.retentionNote')} />
              <View className="mt-auto gap-3 pt-2">
                <CheckboxCard
                  label={t('auth.deletion.acknowledgement')}
                  isChecked={isAcknowledged}
                  onChange={setIsAcknowledged}
                />
                {error && <FieldError message={t(errorMessageKey)} />}
                <Button
                  variant="danger"
                  label={t('auth.deletion.submit')}
                  disabled={!isOnline || !isAcknowledged}
                  isLoading={isLoading}
                  onPress={deleteAccount}
                />
              </View>
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
