// Scales a normalized glyph to x-heights. The baseline is y = 0 and y points down.
import { getBoundingBox } from '../../../src/ink/geometry';
import { findMaxBy } from '../../../src/ink/sequences';
import { getPathLength, transformPaths } from '../../../src/ink/paths';

const TYPICAL_DIGIT_HEIGHT = 1.65;

/** The longer side and the centre y of each small symbol, beside digits of typical height. */
const SYMBOL_METRICS = {
  '.': [0.1, -0.05],
  ',': [0.55, 0.15],
  ':': [0.9, -0.5],
  ';': [1.3, -0.25],
  "'": [0.5, -1.7],
  '"': [0.55, -1.7],
  '-': [0.8, -0.65],
  '+': [1.1, -0.75],
  '=': [1, -0.7],
  '÷': [1.2, -0.8],
  '*': [1, -1],
  '^': [0.75, -1.6],
};

/** In x-heights, beyond the letter's height. */
const MAX_EXCESS_WIDTH = 1.4;

const MIN_BODY_HEIGHT = 0.3;

/** Returns the [top, bottom] of a glyph. */
function sampleExtent({ text, width, isCursive }, style, random) {
  const { ascenderHeight, capitalHeight, descenderDepth } = style;
  if ('bdhkl'.includes(text)) {
    return [-ascenderHeight, 0];
  }
  if ('gjpqy'.includes(text) || (text === 'z' && isCursive && width < 0.7)) {
    return [-1, descenderDepth];
  }
  if (text === 'f') {
    const hasDescender = random.sampleBoolean(isCursive ? 0.95 : 0.5);
    return [-ascenderHeight, hasDescender ? descenderDepth : 0];
  }
  if (text === 't') {
    return [-1 - (ascenderHeight - 1) * random.sampleUniform(0.5, 1.1), 0];
  }
  if (
    '()/$'.includes(text) ||
    ('JQY'.includes(text) && random.sampleBoolean(0.4))
  ) {
    return [-capitalHeight, 0.4 * descenderDepth];
  }
  if (/[a-z]/.test(text)) {
    return [-1, 0];
  }
  return [/\d/.test(text) ? -style.digitHeight : -capitalHeight, 0];
}

/** Returns the quadratic bend that keeps the bowl of a letter with a long stem near the x-height. */
function sampleBowlBend(text, top, bottom, random) {
  const excess = (2 - 4 / (bottom - top)) * random.sampleUniform(0.3, 0.9);
  if ('bdhk'.includes(text)) {
    return excess;
  }
  return 'gpqy'.includes(text) ? -excess : 0;
}

function sizeSymbol({ text, paths, width, height }, style, random) {
  const unit =
    (style.digitHeight / TYPICAL_DIGIT_HEIGHT) ** random.sampleUniform(0.5, 1);
  const [size, centerY] = SYMBOL_METRICS[text];
  const scale = unit * size * random.sampleLogNormal(text === '.' ? 0.6 : 0.22);
  const offsetY = unit * centerY + random.sampleNormal(0.12);
  return transformPaths(paths, ({ x, y }) => ({
    x: (x - width / 2) * scale,
    y: (y - height / 2) * scale + offsetY,
  }));
}

export function sizeGlyph(glyph, style, random) {
  if (glyph.text in SYMBOL_METRICS) {
    return sizeSymbol(glyph, style, random);
  }
  const [top, bottom] = sampleExtent(glyph, style, random);
  // The dot of an "i" or "j" lies above the letter's extent.
  const body = 'ij'.includes(glyph.text)
    ? getBoundingBox(findMaxBy(glyph.paths, getPathLength))
    : { y: 0, height: glyph.height };
  const scaleY = (bottom - top) / Math.max(body.height, MIN_BODY_HEIGHT);
  // A longer stem does not widen the letter as much.
  const isTallLowercase = /[a-z]/.test(glyph.text) && bottom - top > 1;
  const scaleX = Math.min(
    scaleY * (isTallLowercase ? Math.sqrt(1.9 / (bottom - top)) : 1),
    (bottom - top + MAX_EXCESS_WIDTH) / glyph.width,
  );
  const bend = sampleBowlBend(glyph.text, top, bottom, random);
  return transformPaths(glyph.paths, ({ x, y }) => {
    const fraction = (y - body.y) / Math.max(body.height, MIN_BODY_HEIGHT);
    return {
      x: (x - glyph.width / 2) * scaleX,
      y: top + (bottom - top) * (fraction + bend * fraction * (1 - fraction)),
    };
  });
}
