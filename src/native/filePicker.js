import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { rethrowWriteError } from './fileSystem';

async function pickFile(kind) {
  const { errorCodes, pick, types } = require('@react-native-documents/picker');
  try {
    const [{ uri, name, size }] = await pick({
      // Neither platform has a registered type for GGUF files.
      type: kind === 'pdf' ? types.pdf : types.allFiles,
      // Android's 'import' mode also lists providers whose files cannot be measured for progress.
      mode: Platform.OS === 'android' ? 'open' : 'import',
    });
    return { uri, name: name ?? 'Untitled', byteLength: size ?? null };
  } catch (error) {
    // IN_PROGRESS is a second tap while the first picker is opening.
    if (
      error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS
    ) {
      return null;
    }
    throw error;
  }
}

function copyContentUri(uri, destinationPath, onProgress) {
  return FileSystem.cp(uri, destinationPath, (copiedLength, totalLength) => {
    // A provider that does not know the size reports 0.
    if (copiedLength < totalLength) {
      onProgress?.(copiedLength / totalLength);
    }
  });
}

/** `uri` stays percent-encoded: the library decodes it on both platforms. */
async function copyPickedFile({ uri }, destinationPath, { onProgress } = {}) {
  // The iOS picker returns a temporary copy that belongs to the app.
  const transfer =
    Platform.OS === 'android'
      ? copyContentUri(uri, destinationPath, onProgress)
      : FileSystem.mv(uri, destinationPath);
  await transfer.catch(rethrowWriteError);
  onProgress?.(1);
}

export function createFilePicker(fileSystem) {
  /** Deletes iOS's temporary copy, if it is still there. On Android `uri` is the user's original. */
  async function discardPickedFile({ uri }) {
    if (Platform.OS === 'ios') {
      await fileSystem.deleteFile(uri);
    }
  }

  return { pickFile, copyPickedFile, discardPickedFile };
}
