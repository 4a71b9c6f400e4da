import { getSnapPosition } from '../../../../src/screens/Document/tabletPane/sheetPositions';

const SHEET_HEIGHTS = { collapsed: 100, half: 370, full: 660 };

test('a sheet released at rest snaps to the nearest position', () => {
  expect(getSnapPosition(SHEET_HEIGHTS, { height: 300, velocityY: 0 })).toBe(
    'half',
  );
});

test('a flick carries the sheet past the nearest position', () => {
  expect(getSnapPosition(SHEET_HEIGHTS, { height: 300, velocityY: 900 })).toBe(
    'collapsed',
  );
});
