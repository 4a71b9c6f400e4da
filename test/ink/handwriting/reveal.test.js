import {
  getRevealedCount,
  layoutText,
  traceLine,
} from '../../../src/ink/handwriting';

const REVEAL = { characterCount: 5, timestamp: 10000, charsPerSecond: 25 };

function layoutLine(text) {
  return layoutText(text, { lookId: 'paper', x: 0, y: 0, width: 334 }).lines[0];
}

describe('getRevealedCount', () => {
  test('advances at charsPerSecond', () => {
    expect(getRevealedCount(REVEAL, 100, 12000)).toBe(55);
  });

  test('waits for a timestamp that lies ahead', () => {
    expect(getRevealedCount(REVEAL, 100, 9000)).toBe(5);
  });

  test('stops at the end of the text', () => {
    expect(getRevealedCount(REVEAL, 100, 99000)).toBe(100);
  });

  test('is the whole text without a reveal', () => {
    expect(getRevealedCount(undefined, 100, 0)).toBe(100);
  });
});

describe('traceLine', () => {
  test('draws nothing before the first character', () => {
    expect(traceLine(layoutLine('Hello'), 0)).toEqual({
      pathData: '',
      tip: null,
    });
  });

  test('draws exactly the finished glyphs while the pen crosses a space', () => {
    expect(traceLine(layoutLine('Hi there'), 2.5).pathData).toBe(
      layoutLine('Hi').pathData,
    );
  });

  test('moves the tip down the stem of an l', () => {
    const [early, late] = [0.25, 0.75].map(
      revealedCount => traceLine(layoutLine('l'), revealedCount).tip,
    );

    expect(late.y).toBeGreaterThan(early.y);
  });

  test('lifts the pen at the end of the line', () => {
    const line = layoutLine('Hello');

    expect(traceLine(line, 5)).toEqual({ pathData: line.pathData, tip: null });
  });
});
