const ACCEPTED_TYPES = { pdf: 'application/pdf', model: '.gguf' };
const COPY_CHUNK_BYTE_LENGTH = 8 * 1024 * 1024;

function showFileChooser(accept) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createBrowserFilePicker(fileSystem) {
  const filesByUri = new Map();

  async function pickFile(kind) {
    const file = await showFileChooser(ACCEPTED_TYPES[kind]);
    if (!file) {
      return null;
    }
    const uri = URL.createObjectURL(file);
    filesByUri.set(uri, file);
    return { uri, name: file.name, byteLength: file.size };
  }

  async function copyPickedFile({ uri }, destinationPath, { onProgress } = {}) {
    const file = filesByUri.get(uri);
    await fileSystem.writeFile(destinationPath, new Uint8Array());
    for (let offset = 0; offset < file.size; offset += COPY_CHUNK_BYTE_LENGTH) {
      const chunk = file.slice(offset, offset + COPY_CHUNK_BYTE_LENGTH);
      await fileSystem.appendFile(
        destinationPath,
        new Uint8Array(await chunk.arrayBuffer()),
      );
      onProgress?.((offset + chunk.size) / file.size);
    }
  }

  async function discardPickedFile({ uri }) {
    filesByUri.delete(uri);
    URL.revokeObjectURL(uri);
  }

  return { pickFile, copyPickedFile, discardPickedFile };
}
