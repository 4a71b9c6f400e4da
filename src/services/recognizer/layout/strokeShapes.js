// A shape is a stroke with its bounding box and its ink moments.
import {
  containsPoint,
  getBoundingBox,
  getCenter,
  getDistance,
} from '../../../ink/geometry';
import { memoizeByIdentity } from '../../../ink/memoizeByIdentity';
import { sumBy } from '../../../ink/sequences';
import { getInkMoments } from '../../../ink/paths';

/** Most strokes are lower than a tall letter: dots, bars and small letters. */
const LETTER_SIZE_QUANTILE = 0.65;

/** Lengths in letter sizes. */
const MAX_MARK_HEIGHT = 0.4;
const MIN_RULE_WIDTH = 2;
const MIN_ENCLOSURE_WIDTH = 2;
const MIN_ENCLOSURE_HEIGHT = 1.2;

/** Largest ratio of a rule's length to the distance between its ends. */
const MAX_RULE_TORTUOSITY = 1.08;

/** Largest distance between the ends of an enclosure, as a fraction of its width. */
const MAX_ENCLOSURE_GAP_RATIO = 0.35;

export const getStrokeShape = memoizeByIdentity(stroke => ({
  stroke,
  box: getBoundingBox(stroke.points),
  endDistance: getDistance(stroke.points[0], stroke.points.at(-1)),
  ...getInkMoments([stroke.points]),
}));

/** Returns about the height of a tall letter, or 0 without any shape. */
export function estimateLetterSize(shapes) {
  const heights = shapes.map(({ box }) => box.height).sort((a, b) => a - b);
  // The weights keep the dots of one joined word from outnumbering it.
  let remainingWeight = LETTER_SIZE_QUANTILE * sumBy(heights, Math.sqrt);
  for (const height of heights) {
    remainingWeight -= Math.sqrt(height);
    if (remainingWeight <= 0) {
      return height;
    }
  }
  return 0;
}

/** A rule is a long, straight, roughly level stroke. */
export function isRule({ box, inkLength, endDistance }, letterSize) {
  return (
    box.width > Math.max(MIN_RULE_WIDTH * letterSize, 2 * box.height) &&
    inkLength < MAX_RULE_TORTUOSITY * endDistance
  );
}

/** A mark is too flat to show which line it is on: a dot, a bar, a comma or a rule. */
export function isMark(shape, letterSize) {
  return (
    shape.box.height <= MAX_MARK_HEIGHT * letterSize ||
    isRule(shape, letterSize)
  );
}

/** An enclosure is a box or a ring around at least two of `shapes`. */
export function isEnclosure(shape, shapes, letterSize) {
  const { box, endDistance } = shape;
  return (
    box.width > MIN_ENCLOSURE_WIDTH * letterSize &&
    box.height > MIN_ENCLOSURE_HEIGHT * letterSize &&
    endDistance < MAX_ENCLOSURE_GAP_RATIO * box.width &&
    shapes.filter(
      other => other !== shape && containsPoint(box, getCenter(other.box)),
    ).length >= 2
  );
}

/** Returns the ink moments of `shapes` together, each weighted by `getWeight`. */
export function mergeMoments(shapes, getWeight) {
  let inkLength = 0;
  let meanX = 0;
  let meanY = 0;
  let varianceX = 0;
  let varianceY = 0;
  let covariance = 0;
  for (const shape of shapes) {
    const weight = getWeight(shape);
    inkLength += weight;
    const share = weight / inkLength;
    const dx = shape.meanX - meanX;
    const dy = shape.meanY - meanY;
    meanX += share * dx;
    meanY += share * dy;
    varianceX += share * (shape.varianceX - varianceX + (1 - share) * dx * dx);
    varianceY += share * (shape.varianceY - varianceY + (1 - share) * dy * dy);
    covariance +=
      share * (shape.covariance - covariance + (1 - share) * dx * dy);
  }
  return { inkLength, meanX, meanY, varianceX, varianceY, covariance };
}
