import { findMaxBy } from '../../../ink/sequences';

/** A released sheet snaps to the position nearest to where it would be after this time. */
const PROJECTION_SECONDS = 0.2;

/** The position to which a tap on the sheet's header moves it. */
export const NEXT_POSITIONS = {
  collapsed: 'half',
  half: 'full',
  full: 'collapsed',
};

/** Returns the key of `sheetHeights` for a sheet released at `height`, moving down at `velocityY`. */
export function getSnapPosition(sheetHeights, { height, velocityY }) {
  const projectedHeight = height - velocityY * PROJECTION_SECONDS;
  return findMaxBy(
    Object.keys(sheetHeights),
    position => -Math.abs(sheetHeights[position] - projectedHeight),
  );
}
