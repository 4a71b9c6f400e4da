import {
  DICTIONARY_ASSET_NAME,
  getBucketIndex,
  getFactKey,
  getLinePrefix,
  getPhraseKey,
  getWordKey,
  HEADER_BYTE_LENGTH,
  OFFSET_BYTE_LENGTH,
  unpackSense,
} from './dictionaryFormat';

/** Creates the reader of the dictionary asset. Each look-up reads one bucket. */
export function createDictionary({ assetReader }) {
  let headerPromise = null;

  function readRange(offset, length) {
    return assetReader.readAssetRange(DICTIONARY_ASSET_NAME, offset, length);
  }

  /** Reads the bucket offsets once. A failed read is retried by the next call. */
  function loadHeader() {
    headerPromise ??= readRange(0, HEADER_BYTE_LENGTH).then(
      bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength),
      error => {
        headerPromise = null;
        throw error;
      },
    );
    return headerPromise;
  }

  async function readRecord(key) {
    const header = await loadHeader();
    const headerOffset = getBucketIndex(key) * OFFSET_BYTE_LENGTH;
    const startOffset = header.getUint32(headerOffset, true);
    const endOffset = header.getUint32(headerOffset + OFFSET_BYTE_LENGTH, true);
    if (startOffset === endOffset) {
      return null;
    }
    const bytes = await readRange(startOffset, endOffset - startOffset);
    const [, rest] = new TextDecoder().decode(bytes).split(getLinePrefix(key));
    return rest ? JSON.parse(rest.split('\n')[0]) : null;
  }

  /** Returns { frequency, senses } with the likeliest sense first, or null. */
  async function findHeadword(headword) {
    const record = await readRecord(getWordKey(headword));
    if (!record) {
      return null;
    }
    const [frequency, ...packedSenses] = record;
    return { frequency, senses: packedSenses.map(unpackSense) };
  }

  /** Returns the sentence that states `relation` of `subject`, or null. */
  function findFact(relation, subject) {
    return readRecord(getFactKey(relation, subject));
  }

  /** Returns the only sense that `phrase` describes, or null. */
  async function findPhrase(phrase) {
    const key = getPhraseKey(phrase);
    const record = key && (await readRecord(key));
    return record && unpackSense(record);
  }

  return { findHeadword, findFact, findPhrase };
}
