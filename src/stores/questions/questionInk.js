import { getBottom, getBoundingBox } from '../../ink/geometry';
import { getCaptionedBox } from '../../ink/answerPlacement';
import { getGlyphPolylines, layoutAnswerInk } from '../../ink/handwriting';
import { DEFAULT_PRESSURE } from '../../ink/strokeOutline';
import { removeAnswer } from './savedAnswers';

export function getStrokesBox(strokes) {
  return getBoundingBox(strokes.flatMap(({ points }) => points));
}

/** Returns the box of what `question` shows on its page, or null when it shows nothing. */
export function getQuestionBox({ strokes, replacedInk }) {
  if (strokes) {
    return getStrokesBox(strokes);
  }
  return replacedInk?.surface === 'tablet'
    ? getCaptionedBox(replacedInk)
    : null;
}

/** An answer starts below handwriting, or takes the place of the text that it replaces. */
export function getAnswerStart(question) {
  const box = getQuestionBox(question);
  return box && { x: box.x, y: question.strokes ? getBottom(box) : box.y };
}

function convertToStrokes(answerInk, lookId) {
  const layout = layoutAnswerInk(answerInk, lookId);
  return getGlyphPolylines(layout).map((points, index) => ({
    id: `${answerInk.id}/${index}`,
    tool: 'pen',
    color: 'default',
    width: layout.strokeWidth,
    points: points.map(point => ({ ...point, pressure: DEFAULT_PRESSURE })),
  }));
}

/** Removes the question's ink from its page, and returns the strokes that dissolve. Undo restores handwriting. */
export function removeQuestionInk(stores, { pageRef, strokes, replacedInk }) {
  if (strokes) {
    stores.ink
      .getState()
      .eraseItems(pageRef, { strokeIds: strokes.map(({ id }) => id) });
    return strokes;
  }
  if (replacedInk) {
    removeAnswer(stores, replacedInk);
  }
  return replacedInk?.role === 'dictation'
    ? convertToStrokes(replacedInk, stores.settings.getState().look)
    : [];
}
