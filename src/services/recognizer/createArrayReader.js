/** Returns a function that copies the next `length` elements of `bytes` into a typed array. */
export function createArrayReader(bytes) {
  let offset = 0;

  return function readArray(ArrayType, length) {
    const end = offset + length * ArrayType.BYTES_PER_ELEMENT;
    if (end > bytes.length) {
      throw new RangeError(
        `array end ${end} exceeds asset length ${bytes.length}`,
      );
    }
    const { buffer } = new Uint8Array(bytes.subarray(offset, end));
    offset = end;
    return new ArrayType(buffer);
  };
}
