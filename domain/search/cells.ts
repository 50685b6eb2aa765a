import { boundsAround, METRES_PER_DEGREE_LAT, metresPerDegreeLng } from '../geo';
import type { Point } from '../point';
import { pointOnLine, positionOnLine, type RouteLine, routeLines } from '../route';
import { MATCH_RADIUS_M } from '../route-match';

const CELL_M = 250;
/** Cells are square at this latitude, and up to 3% wider or narrower at the country's ends. */
const MIDDLE_OF_BANGLADESH_LAT = 23.7;
const CELL_LAT = CELL_M / METRES_PER_DEGREE_LAT;
const CELL_LNG = CELL_M / metresPerDegreeLng(MIDDLE_OF_BANGLADESH_LAT);

/** No point is further from its cell's centre than this: half the diagonal of the widest cell, rounded up. */
const CENTRE_TO_CORNER_M = 181;
const REACH_M = MATCH_RADIUS_M + CENTRE_TO_CORNER_M;

/** A line is taken in pieces, so that a long diagonal does not test every cell in its bounding box. */
const PIECE_M = 2000;

const rowOf = (lat: number): number => Math.floor(lat / CELL_LAT);
const columnOf = (lng: number): number => Math.floor(lng / CELL_LNG);
const cellName = (row: number, column: number): string => `r${row}c${column}`;

export function cellOf(point: Point): string {
  return cellName(rowOf(point.lat), columnOf(point.lng));
}

function addCellsNear(line: RouteLine, cells: Set<string>): void {
  const pieces = Math.ceil(line.lengthM / PIECE_M);
  for (let piece = 0; piece < pieces; piece++) {
    const ends = [pointOnLine(line, piece / pieces), pointOnLine(line, (piece + 1) / pieces)];
    const box = boundsAround(ends, REACH_M);
    for (let row = rowOf(box.south); row <= rowOf(box.north); row++) {
      for (let column = columnOf(box.west); column <= columnOf(box.east); column++) {
        const centre = { lat: (row + 0.5) * CELL_LAT, lng: (column + 0.5) * CELL_LNG };
        if (positionOnLine(line, centre).awayM <= REACH_M) cells.add(cellName(row, column));
      }
    }
  }
}

/** Every cell that holds any point within matching distance of the route. */
export function cellsNear(route: Point[]): string[] {
  const cells = new Set<string>();
  for (const line of routeLines(route)) addCellsNear(line, cells);
  return [...cells];
}
