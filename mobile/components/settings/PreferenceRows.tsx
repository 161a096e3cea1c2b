import { FUEL_TYPES } from '@gadeuk/contracts/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/ui/Card';
import { FuelDot } from '@/components/ui/FuelDot';
import { Icon } from '@/components/ui/Icon';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { deviceValuesChanged, THEME_PREFERENCES } from '@/store/device-values';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LANGUAGE_NAMES, LANGUAGES } from '@/translation/languages';
import { ChoiceRow } from './ChoiceRow';
import { SettingsErrorBanner } from './SettingsErrorBanner';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.deviceValues.language);
  return (
    <ChoiceRow
      icon="language-outline"
      title={t('more.language')}
      options={[
        { value: 'system', label: t('more.systemPreference') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      selectedValue={preference}
      onSelect={(language) => dispatch(deviceValuesChanged({ language }))}
    />
  );
}

function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.deviceValues.theme);
  return (
    <ChoiceRow
      icon="contrast-outline"
      title={t('more.theme.title')}
      options={THEME_PREFERENCES.map((value) => ({
        value,
        label: t(value === 'system' ? 'more.systemPreference' : `more.theme.${value}`),
        leading: <Icon name={THEME_ICONS[value]} />,
      }))}
      selectedValue={preference}
      onSelect={(theme) => dispatch(deviceValuesChanged({ theme }))}
    />
  );
}

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const { settingsQuery, updateSettings, saveError } = useUpdateSettings();
  return (
    <>
      <SettingsErrorBanner error={saveError} />
      <CardList>
        <ChoiceRow
          icon="speedometer-outline"
          title={t('more.fuel.title')}
          description={t('more.fuel.note')}
          placeholder={settingsQuery.data && t('more.fuel.unset')}
          options={FUEL_TYPES.map((value) => ({
            value,
            label: t(`common.fuelTypes.${value}`),
            leading: <FuelDot fuelType={value} />,
          }))}
          selectedValue={settingsQuery.data?.defaultFuelType}
          onSelect={(defaultFuelType) => updateSettings({ defaultFuelType })}
        />
        <LanguageRow />
        <ThemeRow />
      </CardList>
    </>
  );
}
