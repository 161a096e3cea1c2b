import type { Station } from '@gadeuk/contracts/stations';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { DirectionsSheet } from './DirectionsSheet';

export function StationActions({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const [areDirectionsOpen, setAreDirectionsOpen] = useState(false);
  return (
    <>
      <ScreenFooter isRaised>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant={station.acceptsOrders ? 'secondary' : 'primary'}
            icon="navigate-outline"
            label={t('station.directions.action')}
            onPress={() => setAreDirectionsOpen(true)}
            className="grow"
          />
          {station.acceptsOrders && (
            <Button
              label={t('station.refuel')}
              onPress={() =>
                router.navigate({ pathname: '/order', params: { stationId: station.id } })
              }
              className="grow-[4]"
            />
          )}
        </View>
      </ScreenFooter>
      <DirectionsSheet
        station={station}
        isOpen={areDirectionsOpen}
        onClose={() => setAreDirectionsOpen(false)}
      />
    </>
  );
}
