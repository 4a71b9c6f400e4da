import { createStores } from '../../src/stores/createStores';
import { getPageStrokes, selectInkPage } from '../../src/stores/inkStore';
import { selectNoteList } from '../../src/stores/notesStore';
import { createFakeFileSystem } from '../fakes/createFakeFileSystem';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';

/** A `pdf` service that accepts any file as 600 Letter pages. */
const ACCEPTING_PDF_SERVICE = {
  validateFile: async () => ({
    pageCount: 600,
    firstPageSize: { width: 612, height: 792 },
  }),
};

/**
 * Returns a session: { services, stores, actions } over an in-memory device, where
 * `actions` holds the actions of every store.
 */
export async function launchStores(serviceOverrides) {
  const services = {
    keyValueStore: createFakeKeyValueStore(),
    fileSystem: createFakeFileSystem(),
    pdf: ACCEPTING_PDF_SERVICE,
    ...serviceOverrides,
  };
  const stores = createStores(services);
  await stores.loadStores();
  const actionEntries = Object.values(stores)
    .flatMap(store => Object.entries(store.getState?.() ?? {}))
    .filter(([, value]) => typeof value === 'function');
  return { services, stores, actions: Object.fromEntries(actionEntries) };
}

/** Launches on a fault-free copy of what `session` has written so far, as after a force quit. */
export function relaunchAfterCrash({ services }) {
  return launchStores({
    ...services,
    keyValueStore: createFakeKeyValueStore(
      Object.fromEntries(services.keyValueStore.values),
    ),
    fileSystem: createFakeFileSystem(
      Object.fromEntries(services.fileSystem.files),
    ),
  });
}

/** Flushes `session`, as leaving the app does, and launches again. */
export async function relaunchStores(session) {
  await session.stores.flushWrites();
  return relaunchAfterCrash(session);
}

export function importFile(
  { services, stores },
  { fileName = 'Cell Biology.pdf', bytes = new Uint8Array(100) } = {},
) {
  return stores.documents.getState().importDocument({
    fileName,
    byteLength: bytes.length,
    copyFile: path => services.fileSystem.writeFile(path, bytes),
  });
}

export function getDocuments({ stores }) {
  return stores.documents.getState().documents;
}

export function getInkPage({ stores }, pageRef) {
  return selectInkPage(stores.ink.getState(), pageRef);
}

export async function loadInkPage(session, pageRef) {
  await session.stores.ink.getState().loadPage(pageRef);
  return getInkPage(session, pageRef);
}

export async function loadStrokes(session, pageRef) {
  return getPageStrokes(await loadInkPage(session, pageRef));
}

export async function loadNoteList({ stores }, documentId) {
  await stores.notes.getState().loadNotes(documentId);
  return selectNoteList(stores.notes.getState(), documentId).notes;
}

/** Runs `action` and returns the keys that it passed to the key-value store's `method`. */
export async function recordKeys({ services, stores }, method, action) {
  const { calls } = services.keyValueStore;
  await stores.flushWrites();
  const firstCallIndex = calls.length;
  await action();
  await stores.flushWrites();
  return calls
    .slice(firstCallIndex)
    .filter(call => call.method === method)
    .flatMap(({ keys }) => keys);
}
