/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so this length stays under 256 KB. */
const MAX_JSON_LENGTH = 85000;

/** Throws unless each field of `record` has the `typeof` result given in `fieldTypes`. */
export function assertFieldTypes(record, fieldTypes) {
  for (const name in fieldTypes) {
    if (typeof record[name] !== fieldTypes[name]) {
      throw new TypeError(
        `${name} ${record[name]} is not of type ${fieldTypes[name]}`,
      );
    }
  }
}

export function assertTimestamp(timestamp) {
  if (Number.isNaN(Date.parse(timestamp))) {
    throw new RangeError(`timestamp ${timestamp} is not a date`);
  }
}

/** Returns `record`, with its longest strings truncated if it exceeds the size of one value. */
export function limitRecordSize(record, maxStringLength = MAX_JSON_LENGTH) {
  const text = JSON.stringify(record, (name, value) =>
    typeof value === 'string' && value.length > maxStringLength
      ? `${value.slice(0, maxStringLength)}…`
      : value,
  );
  return text.length <= MAX_JSON_LENGTH
    ? JSON.parse(text)
    : limitRecordSize(record, Math.floor(maxStringLength / 2));
}
