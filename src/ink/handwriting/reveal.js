// A reveal is { characterCount, timestamp, charsPerSecond }: `characterCount`
// characters are written at `timestamp`, and writing then continues at that speed.
import { traceStrokes } from './glyphShapes';

/** Returns the fractional number of characters written at `now`; all of them without a reveal. */
export function getRevealedCount(reveal, textLength, now) {
  if (!reveal) {
    return textLength;
  }
  const elapsedSeconds = Math.max(0, now - reveal.timestamp) / 1000;
  return Math.min(
    textLength,
    reveal.characterCount + elapsedSeconds * reveal.charsPerSecond,
  );
}

/**
 * Returns the `pathData` of the part of `line` that is written at
 * `revealedCount`, and the pen's `tip`, which is null on any other line.
 */
export function traceLine(line, revealedCount) {
  'worklet';
  if (revealedCount >= line.endIndex) {
    return { pathData: line.pathData, tip: null };
  }
  const glyph = line.glyphs.findLast(({ index }) => index < revealedCount);
  if (!glyph) {
    return { pathData: '', tip: null };
  }
  const { x, y, shape } = glyph;
  const { pathData, tip } = traceStrokes(
    shape.strokes,
    (revealedCount - glyph.index) * shape.length,
  );
  const earlierPathData = line.pathData.slice(0, glyph.pathOffset);
  return {
    pathData: `${earlierPathData}M${x} ${y}${pathData}`,
    tip: { x: x + tip.x, y: y + tip.y },
  };
}
