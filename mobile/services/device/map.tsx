import Constants from 'expo-constants';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, {
  type Camera,
  type MapMarker as NativeMarker,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MAP_STYLES } from '@/constants/map-style';
import { useTheme } from '@/hooks/useTheme';
import { calculateZoom, type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/utils/map-geometry';
import type { MapMarker, MapService, MapSurfaceProps } from '../map';

const CAMERA_ANIMATION_MS = 350;
const ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };

function convertCamera({ lat, lng, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lng }, zoom, heading: 0, pitch: 0 };
}

function GoogleMarker({ marker }: { marker: MapMarker }): ReactNode {
  const markerRef = useRef<NativeMarker>(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={ANCHORS[marker.anchor]}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
      tracksViewChanges={false}
    >
      {/* Without tracksViewChanges, the bitmap may be taken before the content has a size. */}
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {marker.content}
      </View>
    </Marker>
  );
}

function GoogleMapSurface({
  ref,
  initialCamera,
  padding,
  markers,
  userPosition,
  onReady,
  onTilesLoaded,
  onGestureStart,
  onCameraIdle,
}: MapSurfaceProps): ReactNode {
  const { colorScheme } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      if (isMotionReduced) mapRef.current?.setCamera(convertCamera(camera));
      else mapRef.current?.animateCamera(convertCamera(camera), { duration: CAMERA_ANIMATION_MS });
    },
  }));

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[colorScheme]}
      initialCamera={convertCamera(initialCamera)}
      // On Android, padding that is set before the map is ready throws a NullPointerException.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      showsUserLocation={userPosition !== undefined}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setIsReady(true);
        onReady();
      }}
      onMapLoaded={() => onTilesLoaded()}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onGestureStart();
      }}
      onRegionChangeComplete={({ latitude, longitude, longitudeDelta }) =>
        onCameraIdle({ lat: latitude, lng: longitude, zoom: calculateZoom(longitudeDelta, width) })
      }
    >
      {markers.map((marker) => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

export const deviceMap: MapService = {
  isAvailable: Constants.expoConfig?.extra?.hasMapKey[Platform.OS] === true,
  tileTimeoutMs: 10_000,
  Surface: GoogleMapSurface,
};
