import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { NAVIGATION_APP_COLORS } from '@/constants/map-colors';
import {
  buildDirectionsUrl,
  buildStoreUrl,
  type Destination,
  NAVIGATION_APPS,
  type NavigationApp,
} from '@/utils/directions';
import { playHaptic } from '@/utils/haptics';

const BUNDLE_ID = Constants.expoConfig?.ios?.bundleIdentifier ?? '';

function NavigationAppIcon({ app }: { app: NavigationApp }): ReactNode {
  const { background, foreground } = NAVIGATION_APP_COLORS[app];
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: background }}
    >
      <Text size="heading" weight="bold" allowFontScaling={false} style={{ color: foreground }}>
        {app.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

interface DirectionsSheetProps {
  station: Destination;
  isOpen: boolean;
  onClose: () => void;
}

export function DirectionsSheet({ station, isOpen, onClose }: DirectionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [missingApp, setMissingApp] = useState<NavigationApp>();

  function closeSheet(): void {
    setMissingApp(undefined);
    onClose();
  }

  async function openDirections(app: NavigationApp): Promise<void> {
    try {
      await Linking.openURL(buildDirectionsUrl(app, station, BUNDLE_ID));
      closeSheet();
    } catch {
      // openURL rejects when no installed app handles the scheme.
      playHaptic('error');
      setMissingApp(app);
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={t('station.directions.title')}>
      <Text color="textMuted">{t('station.directions.message', { name: station.name })}</Text>
      {missingApp && (
        <Banner
          tone="tint"
          icon="download-outline"
          title={t('station.directions.missingTitle', {
            app: t(`station.directions.apps.${missingApp}`),
          })}
          message={t('station.directions.missingMessage')}
          action={{
            label: t('station.directions.install'),
            onPress: () => void Linking.openURL(buildStoreUrl(missingApp, Platform.OS)),
          }}
        />
      )}
      <CardList>
        {NAVIGATION_APPS.map((app) => (
          <ListRow
            key={app}
            title={t(`station.directions.apps.${app}`)}
            leading={<NavigationAppIcon app={app} />}
            onPress={() => void openDirections(app)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
