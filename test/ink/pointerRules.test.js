import {
  createPointerState,
  handleTouchCancel,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
} from '../../src/ink/pointerRules';

const HANDLERS = {
  down: handleTouchDown,
  move: handleTouchMove,
  up: handleTouchUp,
  cancel: handleTouchCancel,
};

const FINGER = { id: 0, kind: 'finger', x: 300, y: 600 };
const SECOND_FINGER = { id: 1, kind: 'finger', x: 200, y: 600 };
const STYLUS = { id: 2, kind: 'stylus', x: 50, y: 50 };
const READ_TOOL = { canDraw: false };

/** Plays `steps`, each [phase, touch, changes], 40 ms apart. Returns the last step's actions. */
function playSteps(steps, options) {
  const state = createPointerState();
  return steps
    .map(([phase, touch, changes], index) =>
      HANDLERS[phase](
        state,
        { ...touch, time: 40 * index, ...changes },
        { canDraw: true, inputMode: 'finger', ...options },
      ),
    )
    .at(-1);
}

function getTypes(actions) {
  return actions.map(({ type }) => type);
}

test.each([
  ['finger', 'finger', 'beginStroke'],
  ['finger', 'stylus', 'anchorView'],
  ['stylus', 'finger', 'beginStroke'],
  ['stylus', 'stylus', 'beginStroke'],
  ['mouse', 'stylus', 'beginStroke'],
])('a %s in input mode %s leads to %s', (kind, inputMode, expectedType) => {
  const actions = playSteps([['down', FINGER, { kind }]], { inputMode });

  expect(getTypes(actions)).toEqual([expectedType]);
});

describe('a palm', () => {
  test('loses its stroke when the stylus lands', () => {
    const actions = playSteps([
      ['down', FINGER],
      ['down', STYLUS],
    ]);

    expect(getTypes(actions)).toEqual(['cancelStroke', 'beginStroke']);
  });

  test.each(['down', 'move', 'up', 'cancel'])(
    'has no effect with %s while the stylus is down',
    phase => {
      expect(
        playSteps([
          ['down', STYLUS],
          ['down', FINGER],
          [phase, FINGER, { x: 0 }],
        ]),
      ).toEqual([]);
    },
  );

  test('does not pan after the stylus has lifted', () => {
    const actions = playSteps(
      [
        ['down', FINGER],
        ['down', STYLUS],
        ['up', STYLUS],
        ['move', FINGER, { y: 400, time: 5000 }],
      ],
      { inputMode: 'stylus' },
    );

    expect(actions).toEqual([]);
  });

  test('is ignored when it lands between two letters', () => {
    expect(
      playSteps([
        ['down', STYLUS],
        ['up', STYLUS],
        ['down', FINGER],
      ]),
    ).toEqual([]);
  });

  test('does not pan while it only trembles', () => {
    expect(
      playSteps(
        [
          ['down', FINGER],
          ['move', FINGER, { x: 305 }],
        ],
        { inputMode: 'stylus' },
      ),
    ).toEqual([]);
  });
});

test('a finger works again a moment after the stylus has lifted', () => {
  const actions = playSteps([
    ['down', STYLUS],
    ['up', STYLUS],
    ['down', FINGER, { time: 1000 }],
  ]);

  expect(getTypes(actions)).toEqual(['beginStroke']);
});

describe('a second finger', () => {
  const BOTH_DOWN = [
    ['down', FINGER],
    ['down', SECOND_FINGER],
  ];

  test('discards the stroke of the first', () => {
    expect(getTypes(playSteps(BOTH_DOWN))).toEqual([
      'cancelStroke',
      'anchorView',
    ]);
  });

  test('zooms about the middle of the two', () => {
    const actions = playSteps([...BOTH_DOWN, ['move', FINGER, { x: 400 }]]);

    expect(actions).toEqual([
      {
        type: 'moveView',
        from: { x: 250, y: 600 },
        to: { x: 300, y: 600 },
        scaleRatio: 2,
      },
    ]);
  });

  test('leaves the first panning, not drawing, when it lifts', () => {
    const actions = playSteps([
      ...BOTH_DOWN,
      ['up', SECOND_FINGER],
      ['move', FINGER, { x: 400 }],
    ]);

    expect(actions).toMatchObject([{ type: 'moveView', scaleRatio: 1 }]);
  });

  test('rules out a swipe', () => {
    const actions = playSteps([
      ...BOTH_DOWN,
      ['up', SECOND_FINGER],
      ['move', FINGER, { x: 100 }],
      ['up', FINGER],
    ]);

    expect(actions).toMatchObject([{ swipeDirection: 0 }]);
  });
});

describe('with the read tool', () => {
  test.each([
    [{ x: 200 }, 1],
    [{ x: 400 }, -1],
    [{ x: 270 }, 0],
    [{ x: 200, y: 500 }, 0],
  ])(
    'a drag from 300,600 to %j has swipeDirection %i',
    (end, swipeDirection) => {
      const actions = playSteps(
        [
          ['down', FINGER],
          ['move', FINGER, end],
          ['up', FINGER, end],
        ],
        READ_TOOL,
      );

      expect(actions).toMatchObject([{ type: 'releaseView', swipeDirection }]);
    },
  );

  test.each([
    [50, -1000],
    [500, 0],
  ])('a 40 ms drag that is released at %i ms has velocity %i', (time, y) => {
    const actions = playSteps(
      [
        ['down', FINGER],
        ['move', FINGER, { y: 560 }],
        ['up', FINGER, { time }],
      ],
      READ_TOOL,
    );

    expect(actions).toMatchObject([{ velocity: { x: 0, y } }]);
  });

  test.each([
    ['soon and near', {}, ['doubleTap']],
    ['too late', { time: 900 }, []],
    ['too far away', { x: 100 }, []],
  ])('a second tap that is %s', (_, changes, expectedTypes) => {
    const actions = playSteps(
      [
        ['down', FINGER],
        ['up', FINGER],
        ['down', FINGER, changes],
        ['up', FINGER, changes],
      ],
      READ_TOOL,
    );

    expect(getTypes(actions)).toEqual(expectedTypes);
  });
});
