import { clamp, getBoundingBox, getDistance } from '../../../ink/geometry';
import { interpolatePoint, resamplePath } from '../paths';

const PEN_DOWN_STEP = 0.55;
const PEN_UP_STEP = 0.825;
const CELL_SIZE = 0.45;
const MARGIN_CELL_COUNT = 7;
const ROW_COUNT = 40;

function sampleTrajectory(paths) {
  const points = [];
  for (const path of paths) {
    const liftPoint = points.at(-1);
    const penUpCount = liftPoint
      ? clamp(Math.round(getDistance(liftPoint, path[0]) / PEN_UP_STEP), 2, 5)
      : 0;
    for (let index = 1; index <= penUpCount; index++) {
      points.push({
        ...interpolatePoint(liftPoint, path[0], index / penUpCount),
        penDown: 0,
      });
    }
    for (const { x, y } of resamplePath(path, PEN_DOWN_STEP).slice(1)) {
      points.push({ x, y, penDown: 1 });
    }
  }
  return points;
}

function listCellOffsets(columnOffsets, rowOffsets) {
  return columnOffsets.flatMap(column =>
    rowOffsets.map(row => column * ROW_COUNT + row),
  );
}

const BLUR_OFFSETS = listCellOffsets([-1, 0, 1], [-1, 0, 1]);
const BLUR_WEIGHTS = [1, 2, 1, 2, 4, 2, 1, 2, 1];
const SAMPLE_OFFSETS = listCellOffsets([-2, 0, 2], [-6, -4, -2, 0, 2, 4]);

function computeOccupancy(points) {
  const box = getBoundingBox(points);
  const getCell = offset => Math.floor(offset / CELL_SIZE) + MARGIN_CELL_COUNT;
  const cells = points.map(
    ({ x, y }) => getCell(x - box.x) * ROW_COUNT + getCell(clamp(y, -5, 5) + 5),
  );
  const weights = new Uint32Array(
    (getCell(box.width) + MARGIN_CELL_COUNT) * ROW_COUNT,
  );
  points.forEach(({ penDown }, pointIndex) => {
    BLUR_OFFSETS.forEach((offset, index) => {
      weights[cells[pointIndex] + offset] += penDown * BLUR_WEIGHTS[index];
    });
  });
  return cells.map(cell =>
    SAMPLE_OFFSETS.map(offset =>
      Math.sqrt(Math.min(weights[cell + offset] / 8, 1)),
    ),
  );
}

/** Returns the features of each trajectory point of a normalized line. */
export function extractFeatures(paths) {
  const points = sampleTrajectory(paths);
  const occupancy = computeOccupancy(points);
  let previous = { ...paths[0][0], directionX: 0, directionY: 0 };
  let maxX = -Infinity;
  return points.map(({ x, y, penDown }, index) => {
    const dx = x - previous.x;
    const dy = y - previous.y;
    const stepLength = Math.sqrt(dx * dx + dy * dy) + 0.02;
    const directionX = (penDown * dx) / stepLength;
    const directionY = (penDown * dy) / stepLength;
    const curvature =
      previous.directionX * directionY - previous.directionY * directionX;
    maxX = Math.max(maxX, x);
    previous = { x, y, directionX, directionY };
    return [
      directionX,
      directionY,
      (1 - penDown) * clamp(dx, -4, 4),
      (1 - penDown) * clamp(dy, -4, 4),
      1 - penDown,
      0.7 * clamp(y, -5, 5),
      2 * Math.tanh((maxX - x) / 4),
      curvature,
      2 * penDown * (1 - Math.min(stepLength / PEN_DOWN_STEP, 1)),
    ].concat(occupancy[index]);
  });
}
