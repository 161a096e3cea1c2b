import { type Coordinates, SEOUL_CITY_HALL } from '@gadeuk/contracts/coordinates';
import type { Place } from '@gadeuk/contracts/places';
import { type MapCamera, type Point, projectOffset } from '@/utils/map-geometry';
import { HAN_RIVER, HIGHWAYS, MAIN_ROADS, PARKS, STREAMS } from './map-features';

/** Scene units are points from this camera's centre. One unit is about 7.6 m. */
export const SCENE_CAMERA: MapCamera = { ...SEOUL_CITY_HALL, zoom: 14 };

/** The response of `GET /dev/map-data`. */
interface MapData {
  districts: { code: string; rings: [lng: number, lat: number][][] }[];
  places: Place[];
}

interface District {
  code: string;
  outline: Path2D;
  /** A circle that contains the outline. */
  center: Point;
  radius: number;
}

export interface MapScene {
  districts: District[];
  places: (Place & Point)[];
  river: Path2D;
  streams: Path2D[];
  parks: Path2D[];
  highways: Path2D[];
  mainRoads: { name: string; points: Point[]; path: Path2D }[];
}

export function projectToScene(coordinates: Coordinates): Point {
  return projectOffset(SCENE_CAMERA, coordinates);
}

export function calculateMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function parseLine(line: string): Point[] {
  return line.split(' ').map((position) => {
    const [lat, lng] = position.split(',');
    return projectToScene({ lat: Number(lat), lng: Number(lng) });
  });
}

function buildLine(points: Point[]): Path2D {
  const path = new Path2D();
  for (const { x, y } of points) path.lineTo(x, y);
  return path;
}

function buildPolygon(points: Point[]): Path2D {
  const path = buildLine(points);
  path.closePath();
  return path;
}

function buildCurve(points: Point[]): Path2D {
  const path = new Path2D();
  points.forEach((point, index) => {
    const end = calculateMidpoint(point, points[index + 1] ?? point);
    path.quadraticCurveTo(point.x, point.y, end.x, end.y);
  });
  return path;
}

function buildDistrict({ code, rings }: MapData['districts'][number]): District {
  const projectedRings = rings.map((ring) =>
    ring.map(([lng, lat]) => projectToScene({ lat, lng })),
  );
  const outline = new Path2D();
  for (const ring of projectedRings) outline.addPath(buildPolygon(ring));
  const points = projectedRings.flat();
  const center = calculateMidpoint(points[0]!, points[Math.floor(points.length / 2)]!);
  const radius = points.reduce((max, point) => Math.max(max, calculateDistance(center, point)), 0);
  return { code, outline, center, radius };
}

export async function fetchMapScene(apiBaseUrl: string): Promise<MapScene> {
  const response = await fetch(`${apiBaseUrl}/dev/map-data`);
  const { districts, places } = (await response.json()) as MapData;
  return {
    districts: districts.map(buildDistrict),
    places: places.map((place) => ({ ...place, ...projectToScene(place) })),
    river: buildCurve(parseLine(HAN_RIVER)),
    streams: STREAMS.map(parseLine).map(buildCurve),
    parks: PARKS.map(parseLine).map(buildPolygon),
    highways: HIGHWAYS.map(parseLine).map(buildCurve),
    mainRoads: Object.entries(MAIN_ROADS).map(([name, line]) => {
      const points = parseLine(line);
      return { name, points, path: buildLine(points) };
    }),
  };
}
