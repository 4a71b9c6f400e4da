import {
  getGlyphPolylines,
  getSystemTextRuns,
  layoutAnswerInk,
} from '../../../ink/handwriting';
import {
  getStrokeOutline,
  HIGHLIGHTER_OPACITY,
} from '../../../ink/strokeOutline';
import { formatPolygon, formatPolylines } from './contentOperators';
import { isStandardText } from './typesetText';

const HIGHLIGHTER_BLEND = {
  opacity: HIGHLIGHTER_OPACITY,
  blendMode: 'Multiply',
};

const COMMENT_ICON_SIZE = 16;

function drawStroke(overlay, stroke, colors) {
  const color = stroke.color === 'default' ? colors.userInk : stroke.color;
  const operators = formatPolygon(getStrokeOutline(stroke), color);
  if (stroke.tool === 'highlighter') {
    overlay.addBlendedOperators(operators, HIGHLIGHTER_BLEND);
  } else {
    overlay.addOperators(operators);
  }
}

/** A comment holds any Unicode text, so it keeps what a viewer has no font for. */
function addAnswerComment(overlay, { originX, originY, caption, text }) {
  const box = {
    x: Math.max(0, originX - 1.5 * COMMENT_ICON_SIZE),
    y: originY,
    width: COMMENT_ICON_SIZE,
    height: COMMENT_ICON_SIZE,
  };
  overlay.addComment(box, caption ? `${caption.text}\n\n${text}` : text);
}

function drawAnswer(overlay, answer, { lookId, colors }) {
  const layout = layoutAnswerInk(answer, lookId);
  const { ornament, strokeWidth } = layout;
  const color = answer.role === 'dictation' ? colors.userInk : colors.answerInk;
  overlay.addOperators(
    formatPolylines(getGlyphPolylines(layout), color, strokeWidth),
  );
  if (ornament) {
    overlay.addBlendedOperators(
      formatPolylines([ornament.points], color, strokeWidth),
      { opacity: ornament.opacity },
    );
  }
  const runs = getSystemTextRuns(layout);
  runs.forEach(run => overlay.addText(run.text, { ...run, color }));
  const typesetTexts = [
    answer.caption?.text ?? '',
    ...runs.map(run => run.text),
  ];
  if (!typesetTexts.every(isStandardText)) {
    addAnswerComment(overlay, answer);
  }
}

/**
 * Draws a page's ink in the screen's order: highlighter, pen, answers. `style`
 * is { lookId, colors }.
 */
export async function drawInk(
  overlay,
  { strokes, answers },
  style,
  yieldWhenDue,
) {
  const orderedStrokes = [
    ...strokes.filter(stroke => stroke.tool === 'highlighter'),
    ...strokes.filter(stroke => stroke.tool !== 'highlighter'),
  ];
  for (const stroke of orderedStrokes) {
    drawStroke(overlay, stroke, style.colors);
    await yieldWhenDue();
  }
  for (const answer of answers) {
    drawAnswer(overlay, answer, style);
    await yieldWhenDue();
  }
}
