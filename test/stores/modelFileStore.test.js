import { buildModelFile } from '../builders/modelFileBuilder';
import { createFakeFilePicker } from '../fakes/createFakeFilePicker';
import { createFakeFileSystem } from '../fakes/createFakeFileSystem';
import { createTestServices } from '../support/createTestServices';
import { launchStores, relaunchAfterCrash } from '../support/launchStores';

function launchWithFiles(...pickedFiles) {
  const fileSystem = createFakeFileSystem();
  const filePicker = createFakeFilePicker(fileSystem, pickedFiles);
  return launchStores(createTestServices({ fileSystem, filePicker }));
}

async function importNextFile({ services, actions }) {
  return actions.importModelFile(await services.filePicker.pickFile('model'));
}

function getOutcome({ services, stores }) {
  return {
    name: stores.settings.getState().modelFile?.name ?? null,
    fileCount: services.fileSystem.files.size,
  };
}

test('an imported model survives a force quit', async () => {
  const session = await launchWithFiles(buildModelFile());

  await importNextFile(session);

  expect(getOutcome(await relaunchAfterCrash(session))).toEqual({
    name: 'tiny-chat.gguf',
    fileCount: 1,
  });
});

test('a model is excluded from backups', async () => {
  const session = await launchWithFiles(buildModelFile());
  const { files, backupExclusions } = session.services.fileSystem;

  await importNextFile(session);

  expect([...backupExclusions]).toEqual([...files.keys()]);
});

test.each([
  ['not-gguf', { content: 'plain text' }],
  ['too-large', { byteLength: 5e9 }],
  ['no-space', { byteLength: 2e9 }],
])('a file refused as %s leaves nothing', async (code, overrides) => {
  const session = await launchWithFiles(buildModelFile(overrides));
  session.services.fileSystem.faults.capacityByteLength = 1e9;

  await expect(importNextFile(session)).rejects.toMatchObject({ code });
  expect(getOutcome(session)).toEqual({ name: null, fileCount: 0 });
});

test('a file of unreported size is measured after the copy', async () => {
  const session = await launchWithFiles(buildModelFile({ byteLength: null }));
  session.services.fileSystem.getFileSize = async () => 5e9;

  await expect(importNextFile(session)).rejects.toMatchObject({
    code: 'too-large',
  });
});

test('a replacement deletes the previous file', async () => {
  const session = await launchWithFiles(
    buildModelFile(),
    buildModelFile({ name: 'new.gguf' }),
  );
  await importNextFile(session);

  await importNextFile(session);

  expect(getOutcome(session)).toEqual({ name: 'new.gguf', fileCount: 1 });
});

test('a failed replacement keeps the previous model', async () => {
  const session = await launchWithFiles(
    buildModelFile(),
    buildModelFile({ name: 'new.gguf', content: 'text' }),
  );
  await importNextFile(session);

  await expect(importNextFile(session)).rejects.toThrow();

  expect(getOutcome(session)).toEqual({ name: 'tiny-chat.gguf', fileCount: 1 });
});

test('the next launch deletes a file whose check crashed the app', async () => {
  const session = await launchWithFiles(buildModelFile());
  await new Promise(resolve => {
    session.services.assistant.validateModelFile = () =>
      new Promise(() => resolve());
    importNextFile(session);
  });
  expect(getOutcome(session).fileCount).toBe(1);

  expect(getOutcome(await relaunchAfterCrash(session))).toEqual({
    name: null,
    fileCount: 0,
  });
});

test('the next launch completes a removal whose deletion failed', async () => {
  const session = await launchWithFiles(buildModelFile());
  await importNextFile(session);
  session.services.fileSystem.faults.deleteError = new Error('EBUSY');

  await session.actions.removeModelFile();

  expect(getOutcome(await relaunchAfterCrash(session))).toEqual({
    name: null,
    fileCount: 0,
  });
});
