import Box from 'lucide-react-native/icons/box';
import Eraser from 'lucide-react-native/icons/eraser';
import Mic from 'lucide-react-native/icons/mic';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Pointer from 'lucide-react-native/icons/pointer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import ScanText from 'lucide-react-native/icons/scan-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { IconButton } from '../../components/common/IconButton';
import { Toolbar } from '../../components/common/Toolbar';
import { useSettingsStore } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';
import { useUndoHistory } from '../../hooks/useUndoHistory';

const INPUT_MODES = {
  finger: {
    icon: Pointer,
    title: 'Finger input',
    message: 'Write with a finger or a stylus.',
  },
  stylus: {
    icon: PenTool,
    title: 'Stylus input',
    message: 'Only the stylus writes, so you can rest your hand.',
  },
};

export function TabletToolbar({
  tool,
  transcription,
  table,
  onToolChange,
  onDictate,
}) {
  const inputMode = useSettingsStore(state => state.inputMode);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const { canUndo, canRedo, undoChange, redoChange } = useUndoHistory(null);
  const { showToast } = useToast();
  const isErasing = tool === 'eraser';

  function toggleInputMode() {
    const nextInputMode = inputMode === 'finger' ? 'stylus' : 'finger';
    updateSettings({ inputMode: nextInputMode });
    showToast(INPUT_MODES[nextInputMode]);
  }

  function toggleTranscription() {
    onToolChange('pen');
    transcription.setIsActive(!transcription.isActive);
  }

  function startDictation() {
    transcription.setIsActive(false);
    onDictate();
  }

  return (
    <Toolbar isMain aria-label="Writing tools">
      <IconButton
        icon={INPUT_MODES[inputMode].icon}
        label={INPUT_MODES[inputMode].title}
        isActive={!isErasing}
        onPress={isErasing ? () => onToolChange('pen') : toggleInputMode}
      />
      <IconButton
        icon={Eraser}
        label="Eraser"
        isActive={isErasing}
        onPress={() => onToolChange(isErasing ? 'pen' : 'eraser')}
      />
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!canUndo}
        onPress={undoChange}
      />
      <IconButton
        icon={Mic}
        label="Dictate"
        variant="accent"
        isLarge
        onPress={startDictation}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        disabled={!canRedo}
        onPress={redoChange}
      />
      <IconButton
        icon={ScanText}
        label="Transcribe"
        isActive={transcription.isActive}
        onPress={toggleTranscription}
      />
      <IconButton
        icon={Box}
        label="Table mode"
        isActive={table.isActive}
        onPress={() => table.switchTableMode(!table.isActive)}
      />
    </Toolbar>
  );
}
