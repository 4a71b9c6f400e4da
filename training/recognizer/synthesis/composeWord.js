// Sets the letters of a word side by side, and joins them as a writer would.
import { getBoundingBox, getRight } from '../../../src/ink/geometry';
import { joinPaths } from './joinPaths';
import { findStem, translatePaths } from './pathEdits';
import { varyGlyph } from './varyGlyph';

const LETTERS_WITH_MARKS = 'ijtx';
const LOOPED_LETTERS = 'bfhklt';

/** Ascenders and descenders may overhang the neighbours of a lowercase letter. */
function getSpacingBox(character, paths) {
  const points = [].concat(...paths);
  const bodyPoints = points.filter(({ y }) => y > -1.2 && y < 0.2);
  return getBoundingBox(
    /[a-z]/.test(character) && bodyPoints.length > 0 ? bodyPoints : points,
  );
}

/** Returns the { character, paths } of each glyph, left to right from x = 0. */
function positionLetters(glyphs, style, random) {
  let cursorX = 0;
  return glyphs.map(glyph => {
    const paths = varyGlyph(glyph, style, random);
    const box = getSpacingBox(glyph.text, paths);
    const margin = box.width < 0.3 ? random.sampleUniform(0.05, 0.2) : 0;
    const offsetX = cursorX + margin - box.x;
    cursorX =
      offsetX +
      getRight(box) +
      margin +
      style.letterGap +
      random.sampleNormal(0.12 * style.irregularity);
    return { character: glyph.text, paths: translatePaths(paths, offsetX, 0) };
  });
}

/** Separates the dot or crossbar that the writer postpones or omits. */
function separateMarks({ character, paths }, style, random) {
  if (LETTERS_WITH_MARKS.includes(character)) {
    const stem = findStem(paths);
    if (character === 'i' && random.sampleBoolean(style.omitDotProbability)) {
      return { bodyPaths: [stem], markPaths: [] };
    }
    if (random.sampleBoolean(style.postponeProbability)) {
      return {
        bodyPaths: [stem],
        markPaths: paths.filter(path => path !== stem),
      };
    }
  }
  return { bodyPaths: paths, markPaths: [] };
}

function getJoinProbability(
  characterPair,
  { joinProbability, dragProbability },
) {
  if (/^[a-z]{2}$/.test(characterPair)) {
    return joinProbability;
  }
  if (/^[A-Z][a-z]$/.test(characterPair)) {
    return 0.4 * joinProbability;
  }
  return /^[A-Z]{2}$|^00$/.test(characterPair) ? 0.3 * dragProbability : 0;
}

/** Returns the paths of a word in writing order, in x-heights. */
export function composeWord(glyphs, style, random) {
  const paths = [];
  const postponedPaths = [];

  function appendPath(path, isJoined, isLooped) {
    paths.push(
      isJoined ? joinPaths(paths.pop(), path, isLooped, random) : path,
    );
  }

  const hasLeadIn =
    /[a-zMNUVW]/.test(glyphs[0].text) &&
    random.sampleBoolean(style.flourishProbability);
  if (hasLeadIn) {
    paths.push([
      {
        x: random.sampleUniform(-1.3, -0.2),
        y: random.sampleUniform(-0.4, 0.3),
      },
    ]);
  }
  positionLetters(glyphs, style, random).forEach((letter, index) => {
    const { character } = letter;
    const { bodyPaths, markPaths } = separateMarks(letter, style, random);
    const isJoined =
      index === 0
        ? hasLeadIn
        : random.sampleBoolean(
            getJoinProbability(glyphs[index - 1].text + character, style),
          );
    if (!isJoined && random.sampleBoolean(0.5)) {
      paths.push(...postponedPaths.splice(0));
    }
    appendPath(
      bodyPaths[0],
      isJoined,
      LOOPED_LETTERS.includes(character) &&
        random.sampleBoolean(style.loopProbability),
    );
    for (const path of bodyPaths.slice(1)) {
      appendPath(
        path,
        /[^\Wij]/.test(character) &&
          random.sampleBoolean(style.dragProbability),
        false,
      );
    }
    postponedPaths.push(...markPaths);
  });
  const endPoint = paths.at(-1).at(-1);
  if (
    /[a-z]/.test(glyphs.at(-1).text) &&
    random.sampleBoolean(style.flourishProbability)
  ) {
    appendPath(
      [
        {
          x: endPoint.x + random.sampleUniform(0.3, 1.1),
          y: random.sampleUniform(-0.9, 0),
        },
      ],
      true,
      false,
    );
  }
  return paths.concat(
    random.sampleBoolean(0.3) ? postponedPaths.reverse() : postponedPaths,
  );
}
