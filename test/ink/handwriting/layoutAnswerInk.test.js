import { getBoundingBox, getDistance } from '../../../src/ink/geometry';
import {
  getGlyphPolylines,
  layoutAnswerInk,
  wrapText,
} from '../../../src/ink/handwriting';

const ANSWER_INK = {
  id: 'answer-1',
  noteId: 'note-1',
  role: 'answer',
  text: 'The capital of France is Paris, which lies on the Seine and is also its largest city.',
  originX: 30,
  originY: 96,
  width: 334,
  height: 96,
  lineHeight: 32,
};

test('text that needs more lines in another look shrinks to the stored box', () => {
  expect(
    wrapText(ANSWER_INK.text, { lookId: 'diary', width: 334 }),
  ).toHaveLength(4);

  expect(layoutAnswerInk(ANSWER_INK, 'diary').lines).toHaveLength(3);
});

test('a margin answer has a rule left of its text', () => {
  const layout = layoutAnswerInk({ ...ANSWER_INK, role: 'margin' }, 'paper');

  const ruleBox = getBoundingBox(layout.ornament.points);
  expect(ruleBox.x).toBeLessThan(ANSWER_INK.originX);
  expect(ruleBox.height).toBeCloseTo(ANSWER_INK.height);
});

test.each(['1', '28'])('the marker %s lies inside its circle', text => {
  const marker = { ...ANSWER_INK, role: 'marker', text, width: 14, height: 14 };

  const points = getGlyphPolylines(layoutAnswerInk(marker, 'paper')).flat();

  const distances = points.map(point => getDistance(point, { x: 37, y: 103 }));
  expect(Math.max(...distances)).toBeLessThan(7);
});
