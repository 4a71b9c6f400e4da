import { useEffect, useLayoutEffect } from 'react';
import { useInkStore, useQuestionsStore } from '../../../context/StoresContext';
import { usePageViewport } from '../../../hooks/usePageViewport';
import { expandBox, mergeBoxes } from '../../../ink/geometry';
import { getAnswerBox } from '../../../ink/handwriting';
import { selectInkPage } from '../../../stores/inkStore';

const MAX_ZOOM = 5;

/** Line height in pt on screen from which a margin answer is comfortable to read. */
const READABLE_LINE_HEIGHT = 16;

/** Page units around a search match that are shown with it: about three lines. */
const MATCH_CONTEXT_SIZE = 40;

/** Returns the page's margin answer or marker that is being written, or that `focusedNote` has. */
function useFocusedAnswer(pageRef, focusedNote) {
  const followedNoteId = useQuestionsStore(({ activeQuestion }) =>
    activeQuestion?.isFollowed ? activeQuestion.answerInk?.noteId : undefined,
  );
  const noteId = followedNoteId ?? focusedNote?.id;
  return useInkStore(state =>
    selectInkPage(state, pageRef).answers.find(
      answer => answer.noteId === noteId,
    ),
  );
}

function showAnswer(showBox, answer) {
  const { role, lineHeight } = answer;
  showBox(expandBox(getAnswerBox(answer), lineHeight), {
    minScale: role === 'margin' ? READABLE_LINE_HEIGHT / lineHeight : 0,
  });
}

/**
 * The viewport of a PDF `page`, which fits the pane's width at rest. It returns to
 * rest on a page turn, and moves to a new answer, `focusedNote` and `selectedMatch`.
 */
export function usePdfViewport({
  page,
  pageRef,
  layout,
  focusedNote,
  selectedMatch,
}) {
  const { pdfPaneSize: paneSize, pdfInsets: insets } = layout;
  const viewport = usePageViewport({
    pageSize: page.size,
    paneSize,
    insets,
    fitScale: (paneSize.width - insets.left - insets.right) / page.size.width,
    maxZoom: MAX_ZOOM,
  });
  const { resetView, showBox } = viewport;
  const focusedAnswer = useFocusedAnswer(pageRef, focusedNote);
  const focusedMatch =
    selectedMatch?.pageNumber === page.pageNumber ? selectedMatch : null;

  useLayoutEffect(() => {
    resetView();
  }, [page.pageNumber, resetView]);

  useEffect(() => {
    if (focusedAnswer) {
      showAnswer(showBox, focusedAnswer);
    }
  }, [focusedAnswer, focusedNote, showBox]);

  useEffect(() => {
    if (focusedMatch) {
      showBox(expandBox(mergeBoxes(focusedMatch.boxes), MATCH_CONTEXT_SIZE));
    }
  }, [focusedMatch, showBox]);

  return viewport;
}
