import { StyleSheet, View } from 'react-native';

import { getAnswerBox } from '../../ink/handwriting';

/** The text of `answer` for screen readers, over its ink. */
export function AnswerLabel({ answer }) {
  const { x: left, y: top, width, height } = getAnswerBox(answer);
  return (
    <View
      accessible
      role="note"
      aria-label={
        answer.role === 'marker' ? `See answer ${answer.text}` : answer.text
      }
      testID="answer-ink"
      style={[styles.label, { left, top, width, height }]}
    />
  );
}

const styles = StyleSheet.create({
  // Touches pass through, but with 'none' TalkBack could not find it by touch.
  label: { position: 'absolute', pointerEvents: 'box-none' },
});
