import { getFont, LINE_HEIGHT } from './fonts';
import { isFullWidth, measureCharacters } from './measureCharacters';

/** Returns the index in `characters` at which the line after `startIndex` begins. */
function findLineEnd(characters, startIndex, maxAdvance) {
  let advance = 0;
  let breakIndex = null;
  for (let index = startIndex; index < characters.length; index++) {
    const character = characters[index];
    if (character.text === '\n') {
      return index + 1;
    }
    advance += character.advance;
    const isSpace = character.kind === 'space';
    if (advance > maxAdvance && !isSpace && index > startIndex) {
      // Without a break opportunity, the word is longer than a line.
      return breakIndex ?? index;
    }
    if (isSpace || isFullWidth(character)) {
      breakIndex = index + 1;
    }
  }
  return characters.length;
}

/** Returns the measured characters of each line; `maxAdvance` is in font units. */
export function breakLines(characters, maxAdvance) {
  const lines = [];
  let startIndex = 0;
  while (startIndex < characters.length) {
    const endIndex = findLineEnd(characters, startIndex, maxAdvance);
    lines.push(characters.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return lines;
}

/** Returns the page units per font unit of `font` at `lineHeight`. */
export function getFontScale(font, lineHeight) {
  return (font.scale * lineHeight) / LINE_HEIGHT;
}

/**
 * Returns the { text, startIndex } of each line of `text` within `width`.
 * Appending words to `text` never moves the earlier ones.
 */
export function wrapText(text, { lookId, width, lineHeight = LINE_HEIGHT }) {
  const font = getFont(lookId);
  const maxAdvance = width / getFontScale(font, lineHeight);
  return breakLines(measureCharacters(text, font), maxAdvance).map(line => ({
    text: line
      .map(character => character.text)
      .join('')
      .trimEnd(),
    startIndex: line[0].index,
  }));
}
