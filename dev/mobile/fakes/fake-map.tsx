import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type { MapMarker, MapService, MapSurfaceProps } from '@/services/map';
import type { MapCamera } from '@/utils/map-geometry';

export function FakeMarker({ marker }: { marker: MapMarker }): ReactNode {
  return (
    <Pressable
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      {marker.content}
    </Pressable>
  );
}

type SurfaceProps = Omit<MapSurfaceProps, 'ref'>;

function FakeMapSurface({ map, ref, ...props }: MapSurfaceProps & { map: FakeMap }): ReactNode {
  useImperativeHandle(ref, () => map);
  useEffect(() => map.setSurfaceProps(props));
  useEffect(() => map.mountSurface(), [map]);
  return (
    <View>
      {props.markers.map((marker) => (
        <FakeMarker key={marker.key} marker={marker} />
      ))}
    </View>
  );
}

/** A map without tiles, which renders the app's markers and records its camera. */
export class FakeMap implements MapService {
  isAvailable = true;
  tileTimeoutMs = 10_000;
  /** When false, the surface is not ready until `finishLoading` is called. */
  loadsOnMount = true;
  camera?: MapCamera;
  private isReady = false;
  private surfaceProps?: SurfaceProps;

  Surface: MapService['Surface'] = (props: MapSurfaceProps) => (
    <FakeMapSurface {...props} map={this} />
  );

  setSurfaceProps(props: SurfaceProps): void {
    this.surfaceProps = props;
  }

  mountSurface(): void {
    this.isReady = false;
    this.camera = this.surfaceProps?.initialCamera;
    if (this.loadsOnMount) this.finishLoading();
  }

  finishLoading(): void {
    this.isReady = true;
    this.surfaceProps?.onReady();
    this.surfaceProps?.onTilesLoaded();
  }

  /** Like the native map, ignores a move before it is ready. */
  moveCamera(camera: MapCamera): void {
    if (!this.isReady) return;
    this.camera = camera;
    this.surfaceProps?.onCameraIdle(camera);
  }

  /** The user's pan or pinch. */
  performGesture(camera: MapCamera): void {
    this.surfaceProps?.onGestureStart();
    this.moveCamera(camera);
  }
}
