import { searchReadings } from '../../../src/services/recognizer/language/beamSearch';
import { readLine } from '../../../src/services/recognizer/readLine';
import { createTimeSlicer } from '../../../src/services/timeSlicing';
import { buildTextPolylines } from '../../builders/inkBuilder';

jest.mock('../../../src/services/recognizer/language/beamSearch');
jest.mock('../../../src/services/recognizer/network/runNetwork', () => ({
  runNetwork: async () => [{ drawingScore: -1 }],
}));

/** The first pass prefers "how" to "now" by `scoreMargin`. A second pass reads "now". */
async function readText(scoreMargin) {
  searchReadings
    .mockReset()
    .mockResolvedValueOnce([
      { text: 'how', score: scoreMargin },
      { text: 'now', score: 0 },
    ])
    .mockResolvedValueOnce([{ text: 'now', score: 0 }]);
  const line = { paths: buildTextPolylines('now'), precedingText: '' };
  return (await readLine({}, line, createTimeSlicer())).text;
}

test('a second pass corrects an inconclusive first pass', async () => {
  expect(await readText(0.5)).toBe('now');
});

test('a conclusive first pass is the only pass', async () => {
  expect(await readText(5)).toBe('how');
});
