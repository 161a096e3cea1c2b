import type { User } from '@gadeuk/contracts/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const isFullMember = user.memberLevel === 'full';
  return (
    <HeroCard className="gap-4">
      <View accessible className="items-start">
        <Badge
          label={t(`common.memberLevels.${user.memberLevel}`)}
          tone={isFullMember ? 'brand' : 'tint'}
        />
        <Text size="title" weight="bold" color="onInverse" className="mt-3">
          {user.name ?? t('auth.account.unnamedUser')}
        </Text>
        <Text size="caption" color="onInverseMuted">
          {t('auth.account.memberSince', { createdAt: user.createdAt })}
        </Text>
      </View>
      {!isFullMember && (
        <View className="gap-2.5">
          <Text color="onInverseSuccess">{t('auth.flow.benefitTitle')}</Text>
          <Button
            size="small"
            label={t('auth.account.verify')}
            onPress={() => router.navigate('/verify')}
          />
        </View>
      )}
    </HeroCard>
  );
}
