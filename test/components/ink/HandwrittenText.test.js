import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  AnimatedLine,
  StaticLine,
} from '../../../src/components/ink/HandwrittenLine';
import { HandwrittenText } from '../../../src/components/ink/HandwrittenText';
import { layoutText } from '../../../src/ink/handwriting';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

installFakeTimers();

/** Returns `lineCount` lines that take one second each, from `timestamp`. */
function buildText(lineCount, timestamp = Date.now()) {
  const layout = layoutText('123456789\n'.repeat(lineCount), {
    lookId: 'paper',
    x: 0,
    y: 0,
    width: 334,
  });
  const reveal = { characterCount: 0, timestamp, charsPerSecond: 10 };
  return <HandwrittenText layout={layout} color="blue" reveal={reveal} />;
}

function countLines(LineComponent) {
  return screen.UNSAFE_queryAllByType(LineComponent).length;
}

test('lines are finished at the speed of the reveal', async () => {
  render(buildText(10));

  await advanceTime(3500);

  expect(countLines(StaticLine)).toBe(3);
});

test('only two lines of a long text are animated', async () => {
  render(buildText(100));

  await advanceTime(3500);

  expect(countLines(AnimatedLine)).toBe(2);
});

test('writing within a line causes no render', async () => {
  const onRender = jest.fn();
  render(
    <Profiler id="text" onRender={onRender}>
      {buildText(10)}
    </Profiler>,
  );
  await advanceTime(100);
  onRender.mockClear();

  await advanceTime(700);

  expect(onRender).not.toHaveBeenCalled();
});

test('writing continues into text that arrives later', async () => {
  const timestamp = Date.now();
  render(buildText(2, timestamp));
  await advanceTime(1500);

  screen.rerender(buildText(10, timestamp));
  await advanceTime(3000);

  expect(countLines(StaticLine)).toBe(4);
});

test('with Reduce Motion the text appears at once', () => {
  useReducedMotion.mockReturnValueOnce(true);

  render(buildText(10));

  expect(countLines(StaticLine)).toBe(10);
});
