/** A `filePicker` that returns each of `pickedFiles`, { name, bytes }, in turn, and then cancels. */
export function createFakeFilePicker(fileSystem, pickedFiles) {
  const remainingFiles = [...pickedFiles];
  const bytesByUri = new Map();

  return {
    bytesByUri,

    async pickFile() {
      if (remainingFiles.length === 0) {
        return null;
      }
      const { name, bytes, byteLength = bytes.length } = remainingFiles.shift();
      const uri = `content://picked/${remainingFiles.length}`;
      bytesByUri.set(uri, bytes);
      return { uri, name, byteLength };
    },

    async copyPickedFile({ uri }, destinationPath, { onProgress }) {
      onProgress(0.5);
      await fileSystem.writeFile(destinationPath, bytesByUri.get(uri));
      onProgress(1);
    },

    async discardPickedFile({ uri }) {
      bytesByUri.delete(uri);
    },
  };
}
