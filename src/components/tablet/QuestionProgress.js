import { useQuestionsStore } from '../../context/StoresContext';
import { getBottom, getRight } from '../../ink/geometry';
import { selectActiveQuestion } from '../../stores/questions/questionsStore';
import { GAP } from '../../theme/metrics';
import { CountdownRing, RING_SIZE } from './CountdownRing';
import { useCursorY } from './useCursorY';

function CursorRing({ pageRef, size }) {
  const top = Math.min(
    useCursorY(pageRef, size) + GAP,
    getBottom(size.answerArea),
  );
  return <CountdownRing durationMs={0} left={size.answerArea.x} top={top} />;
}

/** The ring that shows that an answer is coming: after handwriting, or else at the cursor. */
export function QuestionProgress({ pageRef, size, countdown }) {
  const isThinking = useQuestionsStore(state => {
    const question = selectActiveQuestion(state, pageRef);
    return question?.phase === 'thinking' && question.surface === 'tablet';
  });

  if (countdown) {
    const { box, startTime, durationMs } = countdown;
    return (
      <CountdownRing
        key={startTime}
        durationMs={durationMs}
        left={Math.min(getRight(box) + GAP, size.width - RING_SIZE - GAP)}
        top={getBottom(box)}
      />
    );
  }
  return isThinking ? <CursorRing pageRef={pageRef} size={size} /> : null;
}
