// Pure edits of an ink page, { status, strokeChunks, answers }.
import { insertStroke, removeStrokes } from '../services/storage/strokeChunks';

function hasAnswer(inkPage, answer) {
  return inkPage.answers.some(({ id }) => id === answer.id);
}

export function upsertAnswer(inkPage, answer) {
  const answers = hasAnswer(inkPage, answer)
    ? inkPage.answers.map(other => (other.id === answer.id ? answer : other))
    : [...inkPage.answers, answer];
  return { ...inkPage, answers };
}

/** An answer that is already on the page is newer than the given copy, and is kept. */
function insertItems(inkPage, { strokes, answers }) {
  const strokeChunks = strokes.reduce(insertStroke, inkPage.strokeChunks);
  return answers
    .filter(answer => !hasAnswer(inkPage, answer))
    .reduce(upsertAnswer, { ...inkPage, strokeChunks });
}

export function removeItems(inkPage, { strokeIds = [], answerIds = [] }) {
  const answers =
    answerIds.length === 0
      ? inkPage.answers
      : inkPage.answers.filter(({ id }) => !answerIds.includes(id));
  const strokeChunks = removeStrokes(inkPage.strokeChunks, strokeIds);
  return { ...inkPage, strokeChunks, answers };
}

function removeEntryItems(inkPage, { strokes, answers }) {
  return removeItems(inkPage, {
    strokeIds: strokes.map(({ id }) => id),
    answerIds: answers.map(({ id }) => id),
  });
}

/** `entry` is an entry of the undo history. */
export function applyEntry(inkPage, entry) {
  return entry.op === 'add'
    ? insertItems(inkPage, entry)
    : removeEntryItems(inkPage, entry);
}

export function revertEntry(inkPage, entry) {
  return entry.op === 'add'
    ? removeEntryItems(inkPage, entry)
    : insertItems(inkPage, entry);
}
