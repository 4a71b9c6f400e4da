import { ServiceError } from '../errors';

const FORMAT_VERSION_KEY = 'formatVersion';

/** The format that this build reads and writes. docs/storage.md describes it. */
const FORMAT_VERSION = 1;

function decodeVersion(value) {
  if (!Number.isInteger(value)) {
    throw new TypeError(`formatVersion ${value} is not an integer`);
  }
  return value;
}

/** Marks a new database with FORMAT_VERSION, and refuses one from a newer build. */
export async function checkFormatVersion(database) {
  const version = await database.readValue(FORMAT_VERSION_KEY, decodeVersion);
  if (version === null) {
    database.writeValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (Number.isInteger(version) && version > FORMAT_VERSION) {
    throw new ServiceError(
      'newer-format',
      `formatVersion ${version} exceeds supported version ${FORMAT_VERSION}`,
    );
  }
}
