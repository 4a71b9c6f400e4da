import { memo, useMemo } from 'react';

import { expandBox } from '../../ink/geometry';
import { getAnswerBox, layoutAnswerInk } from '../../ink/handwriting';
import { cropRegion } from '../../ink/inkRegion';
import { HandwrittenText } from './HandwrittenText';
import { InkSvg } from './InkSvg';

/** Descenders, the margin rule and the pen's glow reach this many line heights past the box. */
const OVERHANG_RATIO = 0.6;

/** One answer. It has its own small Svg, so that writing it redraws nothing else. */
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
  const inkBox = expandBox(
    getAnswerBox(answer),
    OVERHANG_RATIO * answer.lineHeight,
  );
  return (
    <InkSvg region={cropRegion(region, inkBox)}>
      <HandwrittenText layout={layout} color={color} reveal={reveal} />
    </InkSvg>
  );
});
