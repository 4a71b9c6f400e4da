import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TabletControls } from '../../../components/tablet/TabletControls';
import { TabletPage } from '../../../components/tablet/TabletPage';
import { useDictation } from '../../../components/voice/useDictation';
import { VoiceOverlay } from '../../../components/voice/VoiceOverlay';
import { useAppearance } from '../../../context/AppearanceContext';
import { useQuestionsStore } from '../../../context/StoresContext';
import { useStyles } from '../../../hooks/useStyles';
import { selectActiveQuestion } from '../../../stores/questions/questionsStore';
import { GUTTER, RADII } from '../../../theme/metrics';
import { TabletHeader } from './TabletHeader';

/** The tablet pages of the current PDF page: a sheet over the PDF, or a column beside it. */
export function TabletPane({
  questionContext,
  layout,
  sheet,
  tool,
  focusedNote,
  onDictationStart,
}) {
  const { notebookRef } = questionContext;
  const { isWide, isTabletVisible, sheetHeights, tabletInsets } = layout;
  const { pageColors } = useAppearance();
  const styles = useStyles(createStyles);
  const askQuestion = useQuestionsStore(state => state.askQuestion);
  const isSummarizing = useQuestionsStore(
    state => selectActiveQuestion(state, notebookRef)?.kind === 'summary',
  );
  const dictation = useDictation({
    onText: questionText =>
      askQuestion({ ...questionContext, kind: 'voice', questionText }),
  });
  const { rise } = sheet;
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -rise.get() }],
  }));

  function summarizePage() {
    const questionText = `Summary of page ${notebookRef.page}`;
    askQuestion({ ...questionContext, kind: 'summary', questionText });
  }

  function startDictation() {
    onDictationStart();
    dictation.startListening();
  }

  return (
    <View style={[styles.column, { width: layout.tabletWidth }]}>
      <Animated.View
        style={[
          isWide ? styles.sidePane : styles.sheet,
          {
            height: sheetHeights.full,
            bottom: sheetHeights.collapsed - sheetHeights.full,
            backgroundColor: pageColors.page,
          },
          riseStyle,
        ]}
      >
        <View
          aria-hidden={!isTabletVisible}
          style={[
            styles.page,
            !isWide && styles.sheetPage,
            !isTabletVisible && styles.hidden,
          ]}
        >
          <TabletPage
            {...questionContext}
            mode="ask"
            tool={tool === 'eraser' ? 'eraser' : 'pen'}
            insets={tabletInsets}
            hiddenHeight={layout.hiddenTabletHeight}
            dictationText={dictation.partialText}
            focusedNoteId={focusedNote?.id}
          />
        </View>
        <TabletHeader
          layout={layout}
          sheet={sheet}
          isSummarizing={isSummarizing}
          onSummarize={summarizePage}
          onDictate={startDictation}
        />
      </Animated.View>
      {isTabletVisible && !dictation.isActive && (
        <View
          style={[
            styles.controls,
            {
              bottom: layout.bottomMargin,
              left: tabletInsets.left,
              right: tabletInsets.right,
            },
          ]}
        >
          <TabletControls {...questionContext} />
        </View>
      )}
      <VoiceOverlay dictation={dictation} confirmLabel="Ask" />
    </View>
  );
}

function createStyles(colors) {
  const topCorners = {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  };
  return StyleSheet.create({
    column: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      pointerEvents: 'box-none',
    },
    sheet: {
      ...topCorners,
      position: 'absolute',
      width: '100%',
      boxShadow: colors.sheetShadow,
    },
    sidePane: {
      position: 'absolute',
      width: '100%',
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
    page: { flex: 1, overflow: 'hidden' },
    sheetPage: topCorners,
    hidden: { opacity: 0, pointerEvents: 'none' },
    controls: {
      position: 'absolute',
      paddingHorizontal: GUTTER,
      pointerEvents: 'box-none',
    },
  });
}
