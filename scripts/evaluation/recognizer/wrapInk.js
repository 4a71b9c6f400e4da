import {
  getBoundingBox,
  getCenter,
  getRight,
  mergeBoxes,
} from '../../../src/ink/geometry';
import { groupOverlapping } from '../../../src/ink/sequences';

/** Distance between baselines, as a multiple of the full height of the ink. */
const LINE_SPACING_RANGE = [1, 1.6];

/** The dy/dx that all lines share, about 9 degrees, and what each line adds to it. */
const MAX_SHARED_SLOPE = 0.15;
const MAX_LINE_SLOPE = 0.03;

/** Takes the widest horizontal gaps in the ink for the spaces of the text. */
function findWordStarts(boxes, spaceCount) {
  const clusters = groupOverlapping(boxes, box => [box.x, getRight(box)]).map(
    mergeBoxes,
  );
  return clusters
    .slice(1)
    .map((box, index) => ({ x: box.x, gap: box.x - getRight(clusters[index]) }))
    .sort((a, b) => b.gap - a.gap)
    .slice(0, spaceCount)
    .map(({ x }) => x);
}

/** Returns the paths of a one-line sample, broken between words into up to three sloping lines. */
export function wrapInk({ text, paths }, random) {
  const boxes = paths.map(getBoundingBox);
  const inkBox = mergeBoxes(boxes);
  const breakPositions = random
    .shuffleItems(findWordStarts(boxes, text.split(' ').length - 1))
    .slice(0, random.sampleInteger(1, 2))
    .sort((a, b) => a - b);
  const lineSpacing =
    inkBox.height * random.sampleUniform(...LINE_SPACING_RANGE);
  const sharedSlope = MAX_SHARED_SLOPE * random.sampleUniform(-1, 1);
  const lines = [inkBox.x, ...breakPositions].map((startX, lineIndex) => ({
    startX,
    offsetX: inkBox.height * random.sampleUniform(0, 0.5) - startX,
    offsetY: lineIndex * lineSpacing,
    slope: sharedSlope + MAX_LINE_SLOPE * random.sampleUniform(-1, 1),
  }));
  return paths.map((path, index) => {
    const { offsetX, offsetY, slope } = lines.findLast(
      ({ startX }) => startX <= getCenter(boxes[index]).x,
    );
    return path.map(({ x, y }) => ({
      x: x + offsetX,
      y: y + offsetY + slope * (x + offsetX),
    }));
  });
}
