import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';

export function WidgetSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { data: settings } = useCachedQuery('settings');
  return (
    <ListRow
      icon="apps-outline"
      title={t('widget.rowTitle')}
      value={settings && t(`widget.choices.${settings.widgetContent}.title`)}
      onPress={() => router.navigate('/settings/widget')}
    />
  );
}
