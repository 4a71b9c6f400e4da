import { composeWord } from './composeWord';
import { sampleLineStyle } from './lineStyle';
import { getInkBox, translatePaths } from './pathEdits';

/** Returns the paths of `text` in one sampled handwriting, in x-heights. */
export function composeLine(text, glyphLibrary, random) {
  const style = sampleLineStyle(text, glyphLibrary, random);
  const glyphsByCharacter = new Map();

  /** A writer mostly repeats one form of each letter. */
  function selectGlyph(character) {
    if (!glyphsByCharacter.has(character) || random.sampleBoolean(0.4)) {
      const writer = random.sampleBoolean(style.otherWriterProbability)
        ? glyphLibrary.sampleWriter(style.cursiveProbability, random)
        : style.writer;
      glyphsByCharacter.set(
        character,
        glyphLibrary.sampleGlyph(writer, character, random),
      );
    }
    return glyphsByCharacter.get(character);
  }

  let cursorX = 0;
  return text.split(' ').flatMap(word => {
    const paths = composeWord([...word].map(selectGlyph), style, random);
    const box = getInkBox(paths);
    const offsetX = cursorX - box.x;
    cursorX += box.width + style.wordGap * random.sampleLogNormal(0.2);
    return translatePaths(
      paths,
      offsetX,
      random.sampleNormal(0.1 * style.irregularity),
    );
  });
}
