import path from 'node:path';
import { readHandwritingFile } from '../../../scripts/evaluation/recognizer/handwritingFile';
import { getBoundingBox, getRight } from '../../../src/ink/geometry';
import { groupOverlapping } from '../../../src/ink/sequences';
import { deriveGlyphs } from './derivedGlyphs';

const GLYPH_FILE_NAMES = [
  'uji-characters.jsonl',
  'omniglot-latin.jsonl',
  'letterpaths.jsonl',
  'single-line-fonts.jsonl',
];
const CURSIVE_WRITER_PATTERN = /letterpaths-entry|Allure|Script/;
const MAX_CUT_GLYPHS_PER_CHARACTER = 12;

function readTrainingFile(dataDirectory, fileName) {
  return readHandwritingFile(
    path.join(dataDirectory, 'handwriting/train', fileName),
  );
}

/** Returns the letters of a line in which every letter stands apart, and none of any other line. */
function cutIntoGlyphs({ writer, text, paths }) {
  const characters = [...text.replaceAll(' ', '')];
  const groups = groupOverlapping(paths, points => {
    const box = getBoundingBox(points);
    return [box.x, getRight(box)];
  });
  // A dot beside its stem would count as a letter.
  if (groups.length !== characters.length || /[ij]/.test(text)) {
    return [];
  }
  return groups.map((group, index) => ({
    writer,
    text: characters[index],
    paths: paths.filter(points => group.includes(points)),
  }));
}

function limitPerCharacter(glyphs) {
  const counts = new Map();
  return glyphs.filter(({ text }) => {
    counts.set(text, (counts.get(text) ?? 0) + 1);
    return counts.get(text) <= MAX_CUT_GLYPHS_PER_CHARACTER;
  });
}

/** Returns the real words and lines as { writer, text, paths }. */
export function readRecordedLines(dataDirectory) {
  return readTrainingFile(dataDirectory, 'armrest.jsonl');
}

/** Returns the glyphs that have a stroke order, as { writer, text, paths, isCursive }. */
export function readRecordedGlyphs(dataDirectory) {
  const glyphs = GLYPH_FILE_NAMES.flatMap(fileName =>
    readTrainingFile(dataDirectory, fileName),
  );
  return [
    ...glyphs,
    ...deriveGlyphs(glyphs.filter(({ writer }) => writer.startsWith('uji'))),
    ...limitPerCharacter(
      readRecordedLines(dataDirectory).flatMap(cutIntoGlyphs),
    ),
  ].map(glyph => ({
    ...glyph,
    isCursive: CURSIVE_WRITER_PATTERN.test(glyph.writer),
  }));
}
