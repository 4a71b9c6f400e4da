import { getBoundingBox, getDistance } from './geometry';
import { getPathLength, resamplePath } from './paths';
import { sumBy } from './sequences';

/** Shapes are judged from evenly spaced samples, so drawing speed has no effect. */
const SAMPLE_COUNT = 96;

/** Maximum gap between the ends of a loop, as a fraction of its bounding-box diagonal. */
const MAX_LOOP_GAP_RATIO = 0.08;

/** An ellipse fills 79% of its bounding box; a retraced line or a written word, little. */
const MIN_LOOP_AREA_RATIO = 0.35;

const MAX_LINE_SLOPE = 0.15;

/** About the width of one small letter, in points. */
const MIN_LINE_WIDTH = 4;

/** A hand-drawn line strays from straight by a tremor, plus a bow that grows with its width. */
const MAX_LINE_TREMOR = 2.5;
const MAX_LINE_BOW_RATIO = 0.025;

/** Returns SAMPLE_COUNT + 1 evenly spaced points along the path `points`, or the two ends of a dot. */
export function sampleShape(points) {
  return resamplePath(points, getPathLength(points) / SAMPLE_COUNT);
}

function getEnclosedArea(points) {
  const crossProducts = points.map((point, index) => {
    const next = points[(index + 1) % points.length];
    return point.x * next.y - next.x * point.y;
  });
  return Math.abs(sumBy(crossProducts, product => product / 2));
}

/**
 * Returns true when `samples` enclose an area and their last quarter comes back
 * to their first quarter: the ends meet, cross, or pass each other.
 */
export function isLoop(samples) {
  const { width, height } = getBoundingBox(samples);
  const maxGap = MAX_LOOP_GAP_RATIO * Math.hypot(width, height);
  const firstQuarter = samples.slice(0, SAMPLE_COUNT / 4);
  const lastQuarter = samples.slice(-SAMPLE_COUNT / 4);
  return (
    getEnclosedArea(samples) > MIN_LOOP_AREA_RATIO * width * height &&
    firstQuarter.some(a => lastQuarter.some(b => getDistance(a, b) <= maxGap))
  );
}

/**
 * Fits a line to `samples` by least squares. Returns { left, right, getY(x) },
 * or null unless they form a near-horizontal line.
 */
export function fitHorizontalLine(samples) {
  const box = getBoundingBox(samples);
  if (box.width < Math.max(MIN_LINE_WIDTH, 2 * box.height)) {
    return null;
  }
  const meanX = sumBy(samples, ({ x }) => x) / samples.length;
  const meanY = sumBy(samples, ({ y }) => y) / samples.length;
  const slope =
    sumBy(samples, ({ x, y }) => (x - meanX) * (y - meanY)) /
    sumBy(samples, ({ x }) => (x - meanX) ** 2);
  const getY = x => meanY + slope * (x - meanX);
  const maxDeviation = MAX_LINE_TREMOR + MAX_LINE_BOW_RATIO * box.width;
  const isStraight = samples.every(
    ({ x, y }) => Math.abs(y - getY(x)) <= maxDeviation,
  );
  return isStraight && Math.abs(slope) < MAX_LINE_SLOPE
    ? { left: box.x, right: box.x + box.width, getY }
    : null;
}
