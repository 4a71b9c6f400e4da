import { createDatabase } from '../services/storage/database';
import { checkFormatVersion } from '../services/storage/formatVersion';
import { createDocumentsStore } from './documentsStore';
import { createInkStore } from './inkStore';
import { createModelFileStore } from './modelFileStore';
import { createNotebooksStore } from './notebooksStore';
import { createNotesStore } from './notesStore';
import { createQuestionsStore } from './questions/questionsStore';
import { createSettingsStore } from './settingsStore';
import { createStorageStatusStore } from './storageStatusStore';

/**
 * Builds the app's vanilla zustand stores. An action updates memory at once and
 * queues its write; the changes of one tick are written in one transaction.
 */
export function createStores(services) {
  const stores = { loadStores, flushWrites };
  const database = createDatabase(services.keyValueStore, {
    onWriteSettled: error =>
      stores.storageStatus.getState().reportSaveResult('writeQueue', error),
    onUnreadableKey: key =>
      stores.storageStatus.getState().reportUnreadableKey(key),
  });

  stores.storageStatus = createStorageStatusStore(database);
  stores.settings = createSettingsStore(database);
  stores.notes = createNotesStore(database);
  stores.ink = createInkStore(database, stores);
  stores.notebooks = createNotebooksStore(database, stores);
  stores.documents = createDocumentsStore(database, stores, services);
  stores.modelFile = createModelFileStore(database, stores, services);
  stores.questions = createQuestionsStore(stores, services);

  /** Reads what launch needs. Ink, notebooks and notes are read when first shown. */
  async function loadStores() {
    await checkFormatVersion(database);
    await stores.storageStatus.getState().loadAcknowledgedKeys();
    await Promise.all([
      stores.settings.getState().loadSettings(),
      stores.documents.getState().loadDocuments(),
      stores.modelFile.getState().recoverModelFiles(),
    ]);
    const documentIds = stores.documents
      .getState()
      .documents.map(({ id }) => id);
    await stores.notes.getState().loadNoteCounts([null, ...documentIds]);
  }

  /** Writes every change now. Resolves to false on failure, and never rejects. */
  async function flushWrites() {
    // The first flush does not wait for a slow read of a changed page.
    await database.flushWrites();
    const arePagesLoaded = await stores.ink.getState().loadChangedPages();
    return (await database.flushWrites()) && arePagesLoaded;
  }

  return stores;
}
