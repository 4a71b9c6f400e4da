// A layout is { text, x, y, scale, strokeWidth, lines, ornament }. Its lines are in
// font units: a point (u, v) of a line is at (x + u * scale, y + v * scale) on the
// page. `ornament` is null or a { points, opacity } polyline in page units.
import { getFont, LINE_HEIGHT } from './fonts';
import { createJitterSource } from './jitter';
import { layoutLine } from './layoutLine';
import { measureCharacters, SYSTEM_FONT_SIZE } from './measureCharacters';
import { breakLines, getFontScale } from './wrapText';

/** Each attempt to fit `maxLineCount` shrinks the glyphs by 3%, to 40% at most. */
const SHRINK_FACTOR = 0.97;
const MIN_SIZE_RATIO = 0.4;

function fitLines(characters, { width, fullScale, maxLineCount }) {
  let scale = fullScale;
  let lines = breakLines(characters, width / scale);
  while (lines.length > maxLineCount && scale > MIN_SIZE_RATIO * fullScale) {
    scale *= SHRINK_FACTOR;
    lines = breakLines(characters, width / scale);
  }
  return { lines, scale };
}

/**
 * Lays out `text` below the top left corner (`x`, `y`); line k stands on the
 * rule at y + (k + 1) * lineHeight. Text that needs more than `maxLineCount`
 * lines gets smaller glyphs on the same rules.
 */
export function layoutText(
  text,
  {
    lookId,
    x,
    y,
    width,
    lineHeight = LINE_HEIGHT,
    seed = '',
    maxLineCount = Infinity,
  },
) {
  const font = getFont(lookId);
  const { lines, scale } = fitLines(measureCharacters(text, font), {
    width,
    fullScale: getFontScale(font, lineHeight),
    maxLineCount,
  });
  const sizeRatio = scale / font.scale;
  const getNextJitter = createJitterSource(font, seed);
  return {
    text,
    x,
    y,
    scale,
    strokeWidth: font.strokeWidth * sizeRatio,
    lines: lines.map((characters, lineIndex) => {
      const baselineY = (lineIndex + 1) * lineHeight - font.ruleGap * sizeRatio;
      return layoutLine(characters, baselineY / scale, getNextJitter);
    }),
    ornament: null,
  };
}

/** Returns the centre lines of the glyphs of `layout`, as point arrays in page units. */
export function getGlyphPolylines({ x, y, scale, lines }) {
  return lines
    .flatMap(line => line.glyphs)
    .flatMap(glyph =>
      glyph.shape.strokes.map(points =>
        points.map(point => ({
          x: x + (glyph.x + point.x) * scale,
          y: y + (glyph.y + point.y) * scale,
        })),
      ),
    );
}

/**
 * Returns the { text, index, x, y, width, fontSize } of the characters of
 * `layout` that have no glyph, in page units. `y` is the baseline.
 */
export function getSystemTextRuns({ x, y, scale, lines }) {
  return lines
    .flatMap(line => line.systemRuns)
    .map(run => ({
      text: run.text,
      index: run.index,
      x: x + run.x * scale,
      y: y + run.y * scale,
      width: run.width * scale,
      fontSize: SYSTEM_FONT_SIZE * scale,
    }));
}
