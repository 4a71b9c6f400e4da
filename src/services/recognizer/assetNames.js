export const NETWORK_ASSET_NAME = 'recognizer-network.bin';
export const LEXICON_ASSET_NAME = 'recognizer-lexicon.bin';
