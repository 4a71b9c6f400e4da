import { useEffect, useRef, useState } from 'react';
import { useInkStore, useStores } from '../../../context/StoresContext';
import { useBackHandler } from '../../../hooks/useBackHandler';
import {
  findMarginBox,
  findMarkerBox,
  getOccupiedBoxes,
} from '../../../ink/marginPlacement';
import { detectMark } from '../../../ink/marks';
import { getPageStrokes, selectInkPage } from '../../../stores/inkStore';

/** A lasso leaves no ink. Any other drawing counts only while it is the page's last stroke. */
function isDrawingPresent(drawing, { strokeChunks }) {
  const lastStroke = strokeChunks.at(-1)?.strokes.at(-1);
  return drawing.tool === 'lasso' || lastStroke?.id === drawing.id;
}

/** Turns the last stroke or lasso on `pageRef` into a `mark` whose passage can be explained. */
export function usePassageMark({ pageRef, getContent, askAboutPage }) {
  const { ink } = useStores();
  // The boxes of answers that have not fully arrived.
  const reservedBoxesRef = useRef(new Set());
  const [drawing, setDrawing] = useState(null);
  const [detection, setDetection] = useState(null);
  const isPresent = useInkStore(
    state =>
      drawing !== null &&
      isDrawingPresent(drawing, selectInkPage(state, pageRef)),
  );
  const mark =
    isPresent && detection?.drawing === drawing ? detection.mark : null;

  function dismissMark() {
    setDrawing(null);
  }

  async function inspectDrawing(nextDrawing) {
    setDrawing(nextDrawing);
    const content = await getContent();
    setDetection({
      drawing: nextDrawing,
      content,
      mark: detectMark(nextDrawing, content),
    });
  }

  async function explainMark() {
    const inkPage = selectInkPage(ink.getState(), pageRef);
    const inkBoxes = getOccupiedBoxes({
      strokes: getPageStrokes(inkPage),
      answers: inkPage.answers,
    });
    const reservedBoxes = reservedBoxesRef.current;
    const placement = {
      content: detection.content,
      markBox: mark.box,
      occupiedBoxes: [...inkBoxes, ...reservedBoxes],
    };
    const marginBox = findMarginBox(placement);
    const markerBox = findMarkerBox(placement);

    dismissMark();
    reservedBoxes.add(marginBox ?? markerBox);
    await askAboutPage({
      kind: 'passage',
      questionText: 'Explain this passage',
      passageText: mark.passageText,
      marginBox,
      markerBox,
    });
    reservedBoxes.delete(marginBox ?? markerBox);
  }

  useEffect(() => () => setDrawing(null), [pageRef.page]);
  useBackHandler(mark !== null, dismissMark);

  return { mark, inspectDrawing, explainMark, dismissMark };
}
