import { openInkPage } from '../services/storage/inkPageStorage';
import { getPageKey, isKeyInTree } from '../services/storage/pageRefs';
import { RETRY_DELAY_MS } from '../services/storage/writeQueue';
import { createLoadDeduplicator } from './loadDeduplicator';

/** Pages kept in memory besides those on screen, so that turning back needs no read. */
const MAX_IDLE_PAGE_COUNT = 24;

export const LOADING_PAGE = {
  status: 'loading',
  strokeChunks: [],
  answers: [],
};

/**
 * Holds the recently used ink pages. An edit of a page that is not loaded shows at
 * once, but is written only after it has been replayed on the stored content.
 */
export function createInkPageCache(database, { onPagesChange, onSaveResult }) {
  /** In order of use, most recent last. */
  const entries = new Map();
  const deduplicateLoad = createLoadDeduplicator();

  function publishPages() {
    onPagesChange(
      Object.fromEntries([...entries].map(([key, { page }]) => [key, page])),
    );
  }

  /** Returns the entry of `pageRef`, and marks it as the most recently used. */
  function accessEntry(pageRef) {
    const key = getPageKey(pageRef);
    const entry = entries.get(key) ?? {
      key,
      pageRef,
      page: LOADING_PAGE,
      saveChanges: null,
      deferredEdits: [],
      retainCount: 0,
      retryTimer: null,
    };
    entries.delete(key);
    entries.set(key, entry);
    return entry;
  }

  function evictIdlePages() {
    [...entries.values()]
      .filter(
        ({ page, deferredEdits, retainCount }) =>
          page.status !== 'loading' &&
          deferredEdits.length === 0 &&
          retainCount === 0,
      )
      .slice(0, -MAX_IDLE_PAGE_COUNT)
      .forEach(({ key }) => entries.delete(key));
  }

  function completeLoad(entry, { content, saveChanges }) {
    const storedPage = { status: 'ready', ...content };
    entry.page = entry.deferredEdits.reduce(
      (page, applyEdit) => applyEdit(page),
      storedPage,
    );
    entry.deferredEdits = [];
    entry.saveChanges = saveChanges;
    saveChanges(storedPage, entry.page);
    onSaveResult(entry.key, null);
  }

  function failLoad(entry, error) {
    entry.page = { ...entry.page, status: 'failed' };
    if (entry.deferredEdits.length > 0) {
      entry.retryTimer = setTimeout(() => loadEntry(entry), RETRY_DELAY_MS);
      onSaveResult(entry.key, error);
    }
  }

  async function loadEntry(entry) {
    if (entry.page.status === 'ready') {
      return;
    }
    await deduplicateLoad(entry, async () => {
      clearTimeout(entry.retryTimer);
      await openInkPage(database, entry.pageRef).then(
        storedPage => completeLoad(entry, storedPage),
        error => failLoad(entry, error),
      );
      publishPages();
    });
  }

  /** Never rejects: the page's status becomes 'ready' or 'failed'. */
  function loadPage(pageRef) {
    const entry = accessEntry(pageRef);
    evictIdlePages();
    return loadEntry(entry);
  }

  /** Loads the page and keeps it in memory until the returned function is called. */
  function retainPage(pageRef) {
    const entry = accessEntry(pageRef);
    entry.retainCount += 1;
    loadPage(pageRef);
    return function releasePage() {
      entry.retainCount -= 1;
    };
  }

  /** `applyEdit` is a pure function from an ink page to the edited page. */
  function editPage(pageRef, applyEdit) {
    const entry = accessEntry(pageRef);
    const previousPage = entry.page;
    entry.page = applyEdit(previousPage);
    if (previousPage.status === 'ready') {
      entry.saveChanges(previousPage, entry.page);
    } else {
      entry.deferredEdits.push(applyEdit);
      loadPage(pageRef);
    }
    publishPages();
  }

  /** Loads the pages that have deferred edits. Resolves to true when all are ready. */
  async function loadChangedPages() {
    const changedEntries = [...entries.values()].filter(
      ({ deferredEdits }) => deferredEdits.length > 0,
    );
    await Promise.all(changedEntries.map(loadEntry));
    return changedEntries.every(({ page }) => page.status === 'ready');
  }

  /** Drops the pages at or under `parentKey`, with their deferred edits. */
  function unloadPages(parentKey) {
    for (const [key, entry] of entries) {
      if (isKeyInTree(key, parentKey)) {
        entry.deferredEdits = [];
        entries.delete(key);
        onSaveResult(key, null);
      }
    }
    publishPages();
  }

  return { loadPage, retainPage, editPage, loadChangedPages, unloadPages };
}
