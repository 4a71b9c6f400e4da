/** Makes the preview's disk report `byteLength` of free space. */
export function setFreeSpace(page, byteLength) {
  return page.evaluate(quota => {
    navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, byteLength);
}
