// A coarse image of a line. It shows the network the ink around the pen, whatever
// the stroke order: dots and crossbars that are added later, for example.
import { clamp, getBoundingBox } from '../../../ink/geometry';

/** In units of a normalized line. */
const CELL_SIZE = 0.45;
export const MAX_ABSOLUTE_Y = 5;

const MARGIN_CELL_COUNT = 7;
const ROW_COUNT =
  Math.ceil((2 * MAX_ABSOLUTE_Y) / CELL_SIZE) + 2 * MARGIN_CELL_COUNT;

function listCellOffsets(columnOffsets, rowOffsets) {
  return columnOffsets.flatMap(column =>
    rowOffsets.map(row => column * ROW_COUNT + row),
  );
}

const BLUR_OFFSETS = listCellOffsets([-1, 0, 1], [-1, 0, 1]);
const BLUR_WEIGHTS = [1, 2, 1, 2, 4, 2, 1, 2, 1];
const SAMPLE_OFFSETS = listCellOffsets(
  [-4, -2, 0, 2, 4],
  [-6, -4, -2, 0, 2, 4],
);

const FULL_CELL_WEIGHT = 8;
const DENSITIES_BY_WEIGHT = Array.from(
  { length: FULL_CELL_WEIGHT + 1 },
  (_, weight) => Math.sqrt(weight / FULL_CELL_WEIGHT),
);

export const OCCUPANCY_FEATURE_COUNT = SAMPLE_OFFSETS.length;

/** Returns a function that lists the ink density, from 0 to 1, around one of the { x, y, penDown } `points`. */
export function createOccupancySampler(points) {
  const box = getBoundingBox(points);
  const getCellIndex = offset =>
    Math.floor(offset / CELL_SIZE) + MARGIN_CELL_COUNT;
  const getCell = ({ x, y }) =>
    getCellIndex(x - box.x) * ROW_COUNT +
    getCellIndex(clamp(y, -MAX_ABSOLUTE_Y, MAX_ABSOLUTE_Y) + MAX_ABSOLUTE_Y);

  const weights = new Uint8Array(
    (getCellIndex(box.width) + MARGIN_CELL_COUNT) * ROW_COUNT,
  );
  for (const cell of points.filter(({ penDown }) => penDown).map(getCell)) {
    BLUR_OFFSETS.forEach((offset, index) => {
      weights[cell + offset] = Math.min(
        weights[cell + offset] + BLUR_WEIGHTS[index],
        FULL_CELL_WEIGHT,
      );
    });
  }

  return function sampleOccupancy(point) {
    const cell = getCell(point);
    return SAMPLE_OFFSETS.map(
      offset => DENSITIES_BY_WEIGHT[weights[cell + offset]],
    );
  };
}
