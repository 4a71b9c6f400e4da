import { getBottom } from '../../src/ink/geometry';
import {
  createPageSize,
  getViewportOptions,
  growPageSize,
} from '../../src/ink/tabletPageSize';
import { getPanLimits } from '../../src/ink/viewport';

const PORTRAIT_PANE = { width: 390, height: 844 };
const LANDSCAPE_PANE = { width: 844, height: 390 };
const INSETS = { top: 100, right: 0, bottom: 150, left: 0 };
const PORTRAIT_SIZE = createPageSize(PORTRAIT_PANE, INSETS);

test('the answer area spans the whole lines between the toolbars', () => {
  expect(PORTRAIT_SIZE.answerArea).toMatchObject({ y: 128, height: 512 });
});

test('a page does not scroll in the pane that it was written in', () => {
  const layout = getViewportOptions(PORTRAIT_SIZE, PORTRAIT_PANE, INSETS);

  expect(getPanLimits(layout.fitScale, layout)).toMatchObject({
    minY: 0,
    maxY: 0,
  });
});

test('a page is scaled down in a narrower pane', () => {
  const size = createPageSize(LANDSCAPE_PANE, INSETS);

  expect(getViewportOptions(size, PORTRAIT_PANE, INSETS).fitScale).toBe(
    390 / 844,
  );
});

test('in a shorter pane the last line scrolls clear of the toolbar', () => {
  const layout = getViewportOptions(PORTRAIT_SIZE, LANDSCAPE_PANE, INSETS);

  const lastLineY =
    getBottom(PORTRAIT_SIZE.answerArea) + getPanLimits(1, layout).minY;

  expect(lastLineY).toBeLessThan(LANDSCAPE_PANE.height - INSETS.bottom);
});

test('a page grows to keep ink that was written beside it in a wider pane', () => {
  const size = growPageSize(PORTRAIT_SIZE, {
    x: 600,
    y: 200,
    width: 100,
    height: 20,
  });

  expect(size).toEqual({ ...PORTRAIT_SIZE, width: 700 });
});
