import { type DOMAttributes, type MouseEvent, useRef } from 'react';
import {
  type MapCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  type Point,
  unprojectOffset,
} from '@/utils/map-geometry';
import type { MapView } from './draw-terrain';

/** A shorter movement is a tap. */
const MIN_DRAG_POINTS = 4;
const WHEEL_DELTA_PER_ZOOM = 240;

/** Drag to pan; wheel or double-click to zoom. `onMove` receives each new camera. */
export function useMapGestures(
  { camera, origin }: MapView,
  onMove: (camera: MapCamera) => void,
): DOMAttributes<HTMLDivElement> {
  const dragStartRef = useRef<Point & { camera: MapCamera }>(undefined);

  /** Keeps the coordinates under the pointer fixed. */
  function zoomAtPointer(event: MouseEvent, zoomChange: number): void {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const x = event.clientX - left - origin.x;
    const y = event.clientY - top - origin.y;
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + zoomChange));
    const pointerCamera = { ...unprojectOffset(camera, { x, y }), zoom };
    onMove({ ...unprojectOffset(pointerCamera, { x: -x, y: -y }), zoom });
  }

  return {
    onPointerDown({ clientX, clientY }) {
      dragStartRef.current = { x: clientX, y: clientY, camera };
    },
    onPointerMove(event) {
      const start = dragStartRef.current;
      if (!start || event.buttons === 0) return;
      const offset = { x: start.x - event.clientX, y: start.y - event.clientY };
      if (Math.hypot(offset.x, offset.y) < MIN_DRAG_POINTS) return;
      // With the pointer captured, a drag that began on a marker does not click it.
      event.currentTarget.setPointerCapture(event.pointerId);
      onMove({ ...unprojectOffset(start.camera, offset), zoom: start.camera.zoom });
    },
    onPointerUp() {
      dragStartRef.current = undefined;
    },
    onWheel: (event) => zoomAtPointer(event, -event.deltaY / WHEEL_DELTA_PER_ZOOM),
    onDoubleClick: (event) => zoomAtPointer(event, 1),
  };
}
