import { getFontData } from 'hersheytext';
import svgpath from 'svgpath';
import { getBoundingBox, getCenter } from '../../../src/ink/geometry';
import { parseStrokes, transformStrokes } from './glyphGeometry';

const LATIN_1_CHARACTERS = Array.from({ length: 256 }, (_, code) =>
  String.fromCharCode(code),
);
const SOURCE_CHARACTERS = [...LATIN_1_CHARACTERS, ...'–—‹›€'];

/** Smallest advances of the characters that a font would let touch their neighbours. */
const MIN_ADVANCES = {
  '.': 210,
  ',': 210,
  ':': 210,
  ';': 210,
  '!': 210,
  "'": 200,
  '°': 400,
};

/** The Hershey Greek set stores each letter under the Latin letter at the same index. */
const GREEK_LETTERS = 'ΑΒΧΔΕΦΓΗΙΚΛΜΝΟΠΘΡΣΤΥΩΞΨΖαβχδεφγηικλμνοπθρστυωξψζ';
const GREEK_KEYS = 'ABCDEFGHIKLMNOPQRSTUWXYZabcdefghiklmnopqrstuwxyz';

/** Hershey capitals are 21 units tall and end at y = 22; EMS capitals are about 670. */
const HERSHEY_SCALE = 32;
const HERSHEY_BASELINE_Y = 22;

function parseFontStrokes({ d }) {
  return parseStrokes(
    svgpath(d ?? '')
      .scale(1, -1)
      .toString(),
  );
}

/** Returns the glyphs of an EMS font, by character. */
export function readLatinGlyphs(fontName) {
  const { getChar } = getFontData(fontName);
  // The fonts draw every glyph off-centre in its advance, by the same offset.
  const referenceBox = getBoundingBox(parseFontStrokes(getChar('o')).flat());
  const offsetX = getChar('o').width / 2 - getCenter(referenceBox).x;

  return Object.fromEntries(
    SOURCE_CHARACTERS.filter(getChar).map(character => {
      const source = getChar(character);
      const advance = Math.max(source.width, MIN_ADVANCES[character] ?? 0);
      const glyph = {
        advance,
        strokes: transformStrokes(parseFontStrokes(source), {
          x: offsetX + (advance - source.width) / 2,
        }),
      };
      return [character, glyph];
    }),
  );
}

/** Returns the Greek alphabet in the units of the EMS fonts, by character. */
export function readGreekGlyphs() {
  const { getChar } = getFontData('greek');
  return Object.fromEntries(
    [...GREEK_LETTERS].map((character, index) => {
      const { d, width: halfAdvance } = getChar(GREEK_KEYS[index]);
      const glyph = {
        advance: 2 * halfAdvance * HERSHEY_SCALE,
        strokes: transformStrokes(parseStrokes(d), {
          scale: HERSHEY_SCALE,
          y: -HERSHEY_BASELINE_Y * HERSHEY_SCALE,
        }),
      };
      return [character, glyph];
    }),
  );
}
