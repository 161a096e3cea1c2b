import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useCachedQuery } from '@/hooks/useCachedQuery';

export function BasicMemberPrompt(): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useCachedQuery('user');
  if (user?.memberLevel !== 'basic') return null;
  return (
    <Banner
      tone="success"
      icon="pricetag"
      title={t('home.memberPrompt.title')}
      message={t('home.memberPrompt.message')}
      action={{ label: t('home.memberPrompt.action'), onPress: () => router.navigate('/verify') }}
    />
  );
}
