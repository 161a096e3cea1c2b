// Invented streets: each district gets a grid at its own angle, with irregular blocks.
import type { Point } from '@/utils/map-geometry';

const BLOCK_SIZE = 34;
/** Below this zoom the blocks are larger, which bounds their number. */
const MIN_DETAIL_ZOOM = 12.5;
const BLOCKS_PER_AVENUE = 4;
/** The districts that `MAIN_ROADS` covers, with the angle of those roads in degrees. */
const MAPPED_DISTRICT_ANGLES: Record<string, number> = {
  11680: -21,
  11650: -21,
  11110: -2,
  11140: -2,
};

interface StreetGrid {
  alleys: Path2D;
  streets: Path2D;
  avenues: Path2D;
}

/** A repeatable value from 0 to 1. */
function hashCell(column: number, row: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7) * 43_758.5453;
  return value - Math.floor(value);
}

/** The grid of the district `code` within `radius` of `center`, in scene units. */
export function buildStreetGrid(
  code: string,
  center: Point,
  radius: number,
  zoom: number,
): StreetGrid {
  const blockSize = zoom >= MIN_DETAIL_ZOOM ? BLOCK_SIZE : BLOCK_SIZE * BLOCKS_PER_AVENUE;
  const grid = { alleys: new Path2D(), streets: new Path2D(), avenues: new Path2D() };
  const hasAvenues = !(code in MAPPED_DISTRICT_ANGLES);
  const angle = MAPPED_DISTRICT_ANGLES[code] ?? hashCell(Number(code), 0) * 90;
  const cellToScene = new DOMMatrix().rotate(angle).scale(blockSize);
  const centerCell = cellToScene.inverse().transformPoint(center);
  const cellRadius = Math.ceil(radius / blockSize) + 1;

  function getCorner(column: number, row: number): Point {
    const x = column + 0.22 * Math.sin(column * 1.9) + 0.16 * Math.sin(row * 0.45);
    const y = row + 0.22 * Math.sin(row * 2.3) + 0.16 * Math.sin(column * 0.35);
    const { a, b, c, d } = cellToScene;
    return { x: a * x + c * y, y: b * x + d * y };
  }

  function addSegment(path: Path2D, start: Point, end: Point): void {
    path.moveTo(start.x, start.y);
    path.lineTo(end.x, end.y);
  }

  function selectPath(lineIndex: number, hash: number): Path2D {
    if (hasAvenues && lineIndex % BLOCKS_PER_AVENUE === 0) return grid.avenues;
    return hash < 0.84 ? grid.streets : grid.alleys;
  }

  for (let columnOffset = -cellRadius; columnOffset <= cellRadius; columnOffset += 1) {
    for (let rowOffset = -cellRadius; rowOffset <= cellRadius; rowOffset += 1) {
      const column = Math.floor(centerCell.x) + columnOffset;
      const row = Math.floor(centerCell.y) + rowOffset;
      const corner = getCorner(column, row);
      addSegment(selectPath(row, hashCell(column, row)), corner, getCorner(column + 1, row));
      addSegment(selectPath(column, hashCell(row, -column)), corner, getCorner(column, row + 1));
      if (hashCell(-column, row) < 0.5)
        addSegment(grid.alleys, getCorner(column + 0.5, row), getCorner(column + 0.5, row + 1));
      else addSegment(grid.alleys, getCorner(column, row + 0.5), getCorner(column + 1, row + 0.5));
    }
  }
  return grid;
}
