import type { Place, PlaceKind } from '@gadeuk/contracts/places';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  province: 'map-outline',
  district: 'map-outline',
  town: 'location-outline',
  neighborhood: 'location-outline',
  road: 'trail-sign-outline',
  railStation: 'subway-outline',
  airport: 'airplane-outline',
  landmark: 'business-outline',
  station: 'water-outline',
};

interface PlaceRowProps {
  place: Place;
  trailing?: ReactNode;
  onSelect(place: Place): void;
}

export function PlaceRow({ place, trailing, onSelect }: PlaceRowProps): ReactNode {
  return (
    <View className="flex-row items-center pr-1.5">
      <Touchable
        onPress={() => onSelect(place)}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 px-4 py-2.5"
      >
        <IconCircle name={PLACE_ICONS[place.kind]} diameter={38} />
        <View className="flex-1">
          <Text weight="semibold">{place.name}</Text>
          {place.region !== '' && (
            <Text size="caption" color="textMuted">
              {place.region}
            </Text>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
