// Sets captions, labels and the characters that the handwriting fonts lack in
// fonts that a PDF viewer supplies, so that the app ships no font for them.
import {
  PDFString,
  StandardFontEmbedder,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { sumBy } from '../../../ink/sequences';

/** Stands for a character that none of the fonts has. */
const REPLACEMENT_CHARACTER = '?';

const CYRILLIC_PATTERN = /[ЁА-яё]/;
const CYRILLIC_WIDTH_EM = 0.61;

function createStandardFont(name) {
  const embedder = StandardFontEmbedder.for(name);
  const encoding =
    name === StandardFonts.Symbol ? undefined : 'WinAnsiEncoding';
  return {
    name,
    isStandard: true,
    dictionary: {
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: name,
      Encoding: encoding,
    },
    hasCharacter: character =>
      embedder.encoding.canEncodeUnicodeCodePoint(character.codePointAt(0)),
    encodeCharacter: character => embedder.encodeText(character).toString(),
    getWidthEm: character => embedder.widthOfTextAtSize(character, 1),
  };
}

/** Describes one of Adobe's CJK fonts, for which viewers substitute a system font. */
function createCjkFont({ name, ordering, encoding, pattern }) {
  const descendantFont = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of(ordering),
      Supplement: 2,
    },
    FontDescriptor: {
      Type: 'FontDescriptor',
      FontName: name,
      Flags: 4,
      FontBBox: [0, -120, 1000, 880],
      ItalicAngle: 0,
      Ascent: 880,
      Descent: -120,
      CapHeight: 880,
      StemV: 80,
    },
  };
  return {
    name,
    isStandard: false,
    dictionary: {
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: encoding,
      DescendantFonts: [descendantFont],
    },
    hasCharacter: character => pattern.test(character),
    encodeCharacter: character =>
      `<${character.charCodeAt(0).toString(16).padStart(4, '0')}>`,
    getWidthEm: character =>
      CYRILLIC_PATTERN.test(character) ? CYRILLIC_WIDTH_EM : 1,
  };
}

/** In order of preference. */
const FONTS = [
  createStandardFont(StandardFonts.Helvetica),
  createStandardFont(StandardFonts.Symbol),
  createCjkFont({
    name: 'STSong-Light',
    ordering: 'GB1',
    encoding: 'UniGB-UCS2-H',
    // Russian, CJK punctuation, kana, Han and full-width forms.
    pattern: /[ЁА-яё\u3001-\u30fe\u4e00-\u9fa5\uff01-\uff5e]/,
  }),
  createCjkFont({
    name: 'HYGoThic-Medium',
    ordering: 'Korea1',
    encoding: 'UniKS-UCS2-H',
    pattern: /[\uac00-\ud7a3]/,
  }),
];

function findFont(character) {
  return FONTS.find(font => font.hasCharacter(character));
}

function splitCharacters(text) {
  return [...text.normalize('NFC').replace(/\s+/g, ' ')];
}

/** Returns true when every viewer can show every character of `text`. */
export function isStandardText(text) {
  return splitCharacters(text).every(
    character => findFont(character)?.isStandard,
  );
}

/** Returns { font, code, widthEm } for each character; `code` is a hex string operand. */
export function typesetText(text) {
  return splitCharacters(text).map(original => {
    const character = findFont(original) ? original : REPLACEMENT_CHARACTER;
    const font = findFont(character);
    return {
      font,
      code: font.encodeCharacter(character),
      widthEm: font.getWidthEm(character),
    };
  });
}

export function measureTextEm(text) {
  return sumBy(typesetText(text), glyph => glyph.widthEm);
}

/** Cuts `text` to `maxWidthEm`, and marks the cut with an ellipsis. */
export function truncateText(text, maxWidthEm) {
  const characters = splitCharacters(text);
  let widthEm = 0;
  const overflowIndex = typesetText(text).findIndex(glyph => {
    widthEm += glyph.widthEm;
    return widthEm > maxWidthEm;
  });
  // The ellipsis takes the room of two characters.
  return overflowIndex === -1
    ? text
    : `${characters.slice(0, overflowIndex - 2).join('')}…`;
}
