// An example is { text, features }. The text of a drawing is empty.
import { extractFeatures } from '../../src/services/recognizer/features/extractFeatures';
import { normalizeLine } from '../../src/services/recognizer/features/normalizeLine';
import { resamplePath, scalePaths, transformPaths } from '../../src/ink/paths';
import { createGlyphLibrary } from './glyphs/glyphLibrary';
import { sampleText } from './sampleText';
import { composeLine } from './synthesis/composeLine';
import { distortLine } from './synthesis/distortLine';
import { POINT_SPACING } from './synthesis/pathEdits';
import { sampleDrawing } from './synthesis/sampleDrawing';

/** The unit of a normalized line, in x-heights. */
const NORMALIZED_UNIT = 0.5;

const MAX_POINT_COUNT = 900;

/** Long and rare texts weigh most, because many recorded lines repeat one short command. */
function weighRecordedLines(lines) {
  return lines.map(({ text, paths }) => [
    text.length / Math.sqrt(lines.filter(line => line.text === text).length),
    {
      text,
      paths: scalePaths(normalizeLine(paths), NORMALIZED_UNIT).map(path =>
        resamplePath(path, POINT_SPACING),
      ),
    },
  ]);
}

/** Imitates the errors that normalization makes on real handwriting. */
function perturbNormalization(paths, random) {
  const scale = random.sampleLogNormal(0.1);
  const slant = random.sampleNormal(0.08);
  const offsetY = random.sampleNormal(0.12);
  return transformPaths(paths, ({ x, y }) => ({
    x: scale * (x + slant * y),
    y: scale * y + offsetY,
  }));
}

/** Yields examples without end: synthesized lines, recorded lines and drawings. */
export function* generateExamples({ glyphs, recordedLines }, random) {
  const glyphLibrary = createGlyphLibrary(glyphs);
  const weightedLines = weighRecordedLines(recordedLines);

  function synthesizeLine() {
    const text = sampleText(random);
    return { text, paths: composeLine(text, glyphLibrary, random) };
  }

  const inkSamplers = [
    [88, synthesizeLine],
    [7, () => random.sampleWeighted(weightedLines)],
    [5, () => ({ text: '', paths: sampleDrawing(random) })],
  ];
  for (;;) {
    const { text, paths } = random.sampleWeighted(inkSamplers)();
    const normalizedPaths = normalizeLine(distortLine(paths, random));
    const features = [
      ...extractFeatures(perturbNormalization(normalizedPaths, random)),
    ];
    if (features.length <= MAX_POINT_COUNT) {
      yield { text, features };
    }
  }
}
