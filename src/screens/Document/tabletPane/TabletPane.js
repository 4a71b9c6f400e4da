import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { TabletControls } from '../../../components/tablet/TabletControls';
import { TabletPage } from '../../../components/tablet/TabletPage';
import { useDictation } from '../../../components/voice/useDictation';
import { VoiceOverlay } from '../../../components/voice/VoiceOverlay';
import {
  useQuestionsStore,
  useSettingsStore,
} from '../../../context/StoresContext';
import { selectActiveQuestion } from '../../../stores/questions/questionsStore';
import { GUTTER } from '../../../theme/metrics';
import { TabletFrame } from './TabletFrame';
import { TabletHeader } from './TabletHeader';

/** How far the voice card reaches above the controls that it replaces. */
const VOICE_CARD_OVERHANG = 155;

/** With the read tool a finger scrolls, but a stylus can still write. */
function getTabletTool(tool, inputMode) {
  return tool === 'eraser' || (tool === 'read' && inputMode === 'finger')
    ? tool
    : 'pen';
}

/** The tablet pages of the current PDF page: a sheet over the PDF, or a column beside it. */
export function TabletPane({
  documentSession,
  layout,
  sheet,
  tool,
  focusedNote,
}) {
  const { questionContext, askAboutPage } = documentSession;
  const { notebookRef } = questionContext;
  const { isTabletVisible, tabletInsets } = layout;
  const { setPosition } = sheet;
  const isSummarizing = useQuestionsStore(
    state => selectActiveQuestion(state, notebookRef)?.kind === 'summary',
  );
  const writeDictation = useQuestionsStore(state => state.writeDictation);
  const inputMode = useSettingsStore(settings => settings.inputMode);
  const [isWriteMode, setIsWriteMode] = useState(false);
  const dictation = useDictation({
    onText: text =>
      isWriteMode
        ? writeDictation(notebookRef, text)
        : askAboutPage({ kind: 'voice', questionText: text }),
  });

  function summarizePage() {
    const questionText = `Summary of page ${notebookRef.page}`;
    askAboutPage({ kind: 'summary', questionText });
  }

  // The voice card would cover the spoken words on a half-open sheet.
  useEffect(() => {
    if (!dictation.isActive) {
      return undefined;
    }
    setPosition('full');
    return () => setPosition('half');
  }, [dictation.isActive, setPosition]);

  return (
    <View style={[styles.column, { width: layout.tabletWidth }]}>
      <TabletFrame
        layout={layout}
        rise={sheet.rise}
        header={
          <TabletHeader
            title={isWriteMode ? 'Write your notes' : 'Ask about this page'}
            layout={layout}
            sheet={sheet}
            isSummarizing={isSummarizing}
            onSummarize={summarizePage}
            onDictate={dictation.startListening}
          />
        }
      >
        <TabletPage
          {...questionContext}
          mode={isWriteMode ? 'write' : 'ask'}
          tool={getTabletTool(tool, inputMode)}
          insets={tabletInsets}
          hiddenHeight={
            layout.hiddenTabletHeight +
            (dictation.isActive ? VOICE_CARD_OVERHANG : 0)
          }
          dictationText={dictation.partialText}
          focusedNoteId={focusedNote?.id}
        />
      </TabletFrame>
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
          <TabletControls
            {...questionContext}
            extraButton={
              <IconButton
                icon={PenLine}
                label="Write without asking"
                isActive={isWriteMode}
                onPress={() => setIsWriteMode(!isWriteMode)}
              />
            }
          />
        </View>
      )}
      <VoiceOverlay
        dictation={dictation}
        confirmLabel={isWriteMode ? 'Done' : 'Ask'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  controls: {
    position: 'absolute',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
