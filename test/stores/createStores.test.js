import { buildNote } from '../builders/recordBuilder';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import {
  importFile,
  launchStores,
  relaunchStores,
} from '../support/launchStores';

installFakeTimers();

test('the first launch stores formatVersion 1', async () => {
  const { services } = await launchStores();

  await advanceTime(1000);

  expect(services.keyValueStore.values.get('formatVersion')).toBe('1');
});

test('data of a newer format is refused and left untouched', async () => {
  const values = {
    formatVersion: '2',
    pendingOperations: '[{"documentId":"a"}]',
    'document/a/notes': '1',
  };
  const keyValueStore = createFakeKeyValueStore(values);

  await expect(launchStores({ keyValueStore })).rejects.toMatchObject({
    code: 'newer-format',
  });
  await advanceTime(5000);

  expect(Object.fromEntries(keyValueStore.values)).toEqual(values);
});

test('launch fails when the store is unavailable, instead of starting empty', async () => {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.faults.readError = new Error('database is locked');

  await expect(launchStores({ keyValueStore })).rejects.toThrow(
    'database is locked',
  );
});

test('launch with 200 documents and 5,000 notes reads under 100 KB, in under ten getMany calls', async () => {
  const session = await launchStores();
  for (let documentIndex = 0; documentIndex < 200; documentIndex++) {
    const { id } = await importFile(session);
    for (let page = 1; page <= 25; page++) {
      session.actions.addNote(buildNote({ documentId: id, page }));
    }
  }

  const { calls, values } = (await relaunchStores(session)).services
    .keyValueStore;

  const readText = calls
    .flatMap(({ keys }) => keys.map(key => values.get(key)))
    .join('');
  expect(Buffer.byteLength(readText)).toBeLessThan(100 * 1024);
  expect(calls.length).toBeLessThan(10);
  expect(calls.filter(({ method }) => method !== 'getMany')).toEqual([]);
});
