import Calendar from 'lucide-react-native/icons/calendar';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { useAppearance } from '../../context/AppearanceContext';
import {
  useNotebooksStore,
  useQuestionsStore,
} from '../../context/StoresContext';
import { HOME_NOTEBOOK_REF } from '../../services/storage/pageRefs';
import { selectNotebook } from '../../stores/notebooksStore';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { getGreetingLayout, GREETING_COLUMN_WIDTH } from './greetingLayout';
import { GreetingText } from './GreetingText';

const SUGGESTIONS = [
  { icon: Globe, questionText: 'capital of France' },
  { icon: CloudSun, questionText: 'weather today?' },
  { icon: Calendar, questionText: 'my schedule today' },
];

/** Welcomes the user, until something is written on the Tablet. */
export function Greeting({ insets }) {
  const color = useAppearance().pageColors.caption;
  const { top, isSideBySide, suggestionCount } = getGreetingLayout(
    useWindowDimensions(),
    insets,
  );
  const askQuestion = useQuestionsStore(state => state.askQuestion);
  const hasQuestion = useQuestionsStore(
    ({ activeQuestion, failure }) =>
      (activeQuestion ?? failure)?.notebookRef.documentId === null,
  );
  const isNotebookBlank = useNotebooksStore(state => {
    const { pages } = selectNotebook(state, HOME_NOTEBOOK_REF);
    return pages.length === 1 && pages[0].size === null;
  });

  if (!isNotebookBlank || hasQuestion) {
    return null;
  }
  return (
    <View style={[styles.greeting, isSideBySide && styles.row, { top }]}>
      <View style={styles.column}>
        <GreetingText />
      </View>
      <View style={[styles.column, styles.suggestions]}>
        <View style={styles.chips}>
          {SUGGESTIONS.slice(0, suggestionCount).map(
            ({ icon, questionText }) => (
              <Chip
                key={questionText}
                icon={icon}
                label={questionText}
                onPress={() =>
                  askQuestion({
                    notebookRef: HOME_NOTEBOOK_REF,
                    kind: 'question',
                    questionText,
                  })
                }
              />
            ),
          )}
        </View>
        <View style={styles.privacy}>
          <Lock size={14} color={color} />
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.privacyText, { color }]}
          >
            Everything you write stays on this device
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: GREETING_COLUMN_WIDTH,
    flexShrink: 1,
    pointerEvents: 'box-none',
  },
  suggestions: { gap: 20, paddingTop: 12 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    pointerEvents: 'box-none',
  },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  privacyText: { ...TYPOGRAPHY.subtitle, flexShrink: 1, fontWeight: '600' },
});
