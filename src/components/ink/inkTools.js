// What each tool does with one gesture: `addPoint(point)` for every sample, if it has
// one, and `finish(points)` at pen-up. A cancelled gesture is never finished.
import { createEraser } from '../../ink/hitTest';
import { ERASER_RADIUS } from '../../ink/liveStroke';
import { selectInkPage } from '../../stores/inkStore';
import { eraseInk } from '../../stores/questions/savedAnswers';

/** Fewer points than this are a tap and enclose nothing. */
const MIN_LASSO_POINT_COUNT = 3;

function startInk({ stores, pageRef, tool, color, width, onStrokeAdded }) {
  return {
    finish(points) {
      const stroke = stores.ink
        .getState()
        .addStroke(pageRef, { tool, color, width, points });
      if (stroke) {
        onStrokeAdded?.(stroke);
      }
    },
  };
}

function startLasso({ onLasso }) {
  return {
    finish(points) {
      if (points.length >= MIN_LASSO_POINT_COUNT) {
        onLasso?.(points);
      }
    },
  };
}

/** Hides items as they are hit, and erases them as one change at the end. */
function startEraser({ stores, pageRef, scale, lookId, reveals, onHideItems }) {
  const ink = stores.ink.getState();
  // An answer that is being written would be saved again by its next words.
  const answers = selectInkPage(ink, pageRef).answers.filter(
    ({ id }) => !reveals?.[id],
  );
  const { erasedIds, moveTo } = createEraser({
    radius: ERASER_RADIUS / scale,
    findStrokesInBox: box => ink.findStrokesInBox(pageRef, box),
    answers,
    lookId,
  });
  return {
    addPoint(point) {
      if (moveTo(point)) {
        onHideItems([...erasedIds]);
      }
    },
    finish() {
      eraseInk(stores, pageRef, {
        strokeIds: [...erasedIds].filter(
          id => !answers.some(answer => answer.id === id),
        ),
        answers: answers.filter(({ id }) => erasedIds.has(id)),
      });
    },
  };
}

/** The UI thread can begin one more stroke just after the read tool was chosen. */
function startRead() {
  return { finish() {} };
}

const STARTERS = {
  pen: startInk,
  highlighter: startInk,
  lasso: startLasso,
  eraser: startEraser,
  read: startRead,
};

/** `options` are the props of InkCanvas, the `stores`, and the page's `scale`. */
export function startTool(options) {
  return STARTERS[options.tool](options);
}
