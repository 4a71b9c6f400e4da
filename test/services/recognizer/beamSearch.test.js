import { nodeAssetReader } from '../../../scripts/support/assetFiles';
import { CLASS_LABELS } from '../../../src/services/recognizer/alphabet';
import { LEXICON_ASSET_NAME } from '../../../src/services/recognizer/assetNames';
import { searchReadings } from '../../../src/services/recognizer/language/beamSearch';
import { loadLexicon } from '../../../src/services/recognizer/language/loadLexicon';
import { createTimeSlicer } from '../../../src/services/timeSlicing';

let lexicon;
beforeAll(async () => {
  lexicon = await loadLexicon(
    await nodeAssetReader.readAsset(LEXICON_ASSET_NAME),
    createTimeSlicer(),
  );
});

/** Each of `frameLabels` is one label, or a list of equally likely ones. '' is the blank. */
async function decodeFrames(frameLabels, precedingText = '') {
  const frames = frameLabels
    .map(labels => [labels].flat())
    .map(labels => ({
      probabilities: CLASS_LABELS.map(label =>
        labels.includes(label) ? 1 / labels.length : 1e-9,
      ),
    }));
  const [best] = await searchReadings(
    lexicon,
    { frames, precedingText },
    createTimeSlicer(),
  );
  return best.text;
}

test('repeated labels merge unless a blank separates them', async () => {
  expect(await decodeFrames(['1', '1', '', '1', '7'])).toBe('117');
});

test('the lexicon settles an ambiguous letter', async () => {
  expect(await decodeFrames([...'wea', ['t', 'l'], ...'her'])).toBe('weather');
});

test('a word outside the lexicon is kept', async () => {
  expect(await decodeFrames([...'zorblat'])).toBe('zorblat');
});

test('an ambiguous character among digits is a digit', async () => {
  expect(await decodeFrames(['2', ['0', 'o', 'O'], '4'])).toBe('204');
});

test.each([
  ['new ', 'york'],
  ['hard ', 'work'],
])(
  'after "%s" on the previous line, an ambiguous word is "%s"',
  async (precedingText, expected) => {
    expect(await decodeFrames([['y', 'w'], ...'ork'], precedingText)).toBe(
      expected,
    );
  },
);

test('after a number, an ambiguous word is one that follows numbers', async () => {
  expect(await decodeFrames([...'5 ', ['f', 'm'], ...'iles'])).toBe('5 miles');
});
