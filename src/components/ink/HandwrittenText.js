import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { G, Polyline } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { getRevealedCount } from '../../ink/handwriting';
import { AnimatedLine, StaticLine } from './HandwrittenLine';

/** The line after the pen's is mounted early, so a busy JavaScript thread causes no pause. */
const ANIMATED_LINE_COUNT = 2;

/** Returns a shared value that counts the written characters in real time. */
function useRevealedCount(reveal, textLength) {
  const { characterCount, timestamp, charsPerSecond } = reveal;
  const revealedCount = useSharedValue(
    getRevealedCount(reveal, textLength, Date.now()),
  );

  useEffect(() => {
    const now = Date.now();
    const startCount = getRevealedCount(
      { characterCount, timestamp, charsPerSecond },
      textLength,
      now,
    );
    revealedCount.value = startCount;
    revealedCount.value = withDelay(
      Math.max(0, timestamp - now),
      withTiming(textLength, {
        duration: (1000 * (textLength - startCount)) / charsPerSecond,
        easing: Easing.linear,
      }),
    );
  }, [characterCount, charsPerSecond, revealedCount, textLength, timestamp]);

  return revealedCount;
}

function countFinishedLines(lineEndIndexes, revealedCount) {
  'worklet';
  return lineEndIndexes.filter(endIndex => endIndex <= revealedCount).length;
}

/** Renders once per finished line; only the lines at the pen do work per frame. */
function RevealingLines({ layout, color, reveal }) {
  const { lines, text } = layout;
  const revealedCount = useRevealedCount(reveal, text.length);
  const lineEndIndexes = lines.map(line => line.endIndex);
  const [finishedLineCount, setFinishedLineCount] = useState(() =>
    countFinishedLines(
      lineEndIndexes,
      getRevealedCount(reveal, text.length, Date.now()),
    ),
  );

  useAnimatedReaction(
    () => countFinishedLines(lineEndIndexes, revealedCount.value),
    (lineCount, previousLineCount) => {
      if (lineCount !== previousLineCount) {
        scheduleOnRN(setFinishedLineCount, lineCount);
      }
    },
  );

  // The last line stays animated, because streamed text may extend it.
  const staticLineCount = Math.min(finishedLineCount, lines.length - 1);
  return lines
    .slice(0, staticLineCount + ANIMATED_LINE_COUNT)
    .map((line, lineIndex) =>
      lineIndex < staticLineCount ? (
        <StaticLine key={lineIndex} layout={layout} line={line} color={color} />
      ) : (
        <AnimatedLine
          key={lineIndex}
          layout={layout}
          line={line}
          color={color}
          revealedCount={revealedCount}
        />
      ),
    );
}

/** SVG content that draws `layout`, stroke by stroke while it has a `reveal`. */
export function HandwrittenText({ layout, color, reveal }) {
  const isMotionReduced = useReducedMotion();
  const { lines, ornament } = layout;
  return (
    <G
      testID="handwritten-text"
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {ornament && (
        <Polyline
          points={ornament.points.map(({ x, y }) => `${x},${y}`).join(' ')}
          strokeWidth={layout.strokeWidth}
          strokeOpacity={ornament.opacity}
        />
      )}
      {reveal && !isMotionReduced ? (
        <RevealingLines layout={layout} color={color} reveal={reveal} />
      ) : (
        lines.map((line, lineIndex) => (
          <StaticLine
            key={lineIndex}
            layout={layout}
            line={line}
            color={color}
          />
        ))
      )}
    </G>
  );
}
