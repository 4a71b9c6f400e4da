import { getMarkButtonPosition } from '../../../../src/screens/Document/pdfPane/markButtonPosition';

const LAYOUT = {
  paneSize: { width: 400, height: 700 },
  insets: { top: 0, left: 0, right: 0, bottom: 200 },
};

function getPosition(markBox, transform = { scale: 1, x: 0, y: 0 }) {
  const buttonSize = { width: 100, height: 40 };
  return getMarkButtonPosition({ markBox, buttonSize }, transform, LAYOUT);
}

test('the button stands right of a zoomed mark', () => {
  expect(
    getPosition(
      { x: 50, y: 100, width: 50, height: 20 },
      { scale: 2, x: -40, y: 0 },
    ),
  ).toEqual({ x: 170, y: 200 });
});

test('the button stands above a mark that fills the width', () => {
  expect(getPosition({ x: 20, y: 200, width: 360, height: 20 })).toEqual({
    x: 150,
    y: 150,
  });
});

test('the button stands below a wide mark at the top of the pane', () => {
  expect(getPosition({ x: 20, y: 10, width: 360, height: 20 }).y).toBe(40);
});

test('the button stays clear of the toolbar', () => {
  expect(getPosition({ x: 20, y: 600, width: 50, height: 20 }).y).toBe(460);
});

test('the button stands in a near margin, clear of the text', () => {
  const mark = {
    markBox: { x: 50, y: 100, width: 120, height: 20 },
    columnRight: 280,
    buttonSize: { width: 100, height: 40 },
  };

  expect(getMarkButtonPosition(mark, { scale: 1, x: 0, y: 0 }, LAYOUT).x).toBe(
    280,
  );
});
