/** Generates the SVG paths of an imaginary city that tiles seamlessly. */
import type { Point } from './camera';

export const PATTERN_SIZE = 768;
const CELL_COUNT = 32;
const CELL_SIZE = PATTERN_SIZE / CELL_COUNT;
const indexes = Array.from({ length: CELL_COUNT + 3 }, (_, index) => index - 1);

/** A repeatable value from 0 to 1, with a period of CELL_COUNT in both directions. */
function getNoise(column: number, row: number, seed: number): number {
  const wrapIndex = (index: number) => (index + CELL_COUNT) % CELL_COUNT;
  return Math.abs(
    (Math.sin(wrapIndex(column) * 127.1 + wrapIndex(row) * 311.7 + seed) * 43758.5453) % 1,
  );
}

function getJunction(column: number, row: number, jitter: number): Point {
  const getWave = (index: number) => 22 * Math.sin((index / CELL_COUNT) * 4 * Math.PI);
  return {
    x: column * CELL_SIZE + getWave(row) + (getNoise(column, row, 1) - 0.5) * jitter,
    y: row * CELL_SIZE + getWave(column) + (getNoise(column, row, 2) - 0.5) * jitter,
  };
}

export const toPath = (points: Point[]) =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

const getStreetJunction = (column: number, row: number) => getJunction(column, row, 13);

export const streetsPath = indexes
  .flatMap((column) =>
    indexes.flatMap((row) =>
      [getStreetJunction(column + 1, row), getStreetJunction(column, row + 1)]
        .filter((_end, direction) => getNoise(column, row, 3 + direction) > 0.2)
        .map((end) => toPath([getStreetJunction(column, row), end])),
    ),
  )
  .join('');

export const avenuesPath = [5, 14, 25]
  .flatMap((line) => [
    toPath(indexes.map((index) => getJunction(line, index, 0))),
    toPath(indexes.map((index) => getJunction(index, line + 2, 0))),
  ])
  .join('');

const PARK_CELLS = [
  [2, 3],
  [9, 11],
  [19, 2],
  [27, 12],
  [17, 20],
  [7, 23],
  [27, 28],
] as const;
const PARK_OUTLINE = [
  [0, 0],
  [1, 0],
  [2, 0],
  [3, 1],
  [2, 2],
  [1, 3],
  [0, 2],
] as const;

export const parksPath = PARK_CELLS.map(([column, row]) =>
  toPath(PARK_OUTLINE.map(([right, down]) => getStreetJunction(column + right, row + down))),
).join('');
