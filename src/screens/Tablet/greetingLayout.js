import { clamp } from '../../ink/geometry';
import { LINE_HEIGHT } from '../../ink/handwriting';

export const GREETING_TEXT_SIZE = { width: 280, height: 6.5 * LINE_HEIGHT };
export const GREETING_COLUMN_WIDTH = 324;

/** Heights at the default text size, with the gaps. */
const SUGGESTION_HEIGHT = 52;
const PRIVACY_NOTE_HEIGHT = 42;

const MAX_SUGGESTION_COUNT = 3;

/** The greeting stands a little above the middle of the free area. */
const TOP_SPACE_RATIO = 0.4;

/** Fits the greeting between the toolbars. It starts at the rule `top`. */
export function getGreetingLayout({ width, height, fontScale }, insets) {
  const freeHeight = height - insets.top - insets.bottom;
  const freeWidth = width - insets.left - insets.right;
  const suggestionHeight = SUGGESTION_HEIGHT * Math.max(1, fontScale / 1.5);
  const listHeight =
    MAX_SUGGESTION_COUNT * suggestionHeight + PRIVACY_NOTE_HEIGHT;
  const isSideBySide =
    freeHeight < GREETING_TEXT_SIZE.height + listHeight &&
    freeWidth > GREETING_TEXT_SIZE.width + GREETING_COLUMN_WIDTH;
  const textHeight = isSideBySide ? 0 : GREETING_TEXT_SIZE.height;
  const spareHeight = Math.max(0, freeHeight - textHeight - listHeight);
  const top =
    Math.floor((insets.top + TOP_SPACE_RATIO * spareHeight) / LINE_HEIGHT) *
    LINE_HEIGHT;
  const suggestionsHeight =
    height - insets.bottom - top - textHeight - PRIVACY_NOTE_HEIGHT;
  return {
    top,
    isSideBySide,
    suggestionCount: clamp(
      Math.floor(suggestionsHeight / suggestionHeight),
      1,
      MAX_SUGGESTION_COUNT,
    ),
  };
}
