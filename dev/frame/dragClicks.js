/** A finger that moves farther than this, in pixels, does not tap. */
const MAX_TAP_DISTANCE = 15;

/** A browser reports a mouse drag within one element as a click. A phone does not. */
export function suppressDragClicks() {
  let downEvent = null;
  window.addEventListener('pointerdown', event => (downEvent = event), true);
  window.addEventListener(
    'click',
    event => {
      if (
        event.pointerType === 'mouse' &&
        Math.hypot(event.x - downEvent.x, event.y - downEvent.y) >
          MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
}
