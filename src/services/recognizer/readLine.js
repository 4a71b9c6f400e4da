import { getPathLength, scalePaths } from '../../ink/paths';
import { sumBy } from '../../ink/sequences';
import {
  averageReadings,
  isConclusive,
  summarizeReadings,
} from './combineReadings';
import { extractFeatures } from './features/extractFeatures';
import { normalizeLine } from './features/normalizeLine';
import { searchReadings } from './language/beamSearch';
import { runNetwork } from './network/runNetwork';
import { computeSoftmax } from './softmax';

/**
 * The network errs differently at each scale of a normalized line. The smaller scale
 * has fewer points, so it is read first.
 */
const FIRST_PASS_SCALE = 0.8;
const SECOND_PASS_SCALE = 1;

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

  async function computeFrames(scale) {
    await yieldWhenDue();
    const scaledPaths = scalePaths(normalizedPaths, scale);
    const features = [];
    for (const pointFeatures of extractFeatures(scaledPaths)) {
      features.push(pointFeatures);
      await yieldWhenDue();
    }
    return await runNetwork(network, features, yieldWhenDue);
  }

  async function decodeFrames(frames) {
    const readings = await searchReadings(
      lexicon,
      { frames, precedingText },
      yieldWhenDue,
    );
    const probabilities = computeSoftmax(readings.map(({ score }) => score));
    return readings.map(({ text }, index) => ({
      text,
      probability: probabilities[index],
    }));
  }

  if (normalizedPaths.some(path => getPathLength(path) > MAX_STROKE_LENGTH)) {
    return null;
  }
  const frames = await computeFrames(FIRST_PASS_SCALE);
  if (isDrawing(frames)) {
    return null;
  }
  const passes = [await decodeFrames(frames)];
  if (!isConclusive(passes[0])) {
    passes.push(await decodeFrames(await computeFrames(SECOND_PASS_SCALE)));
  }
  const readings = averageReadings(passes);
  return readings[0].text === '' ? null : summarizeReadings(readings);
}
