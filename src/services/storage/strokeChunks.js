// A page's strokes are an array of chunks { index, strokes }, sorted by stroke id,
// which is drawing order. `index` identifies a chunk while its page is in memory.
import { v7 as createSortableId } from 'uuid';
import { clamp } from '../../ink/geometry';
import { DEFAULT_PRESSURE } from '../../ink/strokeOutline';
import { getPageRef } from './pageRefs';

/** Bounds the cost of rewriting and of rendering one chunk. */
const MAX_CHUNK_STROKE_COUNT = 50;

/** A stored point takes at most 45 bytes, so a chunk stays under 256 KB. */
const MAX_CHUNK_POINT_COUNT = 5000;

/** Far outside any page. It bounds the stored length of a coordinate. */
const MAX_COORDINATE = 1e7;

function roundToHundredths(value) {
  // Adding 0 turns -0 into 0, as JSON does.
  return Math.round(value * 100) / 100 + 0;
}

/** False for NaN and Infinity too. */
function hasValidCoordinates({ x, y }) {
  return Math.abs(x) < MAX_COORDINATE && Math.abs(y) < MAX_COORDINATE;
}

function roundPoint({ x, y, pressure, t }) {
  return {
    x: roundToHundredths(x),
    y: roundToHundredths(y),
    pressure: Number.isFinite(pressure)
      ? roundToHundredths(clamp(pressure, 0, 1))
      : DEFAULT_PRESSURE,
    t: Number.isFinite(t) ? Math.round(t) : 0,
  };
}

/** Keeps evenly spaced samples, with both ends, of a stroke that exceeds one chunk. */
function limitPointCount(points) {
  if (points.length <= MAX_CHUNK_POINT_COUNT) {
    return points;
  }
  const step = (points.length - 1) / (MAX_CHUNK_POINT_COUNT - 1);
  return Array.from(
    { length: MAX_CHUNK_POINT_COUNT },
    (_, index) => points[Math.round(index * step)],
  );
}

/** Returns a Stroke exactly as it will be read back, or null when no point is valid. */
export function createStroke(pageRef, { tool, color, width, points }) {
  const validPoints = points.filter(hasValidCoordinates);
  if (validPoints.length === 0) {
    return null;
  }
  return {
    id: createSortableId(),
    ...getPageRef(pageRef),
    tool,
    color,
    width,
    points: limitPointCount(validPoints).map(roundPoint),
    createdAt: new Date().toISOString(),
  };
}

/** Splits `strokes` into consecutive groups that each fit one chunk. */
function groupStrokes(strokes) {
  const groups = [[]];
  let pointCount = 0;
  for (const stroke of strokes) {
    pointCount += stroke.points.length;
    if (
      groups.at(-1).length === MAX_CHUNK_STROKE_COUNT ||
      pointCount > MAX_CHUNK_POINT_COUNT
    ) {
      groups.push([]);
      pointCount = stroke.points.length;
    }
    groups.at(-1).push(stroke);
  }
  return groups;
}

function compareStrokes(a, b) {
  return a.id < b.id ? -1 : 1;
}

export function sortChunks(chunks) {
  return [...chunks].sort((a, b) => compareStrokes(a.strokes[0], b.strokes[0]));
}

/** Inserts a new or restored stroke in drawing order. Unchanged chunks keep their identity. */
export function insertStroke(chunks, stroke) {
  if (chunks.length === 0) {
    return [{ index: 0, strokes: [stroke] }];
  }
  const targetChunk =
    chunks.findLast(({ strokes }) => strokes[0].id < stroke.id) ?? chunks[0];
  const [keptStrokes, ...overflowGroups] = groupStrokes(
    [...targetChunk.strokes, stroke].sort(compareStrokes),
  );

  const isTargetUnchanged =
    keptStrokes.length === targetChunk.strokes.length &&
    !keptStrokes.includes(stroke);
  const nextIndex = Math.max(...chunks.map(({ index }) => index)) + 1;
  const replacementChunks = [
    isTargetUnchanged ? targetChunk : { ...targetChunk, strokes: keptStrokes },
    ...overflowGroups.map((strokes, offset) => ({
      index: nextIndex + offset,
      strokes,
    })),
  ];
  return chunks.flatMap(chunk =>
    chunk === targetChunk ? replacementChunks : chunk,
  );
}

/** Removes strokes, and chunks left empty. Unchanged chunks keep their identity. */
export function removeStrokes(chunks, strokeIds) {
  if (strokeIds.length === 0) {
    return chunks;
  }
  const removedIds = new Set(strokeIds);
  return chunks
    .map(chunk => {
      const strokes = chunk.strokes.filter(({ id }) => !removedIds.has(id));
      return strokes.length === chunk.strokes.length
        ? chunk
        : { ...chunk, strokes };
    })
    .filter(({ strokes }) => strokes.length > 0);
}

/** Returns the strokes of `inkPage` in drawing order. */
export function getPageStrokes(inkPage) {
  return inkPage.strokeChunks.flatMap(({ strokes }) => strokes);
}
