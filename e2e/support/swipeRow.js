import { buildLinePoints } from '../../test/builders/inkBuilder';
import { drawStroke } from './ink';

const SWIPE_DISTANCE = 140;

/** Swipes `row` to the left, which reveals its Delete button. */
export async function swipeRow(row, pointerType = 'touch') {
  // Hovering waits until the row has stopped moving.
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const start = { x: x + width - 20, y: y + 0.7 * height };
  const end = { ...start, x: start.x - SWIPE_DISTANCE };
  await drawStroke(row.page(), buildLinePoints(start, end), { pointerType });
}
