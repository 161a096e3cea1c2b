import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { drawLabels } from './draw-labels';
import { drawTerrain, type MapView } from './draw-terrain';
import type { MapScene } from './map-scene';

export function MapCanvas({ scene, view }: { scene: MapScene; view: MapView }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const canvas = canvasRef.current!;
    // Setting the size also clears the canvas and resets its context.
    canvas.width = view.size.width * devicePixelRatio;
    canvas.height = view.size.height * devicePixelRatio;
    const context = canvas.getContext('2d')!;
    context.scale(devicePixelRatio, devicePixelRatio);
    drawTerrain(context, scene, view);
    drawLabels(context, scene, view);
  }, [scene, view]);

  return (
    <canvas
      ref={canvasRef}
      style={{ ...view.size, position: 'absolute', background: view.colors.water }}
    />
  );
}
