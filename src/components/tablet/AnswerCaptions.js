import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAppearance } from '../../context/AppearanceContext';
import { useInkStore } from '../../context/StoresContext';
import { useEntryStyle } from '../../hooks/useEntryStyle';
import { selectInkPage } from '../../stores/inkStore';
import { TOUCH_BLOCKER_STYLE, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Touchable } from '../common/Touchable';
import { WeatherCredit } from '../notes/WeatherCredit';
import { AnswerMenu } from './AnswerMenu';

/** Height of the middle of the caption above the rule that it stands on. */
const CAPTION_CENTER_HEIGHT = 11;

function getCaptionText({ caption, state, textOffset }) {
  if (state === 'failed') {
    return `Stopped early · ${caption.text}`;
  }
  return textOffset > 0 ? `Continued · ${caption.text}` : caption.text;
}

function getCaptionIcon({ caption, state }) {
  if (state === 'failed') {
    return CircleAlert;
  }
  return caption.question.kind === 'voice' ? Mic : CornerDownRight;
}

function AnswerCaption({ answerInk, onPress }) {
  const { originX, originY, width, height, caption } = answerInk;
  const color = useAppearance().pageColors.caption;
  const entryStyle = useEntryStyle();
  const Icon = getCaptionIcon(answerInk);
  const text = getCaptionText(answerInk);
  const top = originY - CAPTION_CENTER_HEIGHT - TOUCH_TARGET_SIZE / 2;

  return (
    <>
      <Animated.View
        style={[
          styles.line,
          { left: originX, top, maxWidth: width },
          entryStyle,
        ]}
      >
        <Touchable
          aria-label={`${text}, options`}
          onPress={onPress}
          style={styles.caption}
        >
          <Icon size={14} color={color} />
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.text, { color }]}
          >
            {text}
          </Text>
          <Ellipsis size={16} color={color} />
        </Touchable>
      </Animated.View>
      {caption.source === 'weather' && (
        <WeatherCredit
          color={color}
          style={[styles.line, { left: originX, top: originY + height }]}
        />
      )}
    </>
  );
}

/** The captions above the answers of a page, in page units, and their menu. */
export function AnswerCaptions({ pageRef, getPageText }) {
  const answers = useInkStore(state => selectInkPage(state, pageRef).answers);
  const [menuAnswerId, setMenuAnswerId] = useState(null);
  const menuAnswer = answers.find(({ id }) => id === menuAnswerId);

  return (
    <>
      {answers
        .filter(({ caption }) => caption)
        .map(answerInk => (
          <AnswerCaption
            key={answerInk.id}
            answerInk={answerInk}
            onPress={() => setMenuAnswerId(answerInk.id)}
          />
        ))}
      {menuAnswer && (
        <AnswerMenu
          answerInk={menuAnswer}
          getPageText={getPageText}
          onClose={() => setMenuAnswerId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute' },
  caption: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    ...TOUCH_BLOCKER_STYLE,
  },
  text: { ...TYPOGRAPHY.subtitle, flexShrink: 1, fontWeight: '600' },
});
