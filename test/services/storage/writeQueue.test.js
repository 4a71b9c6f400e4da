import { createWriteQueue } from '../../../src/services/storage/writeQueue';
import { createFakeKeyValueStore } from '../../fakes/createFakeKeyValueStore';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';

let keyValueStore;
let onWriteSettled;
let queue;

installFakeTimers();
beforeEach(() => {
  keyValueStore = createFakeKeyValueStore({ question: '"ink"' });
  onWriteSettled = jest.fn();
  queue = createWriteQueue(keyValueStore, onWriteSettled);
});

test('a change is written within 1 s while further changes keep arriving', async () => {
  for (let index = 0; index < 20; index++) {
    queue.enqueueValue(`stroke${index}`, index);
    await advanceTime(50);
  }

  expect(keyValueStore.values.get('stroke0')).toBe('0');
});

test('updates and removals of one tick take effect in one transaction', async () => {
  keyValueStore.faults.remainingWriteCount = 1;

  queue.enqueueValue('question', null);
  queue.enqueueValue('answer', 'Paris');
  await queue.flushWrites();

  expect(Object.fromEntries(keyValueStore.values)).toEqual({
    question: 'null',
    answer: '"Paris"',
  });
});

test('a change made during a slow write is written after it', async () => {
  keyValueStore.faults.writeDelayMs = 500;
  queue.enqueueValue('answer', 'The');
  queue.flushWrites();
  await advanceTime(10);

  keyValueStore.faults.writeDelayMs = 0;
  queue.enqueueValue('answer', 'The capital');
  await advanceTime(1000);

  expect(keyValueStore.values.get('answer')).toBe('"The capital"');
});

test('no removeMany call exceeds the 999 variables of SQLite', async () => {
  for (let index = 0; index < 1200; index++) {
    queue.enqueueValue(`note${index}`, null);
  }

  await queue.flushWrites();

  expect(keyValueStore.calls.map(({ keys }) => keys.length)).toEqual([
    500, 500, 200,
  ]);
});

describe('on a full disk', () => {
  const error = new Error('database or disk is full');

  beforeEach(() => {
    keyValueStore.faults.writeError = error;
    queue.enqueueValue('answer', 'Paris');
  });

  test('flushWrites resolves to false', async () => {
    expect(await queue.flushWrites()).toBe(false);
  });

  test('the error is reported', async () => {
    await advanceTime(1000);

    expect(onWriteSettled).toHaveBeenLastCalledWith(error);
  });

  test('the change is written once there is space', async () => {
    await advanceTime(60000);

    keyValueStore.faults.writeError = null;
    await advanceTime(2000);

    expect(keyValueStore.values.get('answer')).toBe('"Paris"');
  });
});
