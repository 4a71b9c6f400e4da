import { getRight } from '../../../ink/geometry';
import { sumBy } from '../../../ink/sequences';

/** Vertical offset within a row, in ems of the smaller text: admits superscripts. */
const MAX_ROW_OFFSET_EM = 0.6;

function getCenterY({ box }) {
  return box.y + box.height / 2;
}

function isSameRow(a, b) {
  const fontSize = Math.min(a.box.height, b.box.height);
  return (
    Math.abs(getCenterY(a) - getCenterY(b)) <= MAX_ROW_OFFSET_EM * fontSize
  );
}

/** Groups fragments into rows, top to bottom, each sorted left to right. */
export function groupIntoRows(fragments) {
  const sortedFragments = [...fragments].sort(
    (a, b) => getCenterY(a) - getCenterY(b),
  );
  const rows = [];
  // The widest fragment stands for its row, so that a row cannot drift down.
  let widestFragment = null;
  for (const fragment of sortedFragments) {
    if (!widestFragment || !isSameRow(widestFragment, fragment)) {
      rows.push([]);
      widestFragment = fragment;
    } else if (fragment.box.width > widestFragment.box.width) {
      widestFragment = fragment;
    }
    rows[rows.length - 1].push(fragment);
  }
  return rows.map(row => row.sort((a, b) => a.box.x - b.box.x));
}

/** Returns the gap between neighbours in a row in ems; negative if they overlap. */
export function getGapEm(left, right) {
  const fontSize = Math.max(left.box.height, right.box.height);
  return (right.box.x - getRight(left.box)) / fontSize;
}

export function isMostlyRightToLeft(fragments) {
  const signedWidth = sumBy(fragments, ({ box, isRightToLeft }) =>
    isRightToLeft ? box.width : -box.width,
  );
  return signedWidth > 0;
}
