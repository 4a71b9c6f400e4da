import {
  createTabletPageRef,
  HOME_NOTEBOOK_REF,
} from '../../src/services/storage/pageRefs';
import { buildDrawing, buildLinePoints } from './inkBuilder';

export const HOME_PAGE_REF = createTabletPageRef(HOME_NOTEBOOK_REF, 0);

let recordCount = 0;

export function buildNote(fields) {
  return {
    id: `note-${recordCount++}`,
    documentId: null,
    page: null,
    tabletPageIndex: 0,
    kind: 'question',
    questionText: 'capital of France',
    passageText: null,
    answerText: 'The capital of France is Paris.',
    tool: 'general',
    source: 'reference',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildAnswerInk(fields) {
  return {
    id: `answer-${recordCount++}`,
    noteId: null,
    ...HOME_PAGE_REF,
    role: 'answer',
    originX: 24,
    originY: 160,
    width: 340,
    height: 32,
    lineHeight: 32,
    text: 'Paris.',
    state: 'done',
    ...fields,
  };
}

/** Adds `strokeCount` short strokes, in rows of 40 as on a page of writing, and returns them. */
export function addStrokes({ stores }, pageRef, strokeCount, pointCount = 4) {
  return Array.from({ length: strokeCount }, (_, index) => {
    const x = 20 + 14 * (index % 40);
    const y = 20 + 15 * Math.floor(index / 40);
    const points = buildLinePoints(
      { x, y },
      { x: x + 10, y: y + 10 },
      pointCount,
    );
    return stores.ink.getState().addStroke(pageRef, buildDrawing(points));
  });
}
