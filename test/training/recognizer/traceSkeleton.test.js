import { getDistance } from '../../../src/ink/geometry';
import { traceSkeleton } from '../../../training/recognizer/tracing/traceSkeleton';
import { buildLinePoints } from '../../builders/inkBuilder';

const TOP = { x: 0, y: 0 };
const CORNER = { x: 0, y: 40 };
const END = { x: 25, y: 40 };

/** The pixels of an "L", from its end to its top. */
const PIXELS = [
  ...buildLinePoints(END, CORNER, 26),
  ...buildLinePoints(CORNER, TOP, 41),
];

const L_TEMPLATE = [
  [
    { x: 100, y: 100 },
    { x: 100, y: 160 },
    { x: 150, y: 160 },
  ],
];
const BAR_TEMPLATE = [
  [
    { x: 0, y: 0 },
    { x: 0, y: 60 },
  ],
];

test('a trace follows the stroke direction of its template', () => {
  const [{ paths }] = traceSkeleton(PIXELS, [L_TEMPLATE]);

  expect(getDistance(paths[0][0], TOP)).toBeLessThan(5);
  expect(getDistance(paths[0].at(-1), END)).toBeLessThan(5);
});

test('a template of another shape costs more', () => {
  const [[barTrace], [letterTrace]] = [BAR_TEMPLATE, L_TEMPLATE].map(template =>
    traceSkeleton(PIXELS, [template]),
  );

  expect(barTrace.cost).toBeGreaterThan(letterTrace.cost);
});
