import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppearance } from '../../context/AppearanceContext';
import { useInkStore, useQuestionsStore } from '../../context/StoresContext';
import { getRevealedCount, LINE_HEIGHT, wrapText } from '../../ink/handwriting';
import { selectInkPage } from '../../stores/inkStore';
import { selectFollowedAnswer } from '../../stores/questions/questionsStore';

/** Shorter than the time of one line at the highest handwriting speed. */
const CHECK_INTERVAL_MS = 300;

function getPenLineY({ text, originY }, lines, reveal) {
  const writtenCount = getRevealedCount(reveal, text.length, Date.now());
  const lineIndex = lines.findLastIndex(
    ({ startIndex }) => startIndex <= writtenCount,
  );
  return originY + lineIndex * LINE_HEIGHT;
}

/**
 * Scrolls a page that is taller than its pane to the line of the answer that is
 * being written, or to the answer of `focusedNoteId`. Returns the function that
 * scrolls to the line at a given y.
 */
export function useAnswerScroll({ pageRef, viewport, insets, focusedNoteId }) {
  const { lookId } = useAppearance();
  const answerInk = useQuestionsStore(state =>
    selectFollowedAnswer(state, pageRef),
  );
  const reveal = useQuestionsStore(state => state.reveals[answerInk?.id]);
  const focusedY = useInkStore(
    state =>
      selectInkPage(state, pageRef).answers.find(
        ({ noteId }) => noteId !== null && noteId === focusedNoteId,
      )?.originY,
  );
  const shownLineYRef = useRef(null);

  const scrollToLine = useLatestCallback(lineY => {
    const { fitScale, pageSize, insets: scrollInsets } = viewport.layout;
    const top = (insets.top - scrollInsets.top) / fitScale;
    const bottom = (insets.bottom - scrollInsets.bottom) / fitScale;
    viewport.showBox({
      x: 0,
      y: lineY - LINE_HEIGHT - top,
      width: pageSize.width,
      height: top + 2 * LINE_HEIGHT + bottom,
    });
  });

  useEffect(() => {
    if (!answerInk) {
      shownLineYRef.current = null;
      return undefined;
    }
    const lines = wrapText(answerInk.text, { lookId, width: answerInk.width });
    function followPen() {
      const lineY = reveal
        ? getPenLineY(answerInk, lines, reveal)
        : answerInk.originY;
      if (lineY !== shownLineYRef.current) {
        shownLineYRef.current = lineY;
        scrollToLine(lineY);
      }
    }
    followPen();
    const intervalId = setInterval(followPen, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [answerInk, lookId, reveal, scrollToLine]);

  useEffect(() => {
    if (focusedY !== undefined) {
      scrollToLine(focusedY);
    }
  }, [focusedY, scrollToLine]);

  return scrollToLine;
}
