/** Size of system text in font units, at which its capitals match the fonts'. */
export const SYSTEM_FONT_SIZE = 880;

/** A code point with its combining marks, emoji modifiers and joined emoji, or a flag. */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|\s|\S(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D\S)*/gu;
const WHITESPACE_PATTERN = /\s/;
const FULL_WIDTH_PATTERN = /^[\u2E80-\uD7FF\uF900-\uFAFF\uFF00-\uFF60]/;
const EMOJI_PATTERN = /^[\u2600-\u27BF\u{1F000}-\u{1FFFF}]/u;

/** System text cannot be measured before it is drawn; these widths in em are generous. */
function estimateSystemWidth(text) {
  if (EMOJI_PATTERN.test(text)) {
    return 1.3;
  }
  if (FULL_WIDTH_PATTERN.test(text)) {
    return 1.02;
  }
  return text === text.toUpperCase() ? 0.76 : 0.61;
}

function measureCharacter(text, index, font) {
  if (WHITESPACE_PATTERN.test(text)) {
    return { text, index, kind: 'space', advance: font.spaceAdvance };
  }
  const glyph = font.glyphs[text] ?? font.glyphs[text.normalize('NFC')];
  if (glyph) {
    const advance = glyph.advance + font.tracking;
    return { text, index, kind: 'glyph', advance, glyph };
  }
  const advance = estimateSystemWidth(text) * SYSTEM_FONT_SIZE;
  return { text, index, kind: 'system', advance };
}

/**
 * Splits `text` into { text, index, kind, advance, glyph } records. `index` is
 * a UTF-16 index, `advance` is in font units, and `kind` is 'space', 'glyph',
 * or 'system' for a character that `font` lacks.
 */
export function measureCharacters(text, font) {
  let nextIndex = 0;
  return (text.match(CHARACTER_PATTERN) ?? []).map(characterText => {
    const character = measureCharacter(characterText, nextIndex, font);
    nextIndex += characterText.length;
    return character;
  });
}

/** Chinese, Japanese and Korean text may wrap after any character. */
export function isFullWidth(character) {
  return character.kind === 'system' && FULL_WIDTH_PATTERN.test(character.text);
}
