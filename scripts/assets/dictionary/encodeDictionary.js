import {
  BUCKET_COUNT,
  getBucketIndex,
  getLinePrefix,
  HEADER_BYTE_LENGTH,
  OFFSET_BYTE_LENGTH,
} from '../../../src/services/assistant/reference/dictionaryFormat';

/** Returns the bytes of the dictionary asset for `records`, a Map of JSON values. */
export function encodeDictionary(records) {
  const buckets = new Array(BUCKET_COUNT).fill('');
  for (const [key, value] of records) {
    buckets[getBucketIndex(key)] += getLinePrefix(key) + JSON.stringify(value);
  }
  const encodedBuckets = buckets.map(bucket => Buffer.from(bucket));

  const header = Buffer.alloc(HEADER_BYTE_LENGTH);
  let offset = HEADER_BYTE_LENGTH;
  header.writeUInt32LE(offset, 0);
  encodedBuckets.forEach((bucket, bucketIndex) => {
    offset += bucket.length;
    header.writeUInt32LE(offset, (bucketIndex + 1) * OFFSET_BYTE_LENGTH);
  });
  return Buffer.concat([header, ...encodedBuckets]);
}
