import { getRight } from '../../../ink/geometry';
import { findMaxBy, sumBy } from '../../../ink/sequences';
import { estimateSlope } from '../features/normalizeLine';
import {
  estimateLetterSize,
  getStrokeShape,
  isEnclosure,
  isMark,
  isRule,
  mergeMoments,
} from './strokeShapes';

/**
 * Largest separation (see getSeparation) at which a stroke joins a line: after the
 * previous stroke, over or under it, and anywhere else.
 */
const MAX_CONTINUING_SEPARATION = 1.3;
const MAX_STACKED_SEPARATION = 0.9;
const MAX_RETURNING_SEPARATION = 0.75;

/** In letter sizes: the reach of a line's local band, and how far above its centre dots lie. */
const BAND_RADIUS = 1.5;
const MARK_ELEVATION = 0.25;

/** A mark counts as this many letter sizes nearer to the line of the stroke before it. */
const CURRENT_LINE_BIAS = 0.7;

/** A mark farther than this from every line is a stray touch, in letter sizes. */
const MAX_MARK_DISTANCE = 2.5;

/** Below a line's centre, in letter sizes. A higher rule, such as an arrow's shaft, stays in the line. */
const MIN_UNDERLINE_DEPTH = 0.3;

/** A fragment's distance from a line in letter sizes, and its length over the distance between its ends. */
const MAX_FRAGMENT_DISTANCE = 1.35;
const MAX_FRAGMENT_TORTUOSITY = 1.6;

/** Returns the moments of the part of `line` near `x`, which follow its slope. */
function getLocalBand(line, x, letterSize) {
  return mergeMoments(line, shape => {
    const distance = (shape.meanX - x) / (BAND_RADIUS * letterSize);
    return shape.inkLength / (1 + distance ** 4);
  });
}

/** Returns 0 where `shape` is centred on `line`, and 1 where their vertical extents only touch. */
function getSeparation(line, shape, letterSize) {
  const band = getLocalBand(line, shape.meanX, letterSize);
  const halfExtents =
    Math.sqrt(3 * band.varianceY) + Math.sqrt(3 * shape.varianceY);
  return Math.abs(shape.meanY - band.meanY) / halfExtents;
}

function continuesLine(line, shape, letterSize) {
  const advance = shape.meanX - getRight(line.at(-1).box);
  const maxSeparation =
    advance > 0 ? MAX_CONTINUING_SEPARATION : MAX_STACKED_SEPARATION;
  return (
    advance > -letterSize &&
    getSeparation(line, shape, letterSize) < maxSeparation
  );
}

function findOverlappingLine(lines, shape, letterSize) {
  const line = findMaxBy(
    lines,
    candidate => -getSeparation(candidate, shape, letterSize),
  );
  return line &&
    getSeparation(line, shape, letterSize) < MAX_RETURNING_SEPARATION
    ? line
    : undefined;
}

async function groupLetterShapes(shapes, letterSize, yieldWhenDue) {
  const lines = [];
  let line;
  for (const shape of shapes) {
    if (!line || !continuesLine(line, shape, letterSize)) {
      line = findOverlappingLine(lines, shape, letterSize);
    }
    if (!line) {
      line = [];
      lines.push(line);
    }
    line.push(shape);
    await yieldWhenDue();
  }
  return lines;
}

/** A tall apostrophe, dot or bar starts a line of its own, too near a longer line to be one. */
function isFragment(line, lines, letterSize) {
  const getInkLength = shapes => sumBy(shapes, shape => shape.inkLength);
  const isNear = (shape, other) =>
    Math.abs(shape.meanY - getLocalBand(other, shape.meanX, letterSize).meanY) <
    MAX_FRAGMENT_DISTANCE * letterSize;
  return (
    line.every(
      shape =>
        shape.inkLength < MAX_FRAGMENT_TORTUOSITY * shape.endDistance &&
        shape.box.height < letterSize,
    ) &&
    lines.some(
      other =>
        getInkLength(other) > getInkLength(line) &&
        line.every(shape => isNear(shape, other)),
    )
  );
}

/** Returns the line of a dot, bar or punctuation mark; undefined for an underline or a stray touch. */
function findMarkLine({ lines, currentLine }, mark, letterSize) {
  const placements = lines.map(line => {
    const band = getLocalBand(line, mark.meanX, letterSize);
    const dx = Math.max(
      0,
      Math.abs(mark.meanX - band.meanX) - Math.sqrt(3 * band.varianceX),
    );
    const dy = mark.meanY - band.meanY;
    // Punctuation follows a line at a distance, so horizontal offsets count less.
    return {
      line,
      dy,
      distance:
        Math.hypot(dx / 2, dy + MARK_ELEVATION * letterSize) -
        (line === currentLine ? CURRENT_LINE_BIAS * letterSize : 0),
    };
  });
  const { line, dy, distance } = findMaxBy(
    placements,
    placement => -placement.distance,
  );
  const isUnderline =
    isRule(mark, letterSize) && dy > MIN_UNDERLINE_DEPTH * letterSize;
  return isUnderline || distance > MAX_MARK_DISTANCE * letterSize
    ? undefined
    : line;
}

/** Sorts by the height of each line at x = 0, along the slope that the lines share. */
function sortTopToBottom(lines) {
  const entries = lines.map(line => ({
    line,
    ...mergeMoments(line, shape => shape.inkLength),
  }));
  const slope =
    sumBy(entries, entry => entry.inkLength * estimateSlope(entry)) /
    sumBy(entries, entry => entry.inkLength);
  return entries
    .sort((a, b) => a.meanY - b.meanY - slope * (a.meanX - b.meanX))
    .map(({ line }) => line);
}

/**
 * Groups `strokes` into lines, top to bottom, each in writing order. Underlines,
 * frames around the text and stray touches are left out.
 */
export async function splitLines(strokes, yieldWhenDue) {
  const shapes = [];
  for (const stroke of strokes.filter(({ points }) => points.length > 0)) {
    shapes.push(getStrokeShape(stroke));
    await yieldWhenDue();
  }
  const letterSize = estimateLetterSize(shapes);
  const tallShapes = shapes.filter(shape => !isMark(shape, letterSize));
  const letterShapes = tallShapes.filter(
    shape => !isEnclosure(shape, tallShapes, letterSize),
  );
  if (letterShapes.length === 0) {
    return [];
  }

  const groups = await groupLetterShapes(
    letterShapes,
    letterSize,
    yieldWhenDue,
  );
  const fragments = groups.filter(group =>
    isFragment(group, groups, letterSize),
  );
  const fragmentShapes = new Set(fragments.flat());
  const lines = sortTopToBottom(
    groups.filter(group => !fragments.includes(group)),
  );
  const linesByShape = new Map(
    lines.flatMap(line => line.map(shape => [shape, line])),
  );
  const strokesByLine = new Map(lines.map(line => [line, []]));
  let currentLine;
  for (const shape of shapes) {
    const line =
      isMark(shape, letterSize) || fragmentShapes.has(shape)
        ? findMarkLine({ lines, currentLine }, shape, letterSize)
        : linesByShape.get(shape);
    strokesByLine.get(line)?.push(shape.stroke);
    currentLine = line;
    await yieldWhenDue();
  }
  return [...strokesByLine.values()];
}
