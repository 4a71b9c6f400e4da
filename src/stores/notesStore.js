import { createStore } from 'zustand/vanilla';
import { createCollection, readHeaders } from '../services/storage/collections';
import { getDocumentKey } from '../services/storage/pageRefs';
import {
  assertFieldTypes,
  assertTimestamp,
  limitRecordSize,
} from '../services/storage/recordFields';
import { createLoadDeduplicator } from './loadDeduplicator';

const NOTE_KINDS = ['question', 'passage', 'summary', 'voice'];

const UNLOADED_LIST = { status: 'loading', notes: [], noteCount: 0 };

const NOTE_FORMAT = {
  getId: note => note.id,
  encode: limitRecordSize,
  decode(note) {
    assertFieldTypes(note, {
      id: 'string',
      questionText: 'string',
      answerText: 'string',
    });
    assertTimestamp(note.createdAt);
    if (!NOTE_KINDS.includes(note.kind)) {
      throw new RangeError(`kind ${note.kind} is not one of ${NOTE_KINDS}`);
    }
    return note;
  },
};

function getNotesKey(documentId) {
  return `${getDocumentKey(documentId)}/notes`;
}

/** Returns { status, notes }, newest first. Until 'ready', it holds only notes added since launch. */
export function selectNoteList(state, documentId) {
  return state.lists[getNotesKey(documentId)] ?? UNLOADED_LIST;
}

/** Known from launch, without loading the notes. */
export function selectNoteCount(state, documentId) {
  return selectNoteList(state, documentId).noteCount;
}

function compareNewestFirst(a, b) {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}

export function createNotesStore(database) {
  const collections = new Map();
  const deduplicateLoad = createLoadDeduplicator();
  const store = createStore(() => ({
    lists: {},
    loadNoteCounts,
    loadNotes,
    unloadNotes,
    addNote,
    updateNote,
    deleteNote,
  }));

  function getList(documentId) {
    return selectNoteList(store.getState(), documentId);
  }

  function findNote({ documentId, id }) {
    return getList(documentId).notes.find(note => note.id === id);
  }

  /** A document imported since launch starts with an empty collection. */
  function getCollection(documentId) {
    const key = getNotesKey(documentId);
    if (!collections.has(key)) {
      collections.set(
        key,
        createCollection(database, { key, format: NOTE_FORMAT }),
      );
    }
    return collections.get(key);
  }

  function updateList(documentId, patch) {
    const key = getNotesKey(documentId);
    const { status, notes } = database.isDeleted(key)
      ? { status: 'ready', notes: [] }
      : { ...getList(documentId), ...patch };
    const noteCount =
      status === 'ready'
        ? notes.length
        : getCollection(documentId).getRecordCount();
    store.setState(({ lists }) => ({
      lists: { ...lists, [key]: { status, notes, noteCount } },
    }));
  }

  async function loadNoteCounts(documentIds) {
    const keys = documentIds.map(getNotesKey);
    const headers = await readHeaders(database, keys);
    const lists = {};
    keys.forEach((key, index) => {
      const storedHeader = headers[index];
      collections.set(
        key,
        createCollection(database, { key, format: NOTE_FORMAT, storedHeader }),
      );
      lists[key] = { ...UNLOADED_LIST, noteCount: storedHeader.recordCount };
    });
    store.setState({ lists });
  }

  async function readNotes(documentId) {
    updateList(documentId, { status: 'loading' });
    try {
      const storedNotes = await getCollection(documentId).readStoredRecords();
      const notes = [...getList(documentId).notes, ...storedNotes.reverse()];
      updateList(documentId, {
        status: 'ready',
        notes: notes.sort(compareNewestFirst),
      });
    } catch {
      updateList(documentId, { status: 'failed' });
    }
  }

  /** Never rejects: the list's status becomes 'ready' or 'failed'. */
  async function loadNotes(documentId) {
    if (getList(documentId).status !== 'ready') {
      await deduplicateLoad(documentId, () => readNotes(documentId));
    }
  }

  function unloadNotes(documentId) {
    collections.delete(getNotesKey(documentId));
    updateList(documentId, { status: 'ready', notes: [] });
  }

  /** Adds a new note, or restores a deleted one, without loading the others. */
  function addNote(note) {
    const { documentId } = note;
    const notes = getList(documentId).notes.filter(({ id }) => id !== note.id);
    const index = notes.findIndex(other => other.createdAt <= note.createdAt);
    notes.splice(index === -1 ? notes.length : index, 0, note);
    getCollection(documentId).saveRecord(note);
    updateList(documentId, { notes });
  }

  /** Synchronous when `note` is in memory. It has no effect once `note` is deleted. */
  async function updateNote(note, patch) {
    const { documentId } = note;
    if (!findNote(note)) {
      await loadNotes(documentId);
    }
    const currentNote = findNote(note);
    if (currentNote) {
      const updatedNote = { ...currentNote, ...patch };
      getCollection(documentId).saveRecord(updatedNote);
      updateList(documentId, {
        notes: getList(documentId).notes.map(other =>
          other === currentNote ? updatedNote : other,
        ),
      });
    }
  }

  /** Synchronous when `note` is in memory. */
  async function deleteNote(note) {
    const { documentId } = note;
    if (!findNote(note)) {
      await loadNotes(documentId);
    }
    getCollection(documentId).removeRecord(note.id);
    updateList(documentId, {
      notes: getList(documentId).notes.filter(({ id }) => id !== note.id),
    });
  }

  return store;
}
