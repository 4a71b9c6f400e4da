// A glyph is { advance, strokes }, and a stroke is an array of points.
import svgpath from 'svgpath';

/** Returns one stroke per subpath. A curve contributes its end point. */
export function parseStrokes(pathData) {
  const strokes = [];
  svgpath(pathData)
    .abs()
    .iterate(segment => {
      if (segment[0] === 'M') {
        strokes.push([]);
      }
      strokes.at(-1).push({ x: segment.at(-2), y: segment.at(-1) });
    });
  return strokes;
}

/** Scales `strokes` about the origin, then translates them by `x` and `y`. */
export function transformStrokes(strokes, { scale = 1, x = 0, y = 0 }) {
  return strokes.map(points =>
    points.map(point => ({ x: point.x * scale + x, y: point.y * scale + y })),
  );
}

/** Returns one glyph that draws `glyphs` side by side. */
export function joinGlyphs(glyphs) {
  return glyphs.reduce((left, right) => ({
    advance: left.advance + right.advance,
    strokes: [
      ...left.strokes,
      ...transformStrokes(right.strokes, { x: left.advance }),
    ],
  }));
}
