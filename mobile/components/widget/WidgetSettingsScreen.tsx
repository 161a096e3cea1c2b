import { WIDGET_CONTENTS } from '@gadeuk/contracts/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationPrompt } from '@/components/location/LocationPrompt';
import { SettingsErrorBanner } from '@/components/settings/SettingsErrorBanner';
import { CardList } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { RadioRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { playHaptic } from '@/utils/haptics';
import { HomeScreenPreview } from './HomeScreenPreview';
import { WidgetSteps } from './WidgetSteps';

const ICONS = {
  code: 'keypad-outline',
  benefits: 'gift-outline',
  nearest: 'location-outline',
} as const;

function WidgetSettingsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[344px] rounded-[32px]" />
      <SkeletonBlock className="mt-2 h-5 w-32 rounded-full" />
      <SkeletonBlock className="h-48 rounded-card" />
    </Skeleton>
  );
}

export function WidgetSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settingsQuery, updateSettings, saveError } = useUpdateSettings();

  return (
    <Screen>
      <Header title={t('widget.title')} />
      <ScreenScrollView>
        <ConnectionBanner />
        <QueryContent query={settingsQuery} skeleton={<WidgetSettingsSkeleton />}>
          {(settings) => (
            <>
              <HomeScreenPreview settings={settings} />
              <SectionHeader title={t('widget.choiceTitle')} />
              <SettingsErrorBanner error={saveError} />
              <View role="radiogroup">
                <CardList>
                  {WIDGET_CONTENTS.map((widgetContent) => (
                    <RadioRow
                      key={widgetContent}
                      icon={ICONS[widgetContent]}
                      title={t(`widget.choices.${widgetContent}.title`)}
                      subtitle={t(`widget.choices.${widgetContent}.subtitle`)}
                      isSelected={widgetContent === settings.widgetContent}
                      onPress={() => {
                        playHaptic('selection');
                        void updateSettings({ widgetContent });
                      }}
                    />
                  ))}
                </CardList>
              </View>
              {settings.widgetContent === 'code' && (
                <Note icon="eye-outline" text={t('widget.privacyNote')} />
              )}
              {settings.widgetContent === 'nearest' && <LocationPrompt />}
              <WidgetSteps />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
