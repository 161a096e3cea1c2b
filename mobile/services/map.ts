import type { Coordinates } from '@gadeuk/contracts/coordinates';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { MapCamera, MapPadding } from '@/utils/map-geometry';

export interface MapMarker extends Coordinates {
  /** A marker is rasterised once, so its key must change whenever `content` does. */
  key: string;
  content: ReactNode;
  /** The point of `content` that sits on the coordinates. */
  anchor: 'bottom' | 'center';
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapSurfaceHandle {
  moveCamera(camera: MapCamera): void;
}

/** The camera is not a prop: a controlled camera would reset the user's pan on every render. */
export interface MapSurfaceProps {
  ref: Ref<MapSurfaceHandle>;
  initialCamera: MapCamera;
  padding: MapPadding;
  markers: MapMarker[];
  /** Present when the app may use the device position. */
  userPosition?: Coordinates;
  /** `moveCamera` has no effect before this call. */
  onReady(): void;
  onTilesLoaded(): void;
  onGestureStart(): void;
  onCameraIdle(camera: MapCamera): void;
}

export interface MapService {
  /** False when the build has no map key. */
  isAvailable: boolean;
  /** How long the app waits for `onTilesLoaded` before it shows the station list. */
  tileTimeoutMs: number;
  Surface: ComponentType<MapSurfaceProps>;
}
