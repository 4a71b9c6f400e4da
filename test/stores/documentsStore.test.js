import { ServiceError } from '../../src/services/errors';
import { MAX_PDF_BYTE_LENGTH } from '../../src/services/pdf/limits';
import {
  createPdfPageRef,
  createTabletPageRef,
} from '../../src/services/storage/pageRefs';
import {
  addStrokes,
  buildAnswerInk,
  buildNote,
} from '../builders/recordBuilder';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import {
  getDocuments,
  importFile,
  launchStores,
  loadStrokes,
  relaunchAfterCrash,
  relaunchStores,
} from '../support/launchStores';

let session;

installFakeTimers();
beforeEach(async () => {
  session = await launchStores();
});

function getFilePaths() {
  return [...session.services.fileSystem.files.keys()];
}

/** Returns the stored keys, values and file paths that contain `documentId`. */
function findReferences(documentId) {
  const texts = [...session.services.keyValueStore.values].flat();
  return [...texts, ...getFilePaths()].filter(text =>
    text.includes(documentId),
  );
}

describe('importDocument', () => {
  test('stores the record before it resolves', async () => {
    const document = await importFile(session);

    expect(getDocuments(await relaunchAfterCrash(session))).toEqual([document]);
  });

  test('names the file by id, relative to the documents directory', async () => {
    const { id, fileUri } = await importFile(session, {
      fileName: '../Ch 3: 50% #2.PDF',
    });

    expect([fileUri, ...getFilePaths()]).toEqual([
      `${id}.pdf`,
      `/documents/${id}.pdf`,
    ]);
  });

  test('excludes the file from backups', async () => {
    const { id } = await importFile(session);

    expect(session.services.fileSystem.backupExclusions).toContain(
      `/documents/${id}.pdf`,
    );
  });

  test.each([
    ['Ch 3: 50% café #2 你好.PDF', 'Ch 3: 50% café #2 你好'],
    ['Lecture 3.2', 'Lecture 3.2'],
    ['.pdf', 'Untitled'],
  ])('titles %s as %s', async (fileName, title) => {
    expect(await importFile(session, { fileName })).toMatchObject({ title });
  });

  test.each([
    ['too-large', MAX_PDF_BYTE_LENGTH + 1],
    ['no-space', 20e6],
  ])('refuses with %s before copying', async (code, byteLength) => {
    session.services.fileSystem.faults.capacityByteLength = 10e6;
    const copyFile = jest.fn();

    await expect(
      session.actions.importDocument({
        fileName: 'a.pdf',
        byteLength,
        copyFile,
      }),
    ).rejects.toMatchObject({ code });
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('reports a failed copy as copy-failed', async () => {
    session.services.fileSystem.faults.writeError = new Error(
      'provider closed the stream',
    );

    await expect(importFile(session)).rejects.toMatchObject({
      code: 'copy-failed',
    });
  });

  test('deletes the copy of a file that fails validation', async () => {
    const error = new ServiceError('damaged', 'xref is missing');
    session = await launchStores({
      pdf: { validateFile: () => Promise.reject(error) },
    });

    await expect(importFile(session)).rejects.toBe(error);
    expect(getFilePaths()).toEqual([]);
  });

  test('is rolled back by the next launch when the app quits during validation', async () => {
    session = await launchStores({
      pdf: { validateFile: () => new Promise(() => {}) },
    });
    importFile(session);
    await advanceTime(1000);
    expect(getFilePaths()).toHaveLength(1);

    session = await relaunchAfterCrash(session);

    expect([...getDocuments(session), ...getFilePaths()]).toEqual([]);
  });
});

test('launch keeps a file that no record names', async () => {
  await session.services.fileSystem.writeFile(
    '/documents/unknown.pdf',
    new Uint8Array(1),
  );

  session = await relaunchStores(session);

  expect(getFilePaths()).toEqual(['/documents/unknown.pdf']);
});

test('renameDocument stores the trimmed title and ignores a blank one', async () => {
  const { id } = await importFile(session);

  ['  Genetics ', ' '].forEach(title =>
    session.actions.renameDocument(id, title),
  );

  expect(getDocuments(await relaunchStores(session))).toMatchObject([
    { title: 'Genetics' },
  ]);
});

test('page 412 of 600 is restored after a force quit, and invalid page numbers are ignored', async () => {
  const { id } = await importFile(session);

  [412, 0, 601, 'abc', 1.5].forEach(pageNumber =>
    session.actions.recordOpenedPage(id, pageNumber),
  );
  await advanceTime(1000);

  expect(getDocuments(await relaunchAfterCrash(session))).toMatchObject([
    { lastPage: 412 },
  ]);
});

describe('deleteDocument', () => {
  let documentId;

  async function annotateDocument() {
    const notebookRef = { documentId, page: 2 };
    await session.actions.loadNotebook(notebookRef);
    const pageIndex = session.actions.addPage(notebookRef, null);
    addStrokes(session, createPdfPageRef(documentId, 2), 60);
    session.actions.saveAnswer(
      buildAnswerInk(createTabletPageRef(notebookRef, pageIndex)),
    );
    session.actions.addNote(buildNote(notebookRef));
    await session.stores.flushWrites();
  }

  beforeEach(async () => {
    documentId = (await importFile(session)).id;
    await annotateDocument();
  });

  test('removes the file and every key', async () => {
    await session.actions.deleteDocument(documentId);

    expect(findReferences(documentId)).toEqual([]);
  });

  test('ignores later writes for the document', async () => {
    await session.actions.deleteDocument(documentId);

    await annotateDocument();

    expect(findReferences(documentId)).toEqual([]);
  });

  test('keeps the ink of other documents', async () => {
    const otherPageRef = createPdfPageRef((await importFile(session)).id, 2);
    const strokes = addStrokes(session, otherPageRef, 2);

    await session.actions.deleteDocument(documentId);

    expect(
      await loadStrokes(await relaunchStores(session), otherPageRef),
    ).toEqual(strokes);
  });

  test('frees the space of the file when the disk is too full for any write', async () => {
    session.services.keyValueStore.faults.writeError = new Error(
      'disk is full',
    );

    await session.actions.deleteDocument(documentId);

    expect(getFilePaths()).toEqual([]);
  });

  test('is completed by the next launch when the file could not be deleted', async () => {
    session.services.fileSystem.faults.deleteError = new Error('file is busy');
    await session.actions.deleteDocument(documentId);

    session = await relaunchAfterCrash(session);

    expect(findReferences(documentId)).toEqual([]);
  });
});
