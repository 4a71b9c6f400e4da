/** Space between the content and the edge of a screen or a card. */
export const GUTTER = 16;

/** Space between neighbouring cards or controls. */
export const GAP = 12;

/** Smallest width and height of anything that can be tapped. */
export const TOUCH_TARGET_SIZE = 44;

/**
 * On Android, Gesture Handler passes a touch through a view that has no background
 * drawable, to the canvas below. A border radius gives it one.
 */
export const TOUCH_BLOCKER_STYLE = { borderRadius: 1 };

/** Lists, settings and sheets are centred at this width on wider screens. */
export const MAX_CONTENT_WIDTH = 640;

export const RADII = {
  badge: 10,
  tile: 12,
  button: 14,
  dialog: 16,
  card: 20,
  sheet: 22,
  pill: 999,
};

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.35;

/** Time in which a sheet, dialog, toast or floating button appears. */
export const TRANSITION_DURATION_MS = 220;
