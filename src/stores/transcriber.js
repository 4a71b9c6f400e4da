import { getPageRef } from '../services/storage/pageRefs';
import { getPageStrokes, selectInkPage } from './inkStore';

/** A pause of this length between strokes starts reading the lines written so far. */
const READ_AHEAD_DELAY_MS = 400;

/** Collects the strokes written on one page in Transcribe mode, and turns them into text. */
export function createTranscriber(stores, { recognizer, clipboard }) {
  const strokeIds = new Set();
  let pageRef = null;
  let readAheadTimer = null;
  let controller = null;
  let hasCopiedText = false;

  /** Returns the strokes of this mode that have not been erased or undone. */
  function getStrokes() {
    if (pageRef === null) {
      return [];
    }
    const inkPage = selectInkPage(stores.ink.getState(), pageRef);
    return getPageStrokes(inkPage).filter(({ id }) => strokeIds.has(id));
  }

  function hasStrokes() {
    return getStrokes().length > 0;
  }

  function cancelReading() {
    clearTimeout(readAheadTimer);
    controller?.abort();
  }

  function readStrokes(strokes) {
    cancelReading();
    controller = new AbortController();
    return recognizer.read(strokes, { signal: controller.signal });
  }

  /** It only fills the recognizer's cache of lines. copyText reports a failure. */
  function readAhead() {
    Promise.allSettled([readStrokes(getStrokes())]);
  }

  function addStroke(stroke) {
    pageRef = getPageRef(stroke);
    strokeIds.add(stroke.id);
    clearTimeout(readAheadTimer);
    readAheadTimer = setTimeout(readAhead, READ_AHEAD_DELAY_MS);
  }

  /** Copies the text and erases its strokes. Returns '', and changes nothing, when there is none. */
  async function copyText() {
    const strokes = getStrokes();
    const text = strokes.length === 0 ? '' : (await readStrokes(strokes)).text;
    if (text !== '') {
      await clipboard.copyText(text);
      stores.ink
        .getState()
        .eraseItems(pageRef, { strokeIds: strokes.map(({ id }) => id) });
      hasCopiedText = true;
    }
    return text;
  }

  return {
    addStroke,
    hasStrokes,
    copyText,
    cancelReading,
    isFinished: () => hasCopiedText && !hasStrokes(),
  };
}
