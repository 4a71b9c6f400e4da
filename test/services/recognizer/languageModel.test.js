import { nodeAssetReader } from '../../../scripts/support/assetFiles';
import { LEXICON_ASSET_NAME } from '../../../src/services/recognizer/assetNames';
import {
  INITIAL_LANGUAGE_STATE,
  appendCharacter,
  getFinalScore,
} from '../../../src/services/recognizer/language/languageModel';
import { loadLexicon } from '../../../src/services/recognizer/language/loadLexicon';
import { createTimeSlicer } from '../../../src/services/timeSlicing';

let lexicon;
beforeAll(async () => {
  const bytes = await nodeAssetReader.readAsset(LEXICON_ASSET_NAME);
  lexicon = await loadLexicon(bytes, createTimeSlicer());
});

function getDigitScore(precedingText) {
  const state = [...precedingText].reduce(
    (previous, character) => appendCharacter(lexicon, previous, character),
    INITIAL_LANGUAGE_STATE,
  );
  return (
    appendCharacter(lexicon, state, '2').score - getFinalScore(lexicon, state)
  );
}

test.each([
  ['100 divided by ', 'divided by '],
  ['of ', '15 '],
  ['1', '0'],
  ['CO', 'of '],
  ['of ', 'H'],
])(
  'a digit is likelier after "%s" than after "%s"',
  (likelyText, unlikelyText) => {
    expect(
      getDigitScore(likelyText) - getDigitScore(unlikelyText),
    ).toBeGreaterThan(1);
  },
);
