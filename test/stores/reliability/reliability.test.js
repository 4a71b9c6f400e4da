import fc from 'fast-check';
import { getDocumentPath } from '../../../src/services/storage/documentFiles';
import { addStrokes, HOME_PAGE_REF } from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import {
  getDocuments,
  importFile,
  launchStores,
  loadStrokes,
  relaunchAfterCrash,
  relaunchStores,
} from '../../support/launchStores';
import {
  commandsArbitrary,
  readItems,
  runCommands,
  startRun,
} from './storageRun';

const SEED = 20270108;
const PROPERTY_TIMEOUT_MS = 180000;

/** A change that is older than this must survive a crash. */
const MAX_UNSAVED_AGE_MS = 1000;

installFakeTimers();

/** Returns an array that receives { time, relaunch } for a crash just before each write. */
function recordCrashes(session) {
  const { keyValueStore, fileSystem } = session.services;
  const crashes = [];
  for (const [service, methodName] of [
    [keyValueStore, 'setMany'],
    [keyValueStore, 'removeMany'],
    [fileSystem, 'writeFile'],
    [fileSystem, 'deleteFile'],
  ]) {
    const performWrite = service[methodName];
    service[methodName] = (...args) => {
      crashes.push({ time: Date.now(), relaunch: relaunchAfterCrash(session) });
      return performWrite(...args);
    };
  }
  return crashes;
}

/** Returns the items of each state that the model was in during the second before `crashTime`. */
function getRecentStates(states, crashTime) {
  const oldestIndex = states.findLastIndex(
    ({ time }) => time <= crashTime - MAX_UNSAVED_AGE_MS,
  );
  return states
    .slice(Math.max(0, oldestIndex))
    .filter(({ time }) => time <= crashTime)
    .map(({ items }) => items);
}

function expectOneFilePerDocument(session) {
  const { fileSystem } = session.services;
  const expectedPaths = getDocuments(session).map(document =>
    getDocumentPath(fileSystem, document),
  );
  expect([...fileSystem.files.keys()]).toEqual(expectedPaths);
}

test(
  'any sequence of commands matches the model, in memory and after a restart',
  async () => {
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async commands => {
        const run = await startRun();

        await runCommands(run, commands);

        const expectedItems = run.states.at(-1).items;
        expect(await readItems(run.session, run.pageRefs)).toEqual(
          expectedItems,
        );
        expect(
          await readItems(await relaunchStores(run.session), run.pageRefs),
        ).toEqual(expectedItems);
      }),
      { seed: SEED, numRuns: 60 },
    );
  },
  PROPERTY_TIMEOUT_MS,
);

test(
  'a crash at any write leaves a state that the app was in during its last second',
  async () => {
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async commands => {
        const run = await startRun();
        const crashes = recordCrashes(run.session);

        await runCommands(run, commands);

        for (const { time, relaunch } of crashes) {
          const session = await relaunch;
          expect(getRecentStates(run.states, time)).toContainEqual(
            await readItems(session, run.pageRefs),
          );
          expectOneFilePerDocument(session);
        }
      }),
      { seed: SEED, numRuns: 30 },
    );
  },
  PROPERTY_TIMEOUT_MS,
);

test('a crash at any write of an import leaves no row without a file and no file without a row', async () => {
  const session = await launchStores();
  const crashes = recordCrashes(session);

  await importFile(session);

  expect(crashes).toHaveLength(3);
  for (const { relaunch } of crashes) {
    expectOneFilePerDocument(await relaunch);
  }
});

test('storage failing halfway through an import and then a stroke write keeps the earlier data', async () => {
  let session = await launchStores();
  const earlierStrokes = addStrokes(session, HOME_PAGE_REF, 3);
  await session.stores.flushWrites();

  session.services.keyValueStore.faults.remainingWriteCount = 1;
  await importFile(session);
  addStrokes(session, HOME_PAGE_REF, 1);
  session = await relaunchStores(session);

  expect(getDocuments(session)).toEqual([]);
  expectOneFilePerDocument(session);
  expect(await loadStrokes(session, HOME_PAGE_REF)).toEqual(earlierStrokes);
});
