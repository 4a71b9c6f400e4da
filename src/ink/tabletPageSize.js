// The size of a tablet page is { width, height, answerArea }. It is taken from the
// pane in which the page is first written, so that rotation never reflows the page.
import { getBottom, getRight } from './geometry';
import { LINE_HEIGHT } from './handwriting';

const SIDE_MARGIN = 28;

/** Room below the last line for descenders and the weather credit. */
const BOTTOM_MARGIN = 24;

function getUsableWidth(paneSize, insets) {
  return paneSize.width - insets.left - insets.right;
}

/** `answerArea` spans whole lines, at least two, that are clear of the toolbars at `insets`. */
export function createPageSize(paneSize, insets) {
  const width = getUsableWidth(paneSize, insets);
  const top = Math.ceil(insets.top / LINE_HEIGHT) * LINE_HEIGHT;
  const freeHeight = paneSize.height - insets.bottom - BOTTOM_MARGIN - top;
  const lineCount = Math.max(2, Math.floor(freeHeight / LINE_HEIGHT));
  return {
    width,
    height: paneSize.height,
    answerArea: {
      x: SIDE_MARGIN,
      y: top,
      width: width - 2 * SIDE_MARGIN,
      height: lineCount * LINE_HEIGHT,
    },
  };
}

/** Returns `size`, enlarged if `box` was written beyond it in a larger pane. */
export function growPageSize(size, box) {
  const width = Math.max(size.width, Math.ceil(getRight(box)));
  const height = Math.max(size.height, Math.ceil(getBottom(box)));
  return width === size.width && height === size.height
    ? size
    : { ...size, width, height };
}

/**
 * Returns the options of usePageViewport for a page of `size`. The page is scaled
 * down in a narrower pane, extended to fill a larger one, and scrolls just far
 * enough to bring every line of its answer area clear of `insets`.
 */
export function getViewportOptions(size, paneSize, insets) {
  const usableWidth = getUsableWidth(paneSize, insets);
  const fitScale = Math.min(1, usableWidth / size.width);
  const top = Math.max(0, insets.top - size.answerArea.y * fitScale);
  const pageSize = {
    width: usableWidth / fitScale,
    height: Math.max(size.height, (paneSize.height - top) / fitScale),
  };
  const bottomMargin =
    (pageSize.height - getBottom(size.answerArea)) * fitScale;
  return {
    pageSize,
    paneSize,
    fitScale,
    maxZoom: 1,
    insets: {
      ...insets,
      top,
      bottom: Math.max(0, insets.bottom - bottomMargin),
    },
  };
}
