import Copy from 'lucide-react-native/icons/copy';
import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ANSWER_SOURCE_LABELS } from '../../constants/answerSources';
import { useStores } from '../../context/StoresContext';
import { useAnswerCopy } from '../../hooks/useAnswerCopy';
import { useStyles } from '../../hooks/useStyles';
import {
  createRepeatedQuestion,
  eraseInk,
  readAnswerText,
} from '../../stores/questions/savedAnswers';
import { TYPOGRAPHY } from '../../theme/typography';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { QuestionSheet } from './QuestionSheet';
import { isQuestionEditable } from './questionFailures';

export function AnswerMenu({ answerInk, getPageText, onClose }) {
  const { text, source, question } = answerInk.caption;
  const styles = useStyles(createStyles);
  const stores = useStores();
  const copyAnswer = useAnswerCopy();
  const [editedText, setEditedText] = useState(null);

  function askAgain(questionText) {
    const { askQuestion, finishAnswer } = stores.questions.getState();
    onClose();
    finishAnswer();
    askQuestion({
      ...createRepeatedQuestion(answerInk),
      questionText,
      getPageText,
    });
  }

  async function closeAndCopy() {
    onClose();
    copyAnswer(await readAnswerText(stores, answerInk));
  }

  function deleteAnswer() {
    onClose();
    eraseInk(stores, answerInk, { answers: [answerInk] });
  }

  if (editedText !== null) {
    return (
      <QuestionSheet
        title="Edit question"
        text={editedText}
        candidates={question.candidates}
        onChangeText={setEditedText}
        onSubmit={askAgain}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={text} onClose={onClose}>
      <View>
        <Text style={styles.source}>
          Answered by {ANSWER_SOURCE_LABELS[source]}
        </Text>
        {isQuestionEditable(question) && (
          <ListRow
            icon={PenLine}
            title="Edit question"
            hasDivider
            onPress={() => setEditedText(question.questionText)}
          />
        )}
        <ListRow
          icon={RefreshCw}
          title="Ask again"
          hasDivider
          onPress={() => askAgain(question.questionText)}
        />
        <ListRow icon={Copy} title="Copy" hasDivider onPress={closeAndCopy} />
        <ListRow
          icon={Trash2}
          tone="danger"
          title="Delete"
          subtitle="It stays in your notes"
          hasDivider
          onPress={deleteAnswer}
        />
      </View>
    </Sheet>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    source: {
      ...TYPOGRAPHY.bodySmall,
      marginBottom: 14,
      color: colors.textMuted,
    },
  });
}
