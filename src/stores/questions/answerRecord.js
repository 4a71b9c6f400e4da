import { v4 as createId } from 'uuid';
import { selectInkPage } from '../inkStore';
import { addMarker, createMarginWriter, relinkMarker } from './pdfWriter';
import { getAnswerStart } from './questionInk';
import { createTabletWriter } from './tabletWriter';

/** The caption holds all that "Ask again" needs, since the note may be deleted. */
function createCaption(question, source) {
  const { kind, questionText, passageText, candidates, markerNumber } =
    question;
  const text =
    kind === 'passage' ? `${markerNumber}. “${passageText}”` : questionText;
  return {
    text,
    source,
    question: { kind, questionText, passageText, candidates, markerNumber },
  };
}

function createWriter(stores, question, { noteId, source, blankPageSize }) {
  if (question.marginBox) {
    return createMarginWriter(stores, { ...question, noteId });
  }
  if (question.markerNumber && question.replacedInk) {
    relinkMarker(stores, { ...question, noteId });
  }
  const markerNumber = question.markerBox
    ? addMarker(stores, { ...question, noteId })
    : question.markerNumber;
  return createTabletWriter(stores, {
    pageRef: question.pageRef,
    start: getAnswerStart(question),
    blankPageSize,
    fields: {
      noteId,
      role: 'answer',
      caption: createCaption({ ...question, markerNumber }, source),
    },
  });
}

/**
 * Keeps the Note and the ink of one answer saved while its text grows.
 * `onInkRemoved` is called when the user erases the ink, or deletes its page.
 */
export function createAnswerRecord(
  stores,
  question,
  { tool, source, blankPageSize, onInkRemoved },
) {
  const { saveAnswer, removeAnswers, retainPage } = stores.ink.getState();
  const { addNote, updateNote } = stores.notes.getState();
  const note = {
    id: createId(),
    documentId: question.notebookRef.documentId,
    page: question.notebookRef.page,
    kind: question.kind,
    questionText: question.questionText,
    passageText: question.passageText ?? null,
    tool,
    source,
    createdAt: new Date().toISOString(),
  };
  const flowText = createWriter(stores, question, {
    noteId: note.id,
    source,
    blankPageSize,
  });
  let segments = [];
  let cleanups = [];

  function stopWatching() {
    cleanups.forEach(cleanup => cleanup());
    cleanups = [];
  }

  function checkSegments(inkState) {
    const isEverySegmentPresent = segments.every(segment =>
      selectInkPage(inkState, segment).answers.some(
        ({ id }) => id === segment.id,
      ),
    );
    if (!isEverySegmentPresent) {
      stopWatching();
      onInkRemoved();
    }
  }

  /** Saves `text` with the AnswerInk `state`, and returns its segments. */
  function saveText(text, state) {
    stopWatching();
    const previousSegments = segments;
    segments = flowText(text).map(segment => ({ ...segment, state }));
    segments.forEach(saveAnswer);
    previousSegments
      .slice(segments.length)
      .forEach(segment => removeAnswers(segment, [segment.id]));

    if (previousSegments.length === 0) {
      const { tabletPageIndex } = segments[0];
      addNote({ ...note, tabletPageIndex, answerText: text });
    } else {
      updateNote(note, { answerText: text });
    }
    // A page that left the cache would look like a deleted one.
    cleanups = [
      ...segments.map(retainPage),
      stores.ink.subscribe(checkSegments),
    ];
    return segments;
  }

  return { saveText, stopWatching };
}
