import { clamp } from '../../ink/geometry';
import { GAP } from '../../theme/metrics';

/** From this window width the tablet page is beside the PDF, not a sheet over it. */
const MIN_WIDE_WIDTH = 700;

const TABLET_WIDTH_RATIO = 0.372;
const MIN_TABLET_WIDTH = 320;
const MAX_TABLET_WIDTH = 500;

/** A PDF pane of this width fits the toolbar and the pager in one row. */
const MIN_ROOMY_PDF_WIDTH = 560;

const TOOLBAR_HEIGHT = 56;

/** Height of the pager, and of the tablet page's row of controls. */
const PILL_HEIGHT = 46;

/** Heights of the tablet page's header; the sheet's includes its handle. */
const SHEET_HEADER_HEIGHT = 68;
const SIDE_HEADER_HEIGHT = 62;

/** A half-open sheet shows at least four rules between its header and controls. */
const MIN_HALF_SHEET_HEIGHT = 280;

/** Returns how the width of the window is divided. */
export function getColumnLayout(windowWidth, safeInsets) {
  if (windowWidth < MIN_WIDE_WIDTH) {
    return {
      isWide: false,
      pdfWidth: windowWidth,
      tabletWidth: windowWidth,
      pagerPlacement: 'aboveToolbar',
    };
  }
  const tabletWidth =
    safeInsets.right +
    clamp(
      Math.round(windowWidth * TABLET_WIDTH_RATIO),
      MIN_TABLET_WIDTH,
      MAX_TABLET_WIDTH,
    );
  const pdfWidth = windowWidth - tabletWidth;
  const isRoomy = pdfWidth - safeInsets.left >= MIN_ROOMY_PDF_WIDTH;
  return {
    isWide: true,
    pdfWidth,
    tabletWidth,
    pagerPlacement: isRoomy ? 'besideToolbar' : 'titleBar',
  };
}

/** The full sheet stops below the toolbar, whose eraser and undo also serve it. */
function getSheetHeights(height, bottomMargin) {
  const full = height - TOOLBAR_HEIGHT - 2 * GAP;
  return {
    collapsed: SHEET_HEADER_HEIGHT + bottomMargin,
    half: clamp(Math.round(height / 2), MIN_HALF_SHEET_HEIGHT, full),
    full,
  };
}

/**
 * Returns the sizes and insets of the two panes in a workspace of `size`.
 * `sheetPosition` is 'collapsed', 'half' or 'full', and has no effect when wide.
 */
export function getWorkspaceLayout({ size, safeInsets, sheetPosition }) {
  const columns = getColumnLayout(size.width, safeInsets);
  const { isWide, pagerPlacement } = columns;
  const bottomMargin = Math.max(safeInsets.bottom, GAP);
  const sheetHeights = isWide
    ? { collapsed: size.height, half: size.height, full: size.height }
    : getSheetHeights(size.height, bottomMargin);
  const toolbarBottom = isWide ? bottomMargin : sheetHeights.collapsed + GAP;
  const controlsTop = toolbarBottom + TOOLBAR_HEIGHT + GAP;
  const sheetRise = sheetHeights[sheetPosition] - sheetHeights.collapsed;
  const isTabletVisible = isWide || sheetPosition !== 'collapsed';
  const pagerHeight = isTabletVisible ? 0 : PILL_HEIGHT + GAP;
  const [pageMarginX, pageMarginY] =
    pagerPlacement === 'besideToolbar' ? [24, 16] : [8, 10];

  return {
    ...columns,
    isTabletVisible,
    bottomMargin,
    toolbarBottom,
    toastBottom: controlsTop + PILL_HEIGHT,
    sheetHeights,
    hiddenTabletHeight: sheetHeights.full - sheetHeights[sheetPosition],
    pdfPaneSize: { width: columns.pdfWidth, height: size.height },
    pdfInsets: {
      top: pageMarginY,
      left: pageMarginX + safeInsets.left,
      right: pageMarginX + (isWide ? 0 : safeInsets.right),
      bottom: controlsTop + sheetRise + pagerHeight,
    },
    tabletInsets: {
      top: isWide ? SIDE_HEADER_HEIGHT : SHEET_HEADER_HEIGHT,
      left: isWide ? 0 : safeInsets.left,
      right: safeInsets.right,
      bottom: bottomMargin + PILL_HEIGHT,
    },
  };
}
