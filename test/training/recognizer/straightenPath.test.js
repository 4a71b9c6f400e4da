import { straightenPath } from '../../../training/recognizer/synthesis/straightenPath';

const START = { x: 0, y: 0 };
const END = { x: 10, y: 10 };

test('an arc becomes a right angle at a squareness of 1', () => {
  expect(straightenPath([START, { x: 7, y: 3 }, END], 1)).toEqual([
    START,
    { x: 10, y: 0 },
    END,
  ]);
});

test('a nearly straight path becomes one segment', () => {
  expect(straightenPath([START, { x: 5, y: 6 }, END], 1)).toEqual([START, END]);
});
