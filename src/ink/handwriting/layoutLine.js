import { getGlyphShape } from './glyphShapes';
import { isFullWidth } from './measureCharacters';

function positionCharacters(characters) {
  let nextX = 0;
  return characters.map(character => {
    const x = nextX;
    nextX += character.advance;
    return { character, x };
  });
}

/**
 * The system spaces, joins and orders only the text within one run, so a run is a
 * whole phrase. Full-width characters need none of that, and appear one by one.
 */
function canExtendRun(character, gapText) {
  return (gapText === '' || gapText === ' ') && !isFullWidth(character);
}

function collectSystemRuns(positions, baselineY) {
  const runs = [];
  let gapText = '';
  for (const { character, x } of positions) {
    const { text, index, advance } = character;
    if (character.kind !== 'system') {
      gapText += text;
      continue;
    }
    const run = runs.at(-1);
    if (run && canExtendRun(character, gapText)) {
      run.text += gapText + text;
      run.width = x + advance - run.x;
    } else {
      runs.push({ text, index, x, y: baselineY, width: advance });
    }
    gapText = '';
  }
  return runs;
}

/**
 * Positions one line of measured `characters`, in font units. `pathData` draws
 * all its glyphs, and a glyph's commands start at its `pathOffset`.
 */
export function layoutLine(characters, baselineY, getNextJitter) {
  const positions = positionCharacters(characters);
  const glyphs = [];
  let pathData = '';
  for (const { character, x } of positions) {
    if (character.kind === 'glyph') {
      const { rotation, baselineShift } = getNextJitter();
      const glyph = {
        index: character.index,
        x: Math.round(x),
        y: Math.round(baselineY + baselineShift),
        shape: getGlyphShape(character.glyph, rotation),
        pathOffset: pathData.length,
      };
      glyphs.push(glyph);
      pathData += `M${glyph.x} ${glyph.y}${glyph.shape.pathData}`;
    }
  }
  const lastCharacter = characters.at(-1);
  return {
    startIndex: characters[0].index,
    endIndex: lastCharacter.index + lastCharacter.text.length,
    glyphs,
    pathData,
    systemRuns: collectSystemRuns(positions, baselineY),
  };
}
