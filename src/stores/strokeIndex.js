import RBush from 'rbush';
import {
  expandBox,
  getBottom,
  getBoundingBox,
  getRight,
  mergeBoxes,
} from '../ink/geometry';
import { memoizeByIdentity } from '../ink/memoizeByIdentity';

function convertToBounds(box) {
  return {
    minX: box.x,
    minY: box.y,
    maxX: getRight(box),
    maxY: getBottom(box),
  };
}

const getStrokeEntry = memoizeByIdentity(stroke => {
  // Pressure widens the outline to at most `width` on each side of the points.
  const box = expandBox(getBoundingBox(stroke.points), stroke.width);
  return { ...convertToBounds(box), box, stroke };
});

const getChunkEntry = memoizeByIdentity(chunk => {
  const entries = chunk.strokes.map(getStrokeEntry);
  const bounds = convertToBounds(mergeBoxes(entries.map(({ box }) => box)));
  return { ...bounds, strokeTree: new RBush().load(entries) };
});

/** The index has two levels, so that an edit rebuilds the tree of one chunk only. */
const getChunkTree = memoizeByIdentity(strokeChunks =>
  new RBush().load(strokeChunks.map(getChunkEntry)),
);

/** Returns the strokes whose bounding box, with their width, touches `box`. */
export function searchStrokes(strokeChunks, box) {
  const bounds = convertToBounds(box);
  return getChunkTree(strokeChunks)
    .search(bounds)
    .flatMap(({ strokeTree }) => strokeTree.search(bounds))
    .map(({ stroke }) => stroke);
}
