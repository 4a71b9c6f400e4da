import { summarizeReadings } from './combineReadings';
import { extractFeatures } from './features/extractFeatures';
import { normalizeLine } from './features/normalizeLine';
import { searchReadings } from './language/beamSearch';
import { runNetwork } from './network/runNetwork';
import { computeSoftmax } from './softmax';

/** Writing scores about 0 per character. Ink that resembles no word scores far less. */
const MIN_SCORE_PER_CHARACTER = -2.5;

function isLegible({ text, score }) {
  return text !== '' && score / (text.length + 2) > MIN_SCORE_PER_CHARACTER;
}

/** Returns the { text, alternatives, isUncertain } of the paths of one line, or null for a drawing. */
export async function readLine({ network, lexicon }, paths, yieldWhenDue) {
  const normalizedPaths = normalizeLine(paths);
  await yieldWhenDue();
  const frames = await runNetwork(
    network,
    extractFeatures(normalizedPaths),
    yieldWhenDue,
  );
  const readings = await searchReadings(lexicon, frames, yieldWhenDue);
  if (!isLegible(readings[0])) {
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
