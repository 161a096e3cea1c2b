import type { MapColors } from '@/constants/map-colors';
import type { MapCamera, Point, Size } from '@/utils/map-geometry';
import { calculateDistance, type MapScene, projectToScene, SCENE_CAMERA } from './map-scene';
import { buildStreetGrid } from './street-grid';

const MIN_ROAD_ZOOM = 10.5;
const MIN_STREET_ZOOM = 11;

export interface MapView {
  camera: MapCamera;
  /** The canvas point that shows the camera's centre. */
  origin: Point;
  size: Size;
  colors: MapColors;
}

export function drawTerrain(
  context: CanvasRenderingContext2D,
  scene: MapScene,
  { camera, origin, size, colors }: MapView,
): void {
  const scale = 2 ** (camera.zoom - SCENE_CAMERA.zoom);
  const center = projectToScene(camera);
  const radius = Math.hypot(origin.x, Math.max(origin.y, size.height - origin.y)) / scale;
  const districts = scene.districts.filter(
    (district) => calculateDistance(district.center, center) < district.radius + radius,
  );

  function fillPaths(paths: Path2D[], color: string): void {
    context.fillStyle = color;
    for (const path of paths) context.fill(path);
  }

  function strokePaths(paths: Path2D[], color: string, sceneWidth: number): void {
    context.strokeStyle = color;
    context.lineWidth = sceneWidth;
    for (const path of paths) context.stroke(path);
  }

  /** Roads widen more slowly than the map, so that they are visible at every zoom. */
  function strokeRoads(paths: Path2D[], color: string, width: number): void {
    strokePaths(paths, color, Math.max(width * scale ** 0.55, width / 5) / scale);
  }

  function drawStreets(code: string, outline: Path2D): void {
    const { alleys, streets, avenues } = buildStreetGrid(code, center, radius, camera.zoom);
    context.save();
    context.clip(outline);
    strokeRoads([alleys], colors.street, 1);
    strokeRoads([streets], colors.street, 2.4);
    strokeRoads([avenues], colors.mainRoad, 6);
    context.restore();
  }

  context.save();
  context.translate(origin.x, origin.y);
  context.scale(scale, scale);
  context.translate(-center.x, -center.y);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  const outlines = districts.map(({ outline }) => outline);
  fillPaths(outlines, colors.land);
  strokePaths(outlines, colors.boundary, 0.7 / scale);
  if (camera.zoom >= MIN_STREET_ZOOM)
    for (const { code, outline } of districts) drawStreets(code, outline);

  fillPaths(scene.parks, colors.park);
  strokePaths(scene.parks, colors.park, 8);
  strokePaths(scene.streams, colors.park, 16);
  // Widest first: an expressway and a park run along each bank of the river.
  strokePaths([scene.river], colors.highway, 142);
  strokePaths([scene.river], colors.park, 128);
  strokePaths([scene.river], colors.water, 104);
  strokePaths(scene.streams, colors.water, 5);

  if (camera.zoom >= MIN_ROAD_ZOOM)
    strokeRoads(
      scene.mainRoads.map(({ path }) => path),
      colors.mainRoad,
      7,
    );
  strokeRoads(scene.highways, colors.highway, 8);
  context.restore();
}
