import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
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

function getStatusBarStyle({ isDark }) {
  return isDark ? 'light-content' : 'dark-content';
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
      onToolChange={setTool}
      onDictate={dictation.startListening}
    />
  );

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle={getStatusBarStyle(pageColors)} />}
      <TabletPage
        notebookRef={HOME_NOTEBOOK_REF}
        mode={pageMode}
        tool={tool}
        insets={pageInsets}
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
            <TabletControls notebookRef={HOME_NOTEBOOK_REF}>
              {isWide && toolbar}
            </TabletControls>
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
