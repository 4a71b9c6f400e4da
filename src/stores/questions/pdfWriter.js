import { v4 as createId } from 'uuid';
import { wrapText } from '../../ink/handwriting';
import { createPdfPageRef } from '../../services/storage/pageRefs';
import { selectInkPage } from '../inkStore';

function createBoxedInk({ documentId, page }, box) {
  return {
    ...createPdfPageRef(documentId, page),
    id: createId(),
    originX: box.x,
    originY: box.y,
    width: box.width,
    height: box.height,
    textOffset: 0,
    caption: null,
  };
}

/** Returns a function that fits a text into `marginBox`, as one segment that it does not save. */
export function createMarginWriter(stores, { notebookRef, marginBox, noteId }) {
  const lookId = stores.settings.getState().look;
  const { width, lineHeight } = marginBox;
  const segment = {
    ...createBoxedInk(notebookRef, marginBox),
    noteId,
    role: 'margin',
    lineHeight,
  };

  return function flowText(text) {
    const lineCount = wrapText(text, { lookId, width, lineHeight }).length;
    const height = Math.min(lineCount * lineHeight, marginBox.height);
    return [{ ...segment, text, height }];
  };
}

/** Saves a marker with the page's next number in `markerBox`, and returns the number. */
export function addMarker(stores, { notebookRef, markerBox, noteId }) {
  const marker = createBoxedInk(notebookRef, markerBox);
  const usedNumbers = selectInkPage(stores.ink.getState(), marker)
    .answers.filter(({ role }) => role === 'marker')
    .map(({ text }) => Number(text));
  const markerNumber = Math.max(0, ...usedNumbers) + 1;
  stores.ink.getState().saveAnswer({
    ...marker,
    noteId,
    role: 'marker',
    lineHeight: markerBox.height,
    text: String(markerNumber),
    state: 'done',
  });
  return markerNumber;
}

/** Points the marker of `replacedInk` to the answer of `noteId`. */
export function relinkMarker(stores, { replacedInk, noteId }) {
  const pageRef = createPdfPageRef(replacedInk.documentId, replacedInk.page);
  const marker = selectInkPage(stores.ink.getState(), pageRef).answers.find(
    answer => answer.noteId === replacedInk.noteId,
  );
  if (marker) {
    stores.ink.getState().saveAnswer({ ...marker, noteId });
  }
}
