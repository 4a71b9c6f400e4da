import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { PlacementControls } from '../../components/table/PlacementControls';
import { useTableMode } from '../../components/table/useTableMode';
import { TabletControls } from '../../components/tablet/TabletControls';
import { TabletPage } from '../../components/tablet/TabletPage';
import { useDictation } from '../../components/voice/useDictation';
import { VoiceOverlay } from '../../components/voice/VoiceOverlay';
import { useAppearance } from '../../context/AppearanceContext';
import { useStores } from '../../context/StoresContext';
import { HOME_NOTEBOOK_REF } from '../../services/storage/pageRefs';
import { Greeting } from './Greeting';
import { TabletToolbar } from './TabletToolbar';
import { TabletTopBar } from './TabletTopBar';
import { TranscribeBanner } from './TranscribeBanner';
import { useDiscardedAnswerToast } from './useDiscardedAnswerToast';
import { CONTROL_ROW_GAP, useTabletLayout } from './useTabletLayout';
import { useTranscription } from './useTranscription';

function getStatusBarStyle({ isDark }, table) {
  return isDark || table.isActive ? 'light-content' : 'dark-content';
}

export function TabletScreen({ route }) {
  const { askQuestion, writeDictation } = useStores().questions.getState();
  const { pageColors } = useAppearance();
  const isFocused = useIsFocused();
  const { isWide, pageInsets, topBarStyle, bottomBarStyle } = useTabletLayout();
  const [mode, setMode] = useState('ask');
  const [tool, setTool] = useState('pen');
  const [hasStartedWriting, setHasStartedWriting] = useState(false);
  const transcription = useTranscription();
  const dictation = useDictation({ onText: submitSpeech });
  const table = useTableMode();
  const PageControls = table.isActive ? PlacementControls : TabletControls;
  const pageMode = transcription.isActive ? 'transcribe' : mode;
  useDiscardedAnswerToast();

  function submitSpeech(text) {
    if (mode === 'ask') {
      askQuestion({
        notebookRef: HOME_NOTEBOOK_REF,
        kind: 'voice',
        questionText: text,
      });
    } else {
      writeDictation(HOME_NOTEBOOK_REF, text);
    }
  }

  const toolbar = (
    <TabletToolbar
      tool={tool}
      transcription={transcription}
      table={table}
      onToolChange={setTool}
      onDictate={dictation.startListening}
    />
  );

  return (
    <View style={styles.screen}>
      {isFocused && (
        <StatusBar barStyle={getStatusBarStyle(pageColors, table)} />
      )}
      <TabletPage
        notebookRef={HOME_NOTEBOOK_REF}
        mode={pageMode}
        tool={tool}
        insets={pageInsets}
        table={table}
        dictationText={dictation.partialText}
        focusedNoteId={route.params?.focusedNote?.id}
        onPenDown={() => setHasStartedWriting(true)}
        onStrokeAdded={transcription.addStroke}
      >
        {pageMode === 'ask' && !hasStartedWriting && !dictation.isActive && (
          <Greeting insets={pageInsets} />
        )}
      </TabletPage>
      <View style={[styles.bar, topBarStyle]}>
        {transcription.isActive ? (
          <TranscribeBanner transcription={transcription} />
        ) : (
          <TabletTopBar mode={mode} onModeChange={setMode} />
        )}
      </View>
      {!dictation.isActive && (
        <View style={[styles.bar, bottomBarStyle]}>
          {!transcription.isActive && (
            <PageControls table={table} notebookRef={HOME_NOTEBOOK_REF}>
              {isWide && toolbar}
            </PageControls>
          )}
          {(!isWide || transcription.isActive) && toolbar}
        </View>
      )}
      <VoiceOverlay
        dictation={dictation}
        confirmLabel={mode === 'ask' ? 'Ask' : 'Done'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    position: 'absolute',
    gap: CONTROL_ROW_GAP,
    pointerEvents: 'box-none',
  },
});
