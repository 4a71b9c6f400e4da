import { v4 as createId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { assertFitsMemory } from '../services/assistant/models/memoryLimits';
import { ServiceError } from '../services/errors';
import {
  assertFreeSpace,
  copyDocumentFile,
  getDocumentPath,
} from '../services/storage/documentFiles';
import { createPendingModelFiles } from '../services/storage/pendingModelFiles';

/**
 * Adds, replaces and removes the user's model file, whose record
 * { fileUri, name, byteLength } is the setting `modelFile`. `activeImport` is
 * { name, phase: 'copying' | 'checking', progress } while a file is added.
 */
export function createModelFileStore(database, stores, services) {
  const { assistant, deviceInfo, filePicker, fileSystem } = services;
  const pendingFiles = createPendingModelFiles(database, fileSystem);

  const store = createStore(() => ({
    activeImport: null,
    importModelFile,
    removeModelFile,
    recoverModelFiles: pendingFiles.recoverFiles,
  }));

  function createProgressReporter(name, phase) {
    function reportProgress(progress) {
      // A native progress event can arrive after the import has ended.
      if (store.getState().activeImport?.phase === phase) {
        store.setState({ activeImport: { name, phase, progress } });
      }
    }
    store.setState({ activeImport: { name, phase, progress: 0 } });
    return reportProgress;
  }

  async function copyAndValidate(pickedFile, fileUri) {
    const { name } = pickedFile;
    const onProgress = createProgressReporter(name, 'copying');
    const totalMemory = await deviceInfo.getTotalMemory();
    assertFitsMemory(pickedFile.byteLength ?? 0, totalMemory);
    await assertFreeSpace(fileSystem, pickedFile.byteLength ?? 0);
    // The file must be stored as pending before it exists.
    if (!(await database.flushWrites())) {
      throw new ServiceError('no-space', `write failed for fileUri ${fileUri}`);
    }

    const path = getDocumentPath(fileSystem, { fileUri });
    await copyDocumentFile(fileSystem, path, () =>
      filePicker.copyPickedFile(pickedFile, path, { onProgress }),
    );
    // Some providers do not report a size before the copy.
    const byteLength = await fileSystem.getFileSize(path);
    assertFitsMemory(byteLength, totalMemory);
    await assistant.validateModelFile(path, {
      onProgress: createProgressReporter(name, 'checking'),
    });
    return { fileUri, name, byteLength };
  }

  /** Stores `modelFile` (or null) as the setting, and then deletes the file that it replaces. */
  async function replaceModelFile(modelFile) {
    const { modelFile: previousFile, updateSettings } =
      stores.settings.getState();
    updateSettings({ modelFile });
    if (previousFile) {
      pendingFiles.markFile(previousFile.fileUri);
    }
    if ((await database.flushWrites()) && previousFile) {
      await pendingFiles.purgeFile(previousFile.fileUri);
    }
  }

  /** Makes `pickedFile` the model file. After a failure the previous one stays in use. */
  async function importModelFile(pickedFile) {
    const fileUri = `${createId()}.gguf`;
    pendingFiles.markFile(fileUri);
    try {
      const modelFile = await copyAndValidate(pickedFile, fileUri);
      pendingFiles.unmarkFile(fileUri);
      await replaceModelFile(modelFile);
    } catch (error) {
      await pendingFiles.purgeFile(fileUri);
      throw error;
    } finally {
      store.setState({ activeImport: null });
    }
  }

  async function removeModelFile() {
    await Promise.all([replaceModelFile(null), assistant.releaseMemory()]);
  }

  return store;
}
