import type { Coordinates } from '@gadeuk/contracts/coordinates';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLORS } from '@/constants/map-colors';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapMarker, MapSurfaceProps } from '@/services/map';
import { projectOffset } from '@/utils/map-geometry';
import { FakeMarker } from '../../fakes/fake-map';
import type { MapView } from './draw-terrain';
import { fetchMapScene, type MapScene } from './map-scene';
import { MapCanvas } from './MapCanvas';
import { useMapGestures } from './useMapGestures';

const IDLE_DELAY_MS = 100;
const ANCHOR_TRANSLATIONS = { bottom: '-50% -100%', center: '-50% -50%' };

const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

const USER_DOT_STYLE: CSSProperties = {
  width: 18,
  height: 18,
  border: '3px solid white',
  borderRadius: '50%',
  background: '#2F7BF5',
  boxShadow: '0 0 0 16px #2F7BF52B',
};

function getPositionStyle(
  { camera, origin }: MapView,
  coordinates: Coordinates,
  anchor: MapMarker['anchor'],
): CSSProperties {
  const { x, y } = projectOffset(camera, coordinates);
  return {
    position: 'absolute',
    left: origin.x + x,
    top: origin.y + y,
    width: 'max-content',
    translate: ANCHOR_TRANSLATIONS[anchor],
  };
}

/** The browser's replacement for the Google map view. */
export function PreviewMapSurface({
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
  const { apiBaseUrl } = useServices();
  const colors = MAP_COLORS[useTheme().colorScheme];
  const [scene, setScene] = useState<MapScene>();
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const view = useMemo(() => {
    const origin = { x: size.width / 2, y: (size.height + padding.top - padding.bottom) / 2 };
    return { camera, origin, size, colors };
  }, [camera, size, padding, colors]);
  const gestureHandlers = useMapGestures(view, (nextCamera) => {
    onGestureStart();
    setCamera(nextCamera);
  });
  const reportIdleCamera = useEffectEvent(onCameraIdle);
  const showScene = useEffectEvent((loadedScene: MapScene) => {
    setScene(loadedScene);
    onReady();
    onTilesLoaded();
  });
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }));

  useEffect(() => {
    // After a failure no tiles are reported, so the app times out as it does on a phone.
    fetchMapScene(apiBaseUrl).then((loadedScene) => showScene(loadedScene), console.warn);
  }, [apiBaseUrl]);

  useEffect(() => {
    const timeout = setTimeout(() => reportIdleCamera(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [camera]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <div
        data-testid={scene && 'loaded-map'}
        style={{ ...SURFACE_STYLE, background: colors.land }}
        {...gestureHandlers}
      >
        {scene && <MapCanvas scene={scene} view={view} />}
        {userPosition && (
          <div style={{ ...getPositionStyle(view, userPosition, 'center'), ...USER_DOT_STYLE }} />
        )}
        {markers.map((marker) => (
          <div
            key={marker.key}
            style={{ ...getPositionStyle(view, marker, marker.anchor), zIndex: marker.zIndex }}
          >
            <FakeMarker marker={marker} />
          </div>
        ))}
      </div>
    </View>
  );
}
