import { createFakeKeyValueStore } from '../../test/fakes/createFakeKeyValueStore';

/** Creates an in-memory store whose `fault` is 'newer' (its format), 'unreadable' or 'full'. */
export function createFaultyKeyValueStore(fault) {
  const store = createFakeKeyValueStore();
  const error = new Error(`fault is "${fault}"`);
  if (fault === 'newer') {
    store.values.set('formatVersion', '999');
  } else if (fault === 'unreadable') {
    store.faults.readError = error;
  } else {
    store.faults.writeError = error;
  }
  return store;
}
