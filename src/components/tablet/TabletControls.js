import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuestionsStore } from '../../context/StoresContext';
import { selectActiveQuestion } from '../../stores/questions/questionsStore';
import { IconButton } from '../common/IconButton';
import { Toolbar } from '../common/Toolbar';
import { QuestionSheet } from './QuestionSheet';
import { TabletPager } from './TabletPager';
import { WritingControls } from './WritingControls';

/**
 * The row with the keyboard button and the pager, which give way to Finish and Stop
 * during an answer. On a wide screen, `children` stand in the middle of the row.
 * `extraButton` stands beside the keyboard button.
 */
export function TabletControls({
  notebookRef,
  getPageText,
  extraButton,
  children,
}) {
  const askQuestion = useQuestionsStore(state => state.askQuestion);
  const isAnswering = useQuestionsStore(
    state => selectActiveQuestion(state, notebookRef)?.surface === 'tablet',
  );
  const [isTyping, setIsTyping] = useState(false);
  const [typedText, setTypedText] = useState('');

  function askTypedQuestion(questionText) {
    setIsTyping(false);
    setTypedText('');
    askQuestion({ notebookRef, kind: 'question', questionText, getPageText });
  }

  return (
    <View style={styles.row}>
      {isAnswering && !children ? (
        <WritingControls />
      ) : (
        <>
          <View style={styles.start}>
            <Toolbar aria-label="Input">
              <IconButton
                icon={Keyboard}
                label="Type a question"
                onPress={() => setIsTyping(true)}
              />
              {extraButton}
            </Toolbar>
          </View>
          {children}
          <View style={styles.end}>
            {isAnswering ? (
              <WritingControls />
            ) : (
              <TabletPager notebookRef={notebookRef} />
            )}
          </View>
        </>
      )}
      {isTyping && (
        <QuestionSheet
          title="Type a question"
          text={typedText}
          onChangeText={setTypedText}
          onSubmit={askTypedQuestion}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  start: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  end: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
});
