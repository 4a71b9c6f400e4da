import { v4 as createId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { ServiceError } from '../services/errors';
import { createCollection, readHeaders } from '../services/storage/collections';
import {
  assertFileFits,
  copyDocumentFile,
  getDocumentPath,
  getFileUri,
} from '../services/storage/documentFiles';
import { getDocumentKey } from '../services/storage/pageRefs';
import { createPendingOperations } from '../services/storage/pendingOperations';
import {
  assertFieldTypes,
  assertTimestamp,
  limitRecordSize,
} from '../services/storage/recordFields';

const DOCUMENTS_KEY = 'documents';

const DOCUMENT_FORMAT = {
  getId: document => document.id,
  encode: limitRecordSize,
  decode(document) {
    assertFieldTypes(document, {
      id: 'string',
      title: 'string',
      fileUri: 'string',
      pageCount: 'number',
      lastPage: 'number',
    });
    assertTimestamp(document.lastOpenedAt);
    assertFieldTypes(document.firstPageSize, {
      width: 'number',
      height: 'number',
    });
    return document;
  },
};

/** Only ".pdf" counts as an extension, so that "Lecture 3.2" keeps its number. */
function getDocumentTitle(fileName) {
  return (fileName ?? '').replace(/\.pdf$/i, '').trim() || 'Untitled';
}

export function isValidTitle(title) {
  return title.trim() !== '';
}

/** Returns undefined for a deleted document. */
export function selectDocument(state, documentId) {
  return state.documents.find(({ id }) => id === documentId);
}

export function createDocumentsStore(database, stores, services) {
  const { fileSystem } = services;
  const operations = createPendingOperations(database, fileSystem);
  const collectionOptions = { key: DOCUMENTS_KEY, format: DOCUMENT_FORMAT };
  let collection = createCollection(database, collectionOptions);

  const store = createStore(() => ({
    documents: [],
    loadDocuments,
    importDocument,
    renameDocument,
    recordOpenedPage,
    deleteDocument,
  }));

  function changeDocuments(applyChange) {
    const previousDocuments = store.getState().documents;
    const documents = applyChange(previousDocuments);
    collection.saveChanges(previousDocuments, documents);
    store.setState({ documents });
  }

  function updateDocument(documentId, patch) {
    changeDocuments(documents =>
      documents.map(document =>
        document.id === documentId ? { ...document, ...patch } : document,
      ),
    );
  }

  async function loadDocuments() {
    await operations.recoverOperations();
    const [storedHeader] = await readHeaders(database, [DOCUMENTS_KEY]);
    collection = createCollection(database, {
      ...collectionOptions,
      storedHeader,
    });
    store.setState({ documents: await collection.readStoredRecords() });
  }

  async function createDocument(id, { fileName, copyFile }) {
    // The pending operation must be stored before the file exists.
    if (!(await database.flushWrites())) {
      throw new ServiceError('no-space', `write failed for documentId ${id}`);
    }
    const fileUri = getFileUri(id);
    const path = getDocumentPath(fileSystem, { fileUri });
    await copyDocumentFile(fileSystem, path, copyFile);
    const { pageCount, firstPageSize } = await services.pdf.validateFile(path);
    const importedAt = new Date().toISOString();
    return {
      id,
      title: getDocumentTitle(fileName),
      fileUri,
      pageCount,
      firstPageSize,
      lastPage: 1,
      importedAt,
      lastOpenedAt: importedAt,
    };
  }

  /** Copies and validates a file, and only then adds its record. `byteLength` may be null. */
  async function importDocument({ fileName, byteLength, copyFile }) {
    await assertFileFits(fileSystem, byteLength ?? 0);
    const id = createId();
    operations.beginOperation('import', id);

    let document;
    try {
      document = await createDocument(id, { fileName, copyFile });
    } catch (error) {
      await operations.purgeDocument(id);
      throw error;
    }
    operations.endOperation(id);
    changeDocuments(documents => [...documents, document]);
    await database.flushWrites();
    return document;
  }

  /** A blank `title` is ignored. */
  function renameDocument(documentId, title) {
    if (isValidTitle(title)) {
      updateDocument(documentId, { title: title.trim() });
    }
  }

  /** A `pageNumber` that the document does not have is ignored. */
  function recordOpenedPage(documentId, pageNumber) {
    const pageCount = selectDocument(store.getState(), documentId)?.pageCount;
    if (
      Number.isInteger(pageNumber) &&
      pageNumber >= 1 &&
      pageNumber <= pageCount
    ) {
      updateDocument(documentId, {
        lastPage: pageNumber,
        lastOpenedAt: new Date().toISOString(),
      });
    }
  }

  /** Removes the document from memory at once, and resolves when its file and keys are gone. */
  function deleteDocument(documentId) {
    operations.beginOperation('delete', documentId);
    const purge = operations.purgeDocument(documentId);
    changeDocuments(documents =>
      documents.filter(({ id }) => id !== documentId),
    );
    stores.notes.getState().unloadNotes(documentId);
    stores.ink.getState().unloadPages(getDocumentKey(documentId));
    return purge;
  }

  return store;
}
