import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { getColumn } from '../../ink/answerPlacement';
import { getBottom } from '../../ink/geometry';
import { layoutText, LINE_HEIGHT } from '../../ink/handwriting';
import { HandwrittenText } from '../ink/HandwrittenText';
import { useCursorY } from './useCursorY';

/** The last word is paler, because the recognizer may still revise it. */
const LAST_WORD_OPACITY = 0.45;

/** Lines at the bottom of the answer area that the voice overlay covers. */
const COVERED_LINE_COUNT = 2;

/** Speech as it is heard, in handwriting at the cursor. On a full page it covers the last lines. */
export function DictationPreview({ pageRef, size, text, onLineChange }) {
  const { lookId, pageColors } = useAppearance();
  const cursorY = useCursorY(pageRef, size);
  const column = getColumn(size.answerArea);
  const options = { lookId, x: column.x, y: 0, width: column.width };
  const layout = layoutText(text, options);
  const textHeight = layout.lines.length * LINE_HEIGHT;
  const top = Math.min(
    cursorY,
    getBottom(column) - COVERED_LINE_COUNT * LINE_HEIGHT - textHeight,
  );
  const lastLineY = top + textHeight;

  useEffect(() => onLineChange(lastLineY), [onLineChange, lastLineY]);

  return (
    <View
      testID="dictation-preview"
      aria-label={text}
      style={[
        styles.preview,
        { top },
        top < cursorY && { backgroundColor: pageColors.page },
      ]}
    >
      <Svg width={size.width} height={textHeight + LINE_HEIGHT / 2}>
        <G opacity={LAST_WORD_OPACITY}>
          <HandwrittenText layout={layout} color={pageColors.userInk} />
        </G>
        <HandwrittenText
          layout={layoutText(text.replace(/\S+$/, ''), options)}
          color={pageColors.userInk}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
