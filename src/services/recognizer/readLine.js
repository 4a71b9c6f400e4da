import { getPathLength } from '../../ink/paths';
import { sumBy } from '../../ink/sequences';
import { summarizeReadings } from './combineReadings';
import { extractFeatures } from './features/extractFeatures';
import { normalizeLine } from './features/normalizeLine';
import { searchReadings } from './language/beamSearch';
import { runNetwork } from './network/runNetwork';
import { computeSoftmax } from './softmax';

/** The mean drawing score of a line is the log-odds that it is not writing. */
const MAX_DRAWING_SCORE = 0;

/** In units of a normalized line: about 50 joined letters. A longer stroke is a scribble. */
const MAX_STROKE_LENGTH = 500;

function isDrawing(frames) {
  return (
    sumBy(frames, frame => frame.drawingScore) / frames.length >
    MAX_DRAWING_SCORE
  );
}

/** Returns the { text, alternatives, isUncertain } of the paths of one line, or null for a drawing. */
export async function readLine(
  { network, lexicon },
  { paths, precedingText },
  yieldWhenDue,
) {
  const normalizedPaths = normalizeLine(paths);
  if (normalizedPaths.some(path => getPathLength(path) > MAX_STROKE_LENGTH)) {
    return null;
  }
  await yieldWhenDue();
  const features = [];
  for (const pointFeatures of extractFeatures(normalizedPaths)) {
    features.push(pointFeatures);
    await yieldWhenDue();
  }
  const frames = await runNetwork(network, features, yieldWhenDue);
  if (isDrawing(frames)) {
    return null;
  }
  const readings = await searchReadings(
    lexicon,
    { frames, precedingText },
    yieldWhenDue,
  );
  if (readings[0].text === '') {
    return null;
  }
  const probabilities = computeSoftmax(readings.map(({ score }) => score));
  return summarizeReadings(
    readings.map(({ text }, index) => ({
      text,
      probability: probabilities[index],
    })),
  );
}
