import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuestionsStore, useStores } from '../../context/StoresContext';
import { getBottom } from '../../ink/geometry';
import { getQuestionBox } from '../../stores/questions/questionInk';
import { selectFailure } from '../../stores/questions/questionsStore';
import { GUTTER } from '../../theme/metrics';
import { FailureCard } from './FailureCard';
import { QuestionSheet } from './QuestionSheet';
import { useCursorY } from './useCursorY';

/** With less room than this below the question, the card goes where there is more. */
const TYPICAL_CARD_HEIGHT = 200;

/**
 * Returns how a column between the toolbars puts the card beside `box`: it follows
 * a spacer of `spacerHeight`, which shrinks when the card would not fit.
 */
function getCardLayout(box, { settledTransform, layout }, insets) {
  const { scale, y } = settledTransform;
  const heightAbove = box.y * scale + y - insets.top;
  const heightBelow =
    layout.paneSize.height - insets.bottom - (getBottom(box) * scale + y);
  const isBelow = heightBelow >= Math.min(TYPICAL_CARD_HEIGHT, heightAbove);
  const skippedHeight =
    (isBelow ? heightAbove : heightBelow) + box.height * scale;
  return {
    flexDirection: isBelow ? 'column' : 'column-reverse',
    spacerHeight: Math.max(0, skippedHeight),
  };
}

function PositionedFailure({ failure, pageRef, size, viewport, insets }) {
  const { question } = failure;
  const { askQuestion, dismissFailure } = useStores().questions.getState();
  const [editedText, setEditedText] = useState(null);
  const cursorY = useCursorY(pageRef, size);
  const box = getQuestionBox(question) ?? { y: cursorY, height: 0 };
  const { flexDirection, spacerHeight } = getCardLayout(box, viewport, insets);

  function askWithText(questionText) {
    askQuestion({ ...question, questionText });
  }

  return (
    <View style={[styles.column, insets, { flexDirection }]}>
      <View style={[styles.spacer, { height: spacerHeight }]} />
      <FailureCard
        failure={failure}
        onAsk={askWithText}
        onEdit={() => setEditedText(question.questionText)}
        onDismiss={dismissFailure}
      />
      {editedText !== null && (
        <QuestionSheet
          title="Edit question"
          text={editedText}
          candidates={question.candidates}
          onChangeText={setEditedText}
          onSubmit={askWithText}
          onClose={() => setEditedText(null)}
        />
      )}
    </View>
  );
}

/** The card of the page's unanswered question, if there is one. */
export function QuestionFailure(props) {
  const failure = useQuestionsStore(state =>
    selectFailure(state, props.pageRef),
  );
  return failure && <PositionedFailure failure={failure} {...props} />;
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    alignItems: 'center',
    paddingVertical: GUTTER,
    paddingHorizontal: 24,
    pointerEvents: 'box-none',
  },
  spacer: { flexShrink: 1 },
});
