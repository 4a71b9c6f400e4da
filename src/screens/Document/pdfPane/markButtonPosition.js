import { clamp } from '../../../ink/geometry';

/** Space in pt between the button and its mark. */
const MARK_GAP = 10;

/** To clear the text, the button stands at most this far from its mark. */
const MAX_MARK_GAP = 140;

/**
 * Returns the top left corner, in the pane, of a button beside `markBox` (page
 * units): on its right if there is room, past `columnRight` if that is near, else above
 * it, else below it.
 */
export function getMarkButtonPosition(
  { markBox, columnRight = 0, buttonSize },
  transform,
  { paneSize, insets },
) {
  'worklet';
  const top = markBox.y * transform.scale + transform.y;
  const bottom = top + markBox.height * transform.scale;
  const left = markBox.x * transform.scale + transform.x;
  const right = left + markBox.width * transform.scale;
  const maxX = paneSize.width - insets.right - buttonSize.width;
  const maxY = paneSize.height - insets.bottom - buttonSize.height;
  const aboveY = top - MARK_GAP - buttonSize.height;

  const marginX = Math.min(columnRight * transform.scale + transform.x, maxX);
  const isMarginNear = marginX - right <= MAX_MARK_GAP;

  let x = Math.max(right + MARK_GAP, isMarginNear ? marginX : 0);
  let y = (top + bottom - buttonSize.height) / 2;
  if (x > maxX) {
    x = (left + right - buttonSize.width) / 2;
    y = aboveY >= insets.top ? aboveY : bottom + MARK_GAP;
  }
  return { x: clamp(x, insets.left, maxX), y: clamp(y, insets.top, maxY) };
}
