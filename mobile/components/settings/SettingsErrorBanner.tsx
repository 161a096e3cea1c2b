import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { getErrorMessageKey } from '@/store/api-error';

/** Renders nothing without an `error`. */
export function SettingsErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('more.settingNotSaved')}
      message={t(getErrorMessageKey(error))}
    />
  );
}
