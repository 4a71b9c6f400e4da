import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { HandwrittenText } from '../../components/ink/HandwrittenText';
import { useAppearance } from '../../context/AppearanceContext';
import { useSettingsStore } from '../../context/StoresContext';
import { layoutText, LINE_HEIGHT } from '../../ink/handwriting';
import { GREETING_TEXT_SIZE } from './greetingLayout';

const TITLE = 'Hello.';
const MESSAGE =
  'Write a question\nanywhere on this page,\nand I will write back.';

/** Flourishes reach this far to the left of a line. */
const TEXT_INDENT = 4;

const TITLE_DELAY_MS = 300;
const TITLE_CHARS_PER_SECOND = 8;
const MESSAGE_DELAY_MS = 1300;

export function GreetingText() {
  const { lookId, pageColors } = useAppearance();
  const charsPerSecond = useSettingsStore(state => state.charsPerSecond);
  const [mountTime] = useState(Date.now);
  const { titleLayout, messageLayout } = useMemo(() => {
    const options = {
      lookId,
      x: TEXT_INDENT,
      width: GREETING_TEXT_SIZE.width - 2 * TEXT_INDENT,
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
      <Svg {...GREETING_TEXT_SIZE}>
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

const styles = StyleSheet.create({
  text: { pointerEvents: 'none' },
});
