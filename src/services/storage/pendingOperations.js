// An import or a delete is recorded as { type, documentId } while the document
// has a file or keys but no record. Rolling back the import and completing the
// delete are then the same step: purge the file and the keys.
import { getDocumentPath, getFileUri } from './documentFiles';
import { getDocumentKey } from './pageRefs';
import { assertFieldTypes } from './recordFields';

const OPERATIONS_KEY = 'pendingOperations';

function decodeOperations(operations) {
  operations.forEach(operation =>
    assertFieldTypes(operation, { documentId: 'string' }),
  );
  return operations;
}

export function createPendingOperations(database, fileSystem) {
  let operations = [];

  function saveOperations(nextOperations) {
    operations = nextOperations;
    database.writeValue(OPERATIONS_KEY, operations);
  }

  function beginOperation(type, documentId) {
    saveOperations([...operations, { type, documentId }]);
  }

  function endOperation(documentId) {
    saveOperations(
      operations.filter(operation => operation.documentId !== documentId),
    );
  }

  /** Never rejects: after a failure the operation stays pending for the next launch. */
  async function purgeDocument(documentId) {
    const path = getDocumentPath(fileSystem, {
      fileUri: getFileUri(documentId),
    });
    const areKeysDeleted = await database.deleteKeyTree(
      getDocumentKey(documentId),
    );
    // Also attempted when the keys remain: on a full disk it is what frees space.
    const isFileDeleted = await fileSystem.deleteFile(path).then(
      () => true,
      () => false,
    );
    if (areKeysDeleted && isFileDeleted) {
      endOperation(documentId);
    }
    await database.flushWrites();
  }

  /** Finishes the operations that an earlier launch left pending. */
  async function recoverOperations() {
    const storedOperations = await database.readValue(
      OPERATIONS_KEY,
      decodeOperations,
    );
    operations = Array.isArray(storedOperations) ? storedOperations : [];
    for (const { documentId } of operations) {
      await purgeDocument(documentId);
    }
  }

  return { beginOperation, endOperation, purgeDocument, recoverOperations };
}
