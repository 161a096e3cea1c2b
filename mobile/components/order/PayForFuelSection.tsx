import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function PayForFuelSection(): ReactNode {
  const { t } = useTranslation();
  return <Button icon="flash" label={t('order.title')} onPress={() => router.navigate('/order')} />;
}
