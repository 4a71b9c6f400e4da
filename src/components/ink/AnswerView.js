import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { expandBox } from '../../ink/geometry';
import { getAnswerBox, layoutAnswerInk } from '../../ink/handwriting';
import { cropRegion } from '../../ink/inkRegion';
import { HandwrittenText } from './HandwrittenText';
import { InkSvg } from './InkSvg';

/** Descenders, the margin rule and the pen's glow reach this many line heights past the box. */
const OVERHANG_RATIO = 0.6;

/**
 * One answer, with its text for screen readers. It has its own small Svg, so that
 * writing it redraws nothing else.
 */
export const AnswerView = memo(function AnswerView({
  answer,
  reveal,
  region,
  lookId,
  color,
}) {
  const layout = useMemo(
    () => layoutAnswerInk(answer, lookId),
    [answer, lookId],
  );
  const box = getAnswerBox(answer);
  const inkBox = expandBox(box, OVERHANG_RATIO * answer.lineHeight);
  const { x: left, y: top, width, height } = box;
  return (
    <>
      <InkSvg region={cropRegion(region, inkBox)}>
        <HandwrittenText layout={layout} color={color} reveal={reveal} />
      </InkSvg>
      <View
        accessible
        role="note"
        aria-label={
          answer.role === 'marker' ? `See answer ${answer.text}` : answer.text
        }
        testID="answer-ink"
        style={[styles.label, { left, top, width, height }]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
