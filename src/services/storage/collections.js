// A collection stores one record per key, at `${key}/0`, `${key}/1` and so on, and
// a header { nextIndex, recordCount } at `key`. Its `format` is
// { getId(record), encode(record), decode(value) }.
import { assertFieldTypes } from './recordFields';
import { UNREADABLE } from './valueReader';

const EMPTY_HEADER = { nextIndex: 0, recordCount: 0 };

function decodeHeader(header) {
  assertFieldTypes(header, { nextIndex: 'number', recordCount: 'number' });
  return header;
}

async function rebuildHeader(database, key) {
  const recordKeys = await database.listKeys(key);
  const lastIndex = recordKeys
    .map(recordKey => Number(recordKey.slice(key.length + 1)))
    .reduce((maxIndex, index) => Math.max(maxIndex, index), -1);
  const header = { nextIndex: lastIndex + 1, recordCount: recordKeys.length };
  database.writeValue(key, header);
  return header;
}

/** Reads the header of each collection. An unreadable one is rebuilt from the list of keys. */
export async function readHeaders(database, keys) {
  const headers = await database.readLatestValues(keys, decodeHeader);
  return Promise.all(
    headers.map((header, index) =>
      header === UNREADABLE
        ? rebuildHeader(database, keys[index])
        : (header ?? EMPTY_HEADER),
    ),
  );
}

/** `storedHeader` comes from readHeaders, and is omitted for a new collection. */
export function createCollection(
  database,
  { key, format, storedHeader = EMPTY_HEADER },
) {
  const indexById = new Map();
  let { nextIndex, recordCount } = storedHeader;

  /** Returns the readable records that were stored before this collection was created. */
  async function readStoredRecords() {
    const values = await database.readRecordValues(
      Array.from(
        { length: storedHeader.nextIndex },
        (_, index) => `${key}/${index}`,
      ),
      format.decode,
    );
    const records = [];
    values.forEach((record, index) => {
      if (record !== null && record !== UNREADABLE) {
        indexById.set(format.getId(record), index);
        records.push(record);
      }
    });
    return records;
  }

  /** Replaces the read or saved record that has the id of `record`, or appends it. */
  function saveRecord(record) {
    const id = format.getId(record);
    if (!indexById.has(id)) {
      indexById.set(id, nextIndex);
      nextIndex += 1;
      recordCount += 1;
      database.writeValue(key, { nextIndex, recordCount });
    }
    database.writeValue(`${key}/${indexById.get(id)}`, format.encode(record));
  }

  function removeRecord(id) {
    if (indexById.has(id)) {
      database.writeValue(`${key}/${indexById.get(id)}`, null);
      indexById.delete(id);
      recordCount -= 1;
      database.writeValue(key, { nextIndex, recordCount });
    }
  }

  /** Writes the difference between two arrays of records, compared by identity. */
  function saveChanges(previousRecords, records) {
    const unchangedRecords = new Set(previousRecords);
    records.filter(record => !unchangedRecords.has(record)).forEach(saveRecord);

    const ids = new Set(records.map(format.getId));
    previousRecords
      .map(format.getId)
      .filter(id => !ids.has(id))
      .forEach(removeRecord);
  }

  return {
    readStoredRecords,
    saveRecord,
    removeRecord,
    saveChanges,
    getRecordCount: () => recordCount,
  };
}
