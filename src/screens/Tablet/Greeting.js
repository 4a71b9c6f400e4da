import Calendar from 'lucide-react-native/icons/calendar';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';
import { StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { Chip } from '../../components/common/Chip';
import { HandwrittenText } from '../../components/ink/HandwrittenText';
import { useAppearance } from '../../context/AppearanceContext';
import {
  useNotebooksStore,
  useQuestionsStore,
  useSettingsStore,
} from '../../context/StoresContext';
import { clamp } from '../../ink/geometry';
import { layoutText, LINE_HEIGHT } from '../../ink/handwriting';
import { HOME_NOTEBOOK_REF } from '../../services/storage/pageRefs';
import { selectNotebook } from '../../stores/notebooksStore';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';

const TITLE = 'Hello.';
const MESSAGE =
  'Write a question\nanywhere on this page,\nand I will write back.';

const SUGGESTIONS = [
  { icon: Globe, questionText: 'capital of France' },
  { icon: CloudSun, questionText: 'weather today?' },
  { icon: Calendar, questionText: 'my schedule today' },
];

const TEXT_WIDTH = 280;
const TEXT_HEIGHT = 6.5 * LINE_HEIGHT;

/** Flourishes reach this far to the left of a line. */
const TEXT_INDENT = 4;

const TITLE_DELAY_MS = 300;
const TITLE_CHARS_PER_SECOND = 8;
const MESSAGE_DELAY_MS = 1300;

/** Height of the text with the suggestions below it. */
const GREETING_HEIGHT = 368;

/** Returns the rule at which the greeting starts: a little above the middle of the free area. */
function getGreetingTop(windowHeight, insets) {
  const spareHeight =
    windowHeight - insets.top - insets.bottom - GREETING_HEIGHT;
  const top =
    insets.top + clamp(spareHeight * 0.42, -LINE_HEIGHT / 2, Infinity);
  return Math.floor(top / LINE_HEIGHT) * LINE_HEIGHT;
}

function GreetingText() {
  const { lookId, pageColors } = useAppearance();
  const charsPerSecond = useSettingsStore(state => state.charsPerSecond);
  const [mountTime] = useState(Date.now);
  const { titleLayout, messageLayout } = useMemo(() => {
    const options = {
      lookId,
      x: TEXT_INDENT,
      width: TEXT_WIDTH - 2 * TEXT_INDENT,
    };
    const title = layoutText(TITLE, {
      ...options,
      y: 0,
      lineHeight: 2 * LINE_HEIGHT,
    });
    const message = layoutText(MESSAGE, {
      ...options,
      y: 3 * LINE_HEIGHT,
      maxLineCount: 3,
    });
    // The same pen writes both.
    return {
      titleLayout: { ...title, strokeWidth: 1.3 * message.strokeWidth },
      messageLayout: message,
    };
  }, [lookId]);

  return (
    <View
      accessible
      role="heading"
      aria-label={`${TITLE} ${MESSAGE}`}
      style={styles.text}
    >
      <Svg width={TEXT_WIDTH} height={TEXT_HEIGHT}>
        <HandwrittenText
          layout={titleLayout}
          color={pageColors.answerInk}
          reveal={{
            characterCount: 0,
            timestamp: mountTime + TITLE_DELAY_MS,
            charsPerSecond: TITLE_CHARS_PER_SECOND,
          }}
        />
        <HandwrittenText
          layout={messageLayout}
          color={pageColors.answerInk}
          reveal={{
            characterCount: 0,
            timestamp: mountTime + MESSAGE_DELAY_MS,
            charsPerSecond,
          }}
        />
      </Svg>
    </View>
  );
}

/** Welcomes the user, until something is written on the Tablet. */
export function Greeting({ insets }) {
  const color = useAppearance().pageColors.caption;
  const top = getGreetingTop(useWindowDimensions().height, insets);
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
    <View style={[styles.greeting, { top }]}>
      <View style={styles.column}>
        <GreetingText />
      </View>
      <View style={[styles.column, styles.suggestions]}>
        <View style={styles.chips}>
          {SUGGESTIONS.map(({ icon, questionText }) => (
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
          ))}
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
  column: { width: '100%', maxWidth: 324, pointerEvents: 'box-none' },
  text: { pointerEvents: 'none' },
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
