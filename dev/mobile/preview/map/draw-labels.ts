import type { PlaceKind } from '@gadeuk/contracts/places';
import { FONT_FAMILIES } from '@/constants/theme';
import type { Point } from '@/utils/map-geometry';
import type { MapView } from './draw-terrain';
import { calculateMidpoint, type MapScene, projectToScene, SCENE_CAMERA } from './map-scene';

const LARGE_FONT = `13px ${FONT_FAMILIES.semibold}`;
const MEDIUM_FONT = `11px ${FONT_FAMILIES.semibold}`;
const SMALL_FONT = `10px ${FONT_FAMILIES.regular}`;
const MIN_ROAD_LABEL_ZOOM = 13.5;
const LABEL_SPACING = { x: 64, y: 26 };

/** In order of priority: a label is skipped when an earlier one is too close. */
const PLACE_LABEL_RULES: { kind: PlaceKind; minZoom: number; maxZoom?: number; font: string }[] = [
  { kind: 'province', minZoom: 0, maxZoom: 10, font: LARGE_FONT },
  { kind: 'district', minZoom: 8.5, maxZoom: 14, font: LARGE_FONT },
  { kind: 'airport', minZoom: 11, font: MEDIUM_FONT },
  { kind: 'town', minZoom: 11, font: MEDIUM_FONT },
  { kind: 'railStation', minZoom: 12.5, font: MEDIUM_FONT },
  { kind: 'neighborhood', minZoom: 12.5, font: MEDIUM_FONT },
  { kind: 'landmark', minZoom: 13.5, font: SMALL_FONT },
];

interface Label extends Point {
  name: string;
  font: string;
  angle: number;
}

function listPlaceLabels({ places }: MapScene, zoom: number): Label[] {
  return PLACE_LABEL_RULES.filter(
    ({ minZoom, maxZoom = Infinity }) => zoom >= minZoom && zoom <= maxZoom,
  ).flatMap(({ kind, font }) =>
    places.filter((place) => place.kind === kind).map((place) => ({ ...place, font, angle: 0 })),
  );
}

/** Each road is labelled along its middle segment. */
function listRoadLabels({ mainRoads }: MapScene, zoom: number): Label[] {
  if (zoom < MIN_ROAD_LABEL_ZOOM) return [];
  return mainRoads.map(({ name, points }) => {
    const endIndex = Math.floor(points.length / 2);
    const start = points[endIndex - 1]!;
    const end = points[endIndex]!;
    const angle = Math.atan((end.y - start.y) / (end.x - start.x));
    return { ...calculateMidpoint(start, end), name, font: SMALL_FONT, angle };
  });
}

function areLabelsOverlapping(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_SPACING.x && Math.abs(first.y - second.y) < LABEL_SPACING.y
  );
}

export function drawLabels(
  context: CanvasRenderingContext2D,
  scene: MapScene,
  { camera, origin, size, colors }: MapView,
): void {
  const scale = 2 ** (camera.zoom - SCENE_CAMERA.zoom);
  const center = projectToScene(camera);
  const drawnPoints: Point[] = [];
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.strokeStyle = colors.street;
  context.fillStyle = colors.label;

  for (const label of [
    ...listPlaceLabels(scene, camera.zoom),
    ...listRoadLabels(scene, camera.zoom),
  ]) {
    const x = origin.x + (label.x - center.x) * scale;
    const y = origin.y + (label.y - center.y) * scale;
    const isVisible = x > 0 && x < size.width && y > 0 && y < size.height;
    if (!isVisible || drawnPoints.some((point) => areLabelsOverlapping(point, { x, y }))) continue;
    drawnPoints.push({ x, y });
    context.save();
    context.translate(x, y);
    context.rotate(label.angle);
    context.font = label.font;
    context.strokeText(label.name, 0, 0);
    context.fillText(label.name, 0, 0);
    context.restore();
  }
}
