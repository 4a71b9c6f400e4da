import FastForward from 'lucide-react-native/icons/fast-forward';
import Square from 'lucide-react-native/icons/square';
import Animated from 'react-native-reanimated';
import { useQuestionsStore, useStores } from '../../context/StoresContext';
import { useEntryStyle } from '../../hooks/useEntryStyle';
import { Toolbar } from '../common/Toolbar';
import { ToolbarButton } from '../common/ToolbarButton';

/** Finish and Stop, for the answer that is being prepared or written. */
export function WritingControls() {
  const { finishAnswer, stopAnswer } = useStores().questions.getState();
  const isWriting = useQuestionsStore(
    state => state.activeQuestion?.phase === 'writing',
  );
  const entryStyle = useEntryStyle();

  return (
    <Animated.View style={entryStyle}>
      <Toolbar aria-label="Answer">
        <ToolbarButton
          icon={FastForward}
          label="Finish"
          disabled={!isWriting}
          onPress={finishAnswer}
        />
        <ToolbarButton icon={Square} label="Stop" onPress={stopAnswer} />
      </Toolbar>
    </Animated.View>
  );
}
