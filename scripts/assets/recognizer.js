// Copies the recognizer's weights, and builds its lexicon from the word lists.
import { copyFileSync, writeFileSync } from 'node:fs';
import {
  LEXICON_ASSET_NAME,
  NETWORK_ASSET_NAME,
} from '../../src/services/recognizer/assetNames';
import { getAssetPath } from '../support/assetFiles';
import { encodeLexicon } from './recognizer/encodeLexicon';
import { readVocabulary, readWordPairs } from './recognizer/vocabulary';

const WEIGHTS_PATH = require.resolve('../../src/assets/recognizer/network.bin');

export const inputPaths = [
  WEIGHTS_PATH,
  require.resolve('./recognizer/encodeLexicon'),
  require.resolve('./recognizer/vocabulary'),
  require.resolve('../../src/services/recognizer/language/lexiconFormat'),
];

export const outputPaths = [NETWORK_ASSET_NAME, LEXICON_ASSET_NAME].map(
  getAssetPath,
);

export function buildAsset() {
  copyFileSync(WEIGHTS_PATH, getAssetPath(NETWORK_ASSET_NAME));
  writeFileSync(
    getAssetPath(LEXICON_ASSET_NAME),
    encodeLexicon(readVocabulary(), readWordPairs()),
  );
}
