// The expected content of the stores: a flat list of items { id, type, pageRef }.
// An undo or redo entry is the list of the items that it changed.
import { getPageKey } from '../../../src/services/storage/pageRefs';

export function createModel(pageRefs) {
  return {
    pageRefs,
    currentPageRef: pageRefs[0],
    items: [],
    undoEntries: [],
    redoEntries: [],
  };
}

export function getCurrentInk(model) {
  return model.items.filter(
    ({ type, pageRef }) => type !== 'note' && pageRef === model.currentPageRef,
  );
}

function isInCurrentDocument(model, [{ pageRef }]) {
  return pageRef.documentId === model.currentPageRef.documentId;
}

/** Drawing, erasing, undoing and redoing each add `item` if it is absent, and otherwise remove it. */
function toggleItem(model, item) {
  model.items = model.items.includes(item)
    ? model.items.filter(other => other !== item)
    : [...model.items, item];
}

export function commitChange(model, ...items) {
  items.forEach(item => toggleItem(model, item));
  model.undoEntries.push(items);
  model.redoEntries = model.redoEntries.filter(
    entry => !isInCurrentDocument(model, entry),
  );
}

/** Undoes or redoes: moves the current document's last entry from one stack to the other. */
export function moveLastEntry(model, sourceEntries, targetEntries) {
  const index = sourceEntries.findLastIndex(entry =>
    isInCurrentDocument(model, entry),
  );
  if (index !== -1) {
    const [items] = sourceEntries.splice(index, 1);
    items.forEach(item => toggleItem(model, item));
    targetEntries.push(items);
  }
}

export function discardItems(model, isDiscarded) {
  model.items = model.items.filter(item => !isDiscarded(item));
  for (const listName of ['undoEntries', 'redoEntries']) {
    model[listName] = model[listName].filter(items => !items.some(isDiscarded));
  }
}

export function removePages(model, isRemoved) {
  model.pageRefs = model.pageRefs.filter(pageRef => !isRemoved(pageRef));
}

/** Returns `items` in a form that compares equal whatever their order. */
export function describeItems(items) {
  return items
    .map(({ id, type, pageRef }) => `${getPageKey(pageRef)} ${type} ${id}`)
    .sort();
}
