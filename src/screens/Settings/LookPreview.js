import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { HandwrittenText } from '../../components/ink/HandwrittenText';
import { PageTexture } from '../../components/tablet/PageTexture';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { layoutText } from '../../ink/handwriting';
import { RADII } from '../../theme/metrics';

const SAMPLE_TEXT = 'This is how I will write back to you.';
const PREVIEW_HEIGHT = 96;
const TEXT_ORIGIN = { x: 28, y: 13 };

/** A strip of the page, on which the sample is rewritten when the look or speed changes. */
export function LookPreview({ charsPerSecond }) {
  const { lookId } = useAppearance();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${SAMPLE_TEXT}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.preview}
    >
      {width > 0 && (
        <>
          <PageTexture
            lookId={lookId}
            width={width}
            height={PREVIEW_HEIGHT}
            scale={1}
            offsetY={TEXT_ORIGIN.y}
          />
          <SampleText
            key={`${lookId}:${charsPerSecond}`}
            width={width}
            charsPerSecond={charsPerSecond}
          />
        </>
      )}
    </View>
  );
}

/** Starts writing when it mounts. */
function SampleText({ width, charsPerSecond }) {
  const { lookId, pageColors } = useAppearance();
  const [reveal] = useState(() => ({
    characterCount: 0,
    timestamp: Date.now(),
    charsPerSecond,
  }));
  const layout = useMemo(
    () =>
      layoutText(SAMPLE_TEXT, {
        ...TEXT_ORIGIN,
        lookId,
        width: width - 2 * TEXT_ORIGIN.x,
        maxLineCount: 2,
      }),
    [lookId, width],
  );

  return (
    <Svg width={width} height={PREVIEW_HEIGHT} style={StyleSheet.absoluteFill}>
      <HandwrittenText
        layout={layout}
        color={pageColors.answerInk}
        reveal={reveal}
      />
    </Svg>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    preview: {
      height: PREVIEW_HEIGHT,
      overflow: 'hidden',
      marginTop: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.tile,
    },
  });
}
