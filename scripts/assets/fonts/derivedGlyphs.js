import { getBoundingBox, getCenter } from '../../../src/ink/geometry';
import { joinGlyphs, parseStrokes, transformStrokes } from './glyphGeometry';

/** Characters that the fonts lack, and the characters that are drawn instead. */
const SUBSTITUTIONS = [
  ['‘’‛′ʼʻ', "'"],
  ['“”„″', '"'],
  ['‚', ','],
  ['‐‑‒−', '-'],
  ['―', '—'],
  ['…', '...'],
  ['•∙⋅', '·'],
  ['⁄∕', '/'],
  ['∗', '*'],
  ['µ', 'μ'],
  ['∆', 'Δ'],
  ['æ', 'ae'],
  ['Æ', 'AE'],
  ['œ', 'oe'],
  ['Œ', 'OE'],
  ['ﬀ', 'ff'],
  ['ﬁ', 'fi'],
  ['ﬂ', 'fl'],
  ['ﬃ', 'ffi'],
  ['ﬄ', 'ffl'],
];

/** Centre lines of characters that no source font has. */
const SYMBOL_ADVANCE = 600;
const SYMBOL_PATHS = {
  ς: 'M490-400 380-448 220-420 120-290 130-130 250-30 390 30 410 130 290 190',
  '≤': 'M500-580 100-380 500-190M100-30 500-30',
  '≥': 'M100-580 500-380 100-190M100-30 500-30',
  '≠': 'M90-390 510-390M90-200 510-200M410-570 190-20',
  '≈': 'M80-360 200-430 400-350 520-420M80-160 200-230 400-150 520-220',
  '→': 'M40-290 560-290M390-450 560-290 390-130',
  '←': 'M560-290 40-290M210-450 40-290 210-130',
  '√': 'M60-290 150-340 280 0 470-720 620-720',
};

/** Centre lines of combining marks, relative to the top centre of the base letter. */
const UPPER_MARK_PATHS = {
  '\u0300': 'M-60-250 50-120', // grave
  '\u0301': 'M80-250-30-120', // acute
  '\u0302': 'M-110-120 0-250 110-120', // circumflex
  '\u0303': 'M-140-140-60-210 60-140 140-210', // tilde
  '\u0304': 'M-130-150 130-150', // macron
  '\u0306': 'M-120-240-70-150 0-125 70-150 120-240', // breve
  '\u0307': 'M-10-170 10-170', // dot
  '\u0308': 'M-100-170-80-170M80-170 100-170', // diaeresis
  '\u030A': 'M0-270-65-230-65-160 0-120 65-160 65-230 0-270', // ring
  '\u030B': 'M0-250-90-120M160-250 70-120', // double acute
  '\u030C': 'M-110-250 0-120 110-250', // caron
};

/** Likewise, relative to the centre of the base letter on the baseline. */
const LOWER_MARK_PATHS = {
  '\u0323': 'M-10 150 10 150', // dot
  '\u0326': 'M20 110-30 230', // comma
  '\u0327': 'M10 0-20 90 60 130 40 200-60 210', // cedilla
  '\u0328': 'M150 0 70 100 90 180 190 180', // ogonek
};

/** The slash through the stem of a Polish L. */
const SLASH_PATH = 'M-150-240 150-430';

/** Latin Extended-A and -B, and the accented Greek letters. */
const ACCENTED_RANGES = [
  [0x100, 0x17f],
  [0x218, 0x21b],
  [0x386, 0x3ce],
];

const SCRIPT_SCALE = 0.6;
const SCRIPT_BASES = '0123456789+-';
const SCRIPT_SETS = [
  { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', baselineY: -380 },
  { characters: '₀₁₂₃₄₅₆₇₈₉₊₋', baselineY: 150 },
];

/** Every font draws the dots of i and j above this y, and their stems below it. */
const DOT_MAX_Y = -400;

function removeDot({ advance, strokes }) {
  return {
    advance,
    strokes: strokes.filter(points => points.some(({ y }) => y > DOT_MAX_Y)),
  };
}

function addMark({ advance, strokes }, pathData, position) {
  const markStrokes = transformStrokes(parseStrokes(pathData), position);
  return { advance, strokes: [...strokes, ...markStrokes] };
}

/** Returns null unless `character` is one known letter with one known mark. */
function composeAccentedGlyph(character, glyphs) {
  const [letter, ...marks] = character.normalize('NFD');
  const upperMarkPath = UPPER_MARK_PATHS[marks.join('')];
  const markPath = upperMarkPath ?? LOWER_MARK_PATHS[marks.join('')];
  if (!glyphs[letter] || !markPath) {
    return null;
  }
  const replacesDot = upperMarkPath && 'ij'.includes(letter);
  const base = replacesDot ? removeDot(glyphs[letter]) : glyphs[letter];
  const box = getBoundingBox(base.strokes.flat());
  return addMark(base, markPath, {
    x: getCenter(box).x,
    y: upperMarkPath ? box.y : 0,
  });
}

function listAccentedGlyphs(glyphs) {
  return ACCENTED_RANGES.flatMap(([firstCode, lastCode]) =>
    Array.from({ length: lastCode - firstCode + 1 }, (_, offset) =>
      String.fromCharCode(firstCode + offset),
    ),
  )
    .map(character => [character, composeAccentedGlyph(character, glyphs)])
    .filter(([, glyph]) => glyph);
}

function listScriptGlyphs(glyphs) {
  return SCRIPT_SETS.flatMap(({ characters, baselineY }) =>
    [...characters].map((character, index) => {
      const { advance, strokes } = glyphs[SCRIPT_BASES[index]];
      const glyph = {
        advance: advance * SCRIPT_SCALE,
        strokes: transformStrokes(strokes, {
          scale: SCRIPT_SCALE,
          y: baselineY,
        }),
      };
      return [character, glyph];
    }),
  );
}

function listSubstitutedGlyphs(glyphs) {
  return SUBSTITUTIONS.flatMap(([characters, replacement]) => {
    const glyph = joinGlyphs([...replacement].map(part => glyphs[part]));
    return [...characters].map(character => [character, glyph]);
  });
}

function listSymbolGlyphs() {
  return Object.entries(SYMBOL_PATHS).map(([character, pathData]) => [
    character,
    { advance: SYMBOL_ADVANCE, strokes: parseStrokes(pathData) },
  ]);
}

/** Returns glyphs for common characters that `glyphs` lacks, by character. */
export function deriveGlyphs(glyphs) {
  return Object.fromEntries([
    ...listAccentedGlyphs(glyphs),
    ...listScriptGlyphs(glyphs),
    ...listSubstitutedGlyphs(glyphs),
    ...listSymbolGlyphs(),
    ['ı', removeDot(glyphs.i)],
    ['ł', addMark(glyphs.l, SLASH_PATH, { x: glyphs.l.advance / 2 })],
    ['Ł', addMark(glyphs.L, SLASH_PATH, { x: glyphs.L.advance / 4 })],
  ]);
}
