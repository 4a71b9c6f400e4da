import {
  alignPoints,
  getFitWidthTransform,
  getShowBoxTransform,
  getView,
  getViewTransform,
  INITIAL_VIEW,
  mapPaneToPage,
} from '../../src/ink/viewport';

const PORTRAIT = {
  pageSize: { width: 800, height: 2000 },
  paneSize: { width: 400, height: 800 },
  insets: { top: 20, right: 0, bottom: 100, left: 0 },
  fitScale: 0.5,
  maxZoom: 5,
};
const LANDSCAPE = {
  ...PORTRAIT,
  paneSize: { width: 800, height: 400 },
  fitScale: 1,
};
const AT_REST = { scale: 0.5, x: 0, y: 20 };
const ORIGIN = { x: 0, y: 0 };

test('a narrow page starts centred, below the top inset', () => {
  expect(
    getViewTransform(INITIAL_VIEW, { ...PORTRAIT, fitScale: 0.25 }),
  ).toEqual({ scale: 0.25, x: 100, y: 20 });
});

test.each([
  [0.1, 0.5],
  [9, 2.5],
])('scale %d is limited to %d', (scale, expectedScale) => {
  const transform = alignPoints(
    { pagePoint: ORIGIN, panePoint: ORIGIN, scale },
    PORTRAIT,
  );

  expect(transform.scale).toBe(expectedScale);
});

test('the end of the page scrolls just clear of the bottom inset', () => {
  const transform = alignPoints(
    { pagePoint: { x: 0, y: 9999 }, panePoint: ORIGIN, scale: 0.5 },
    PORTRAIT,
  );

  expect(mapPaneToPage({ x: 0, y: 700 }, transform).y).toBe(2000);
});

test('rotation keeps the zoom and the point in the middle', () => {
  const view = getView({ scale: 1.5, x: -400, y: -1100 }, PORTRAIT);

  const transform = getViewTransform(view, LANDSCAPE);

  expect(transform.scale).toBe(3);
  expect(mapPaneToPage({ x: 400, y: 200 }, transform)).toEqual({
    x: 400,
    y: 1000,
  });
});

test('a page at its top is at its top after rotation', () => {
  expect(getViewTransform(getView(AT_REST, PORTRAIT), LANDSCAPE).y).toBe(20);
});

describe('getShowBoxTransform', () => {
  function showBox(fields, minScale = 0) {
    const box = { x: 100, y: 100, width: 188, height: 100, ...fields };
    return getShowBoxTransform(AT_REST, { box, minScale }, PORTRAIT);
  }

  test('does not move for a visible box', () => {
    expect(showBox({})).toEqual(AT_REST);
  });

  test('scrolls a hidden box to just above the bottom inset', () => {
    expect(mapPaneToPage({ x: 0, y: 688 }, showBox({ y: 1500 })).y).toBe(1600);
  });

  test('shows the top of a box that is taller than the pane', () => {
    expect(mapPaneToPage({ x: 0, y: 32 }, showBox({ height: 1800 })).y).toBe(
      100,
    );
  });

  test('zooms towards minScale only as far as the box fits', () => {
    expect(showBox({}, 2.4).scale).toBe(2);
  });
});

test('a fitted column fills the width between the margins', () => {
  const column = { x: 400, y: 500, width: 376, height: 0 };

  const transform = getFitWidthTransform(AT_REST, column, PORTRAIT);

  expect(transform).toMatchObject({ scale: 1, x: 12 - 400 });
});
