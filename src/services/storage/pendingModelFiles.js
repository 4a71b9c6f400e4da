// A model file is pending while it is being added or removed: it may exist, but
// no setting names it. The next launch deletes each file that is still pending.
import { getDocumentPath } from './documentFiles';
import { assertFieldTypes } from './recordFields';

const PENDING_FILES_KEY = 'pendingModelFiles';

function decodeFiles(files) {
  files.forEach(file => assertFieldTypes(file, { fileUri: 'string' }));
  return files;
}

export function createPendingModelFiles(database, fileSystem) {
  let files = [];

  function saveFiles(nextFiles) {
    files = nextFiles;
    database.writeValue(PENDING_FILES_KEY, files);
  }

  function markFile(fileUri) {
    saveFiles([...files, { fileUri }]);
  }

  function unmarkFile(fileUri) {
    saveFiles(files.filter(file => file.fileUri !== fileUri));
  }

  /** Never rejects: a file that cannot be deleted stays pending. */
  async function purgeFile(fileUri) {
    try {
      await fileSystem.deleteFile(getDocumentPath(fileSystem, { fileUri }));
    } catch {
      return;
    }
    unmarkFile(fileUri);
    await database.flushWrites();
  }

  async function recoverFiles() {
    const storedFiles = await database.readValue(
      PENDING_FILES_KEY,
      decodeFiles,
    );
    files = Array.isArray(storedFiles) ? storedFiles : [];
    await Promise.all(files.map(({ fileUri }) => purgeFile(fileUri)));
  }

  return { markFile, unmarkFile, purgeFile, recoverFiles };
}
