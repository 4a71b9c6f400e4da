import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../context/ServicesContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { usePermission } from '../../hooks/usePermission';
import { useScreenLeave } from '../../hooks/useScreenLeave';

const IDLE_STATE = { phase: 'idle', partialText: '', errorCode: null };

/**
 * Runs one dictation at a time, and passes its words to `onText`. `phase` is 'idle',
 * 'starting', 'listening', 'stopping' or 'failed'. A failure keeps the words heard
 * in `partialText`, until the user confirms or cancels. `level` is a shared value.
 */
export function useDictation({ onText }) {
  const { dictation } = useServices();
  const { ensurePermission, showDeniedDialog } = usePermission('microphone');
  const [state, setState] = useState(IDLE_STATE);
  const level = useSharedValue(0);
  const sessionRef = useRef(null);
  const isStartPendingRef = useRef(false);
  const handleText = useLatestCallback(onText);

  function updateState(patch) {
    setState(current => ({ ...current, ...patch }));
  }

  function closeMicrophone() {
    sessionRef.current?.cancel();
    sessionRef.current = null;
    level.set(0);
  }

  function cancelDictation() {
    closeMicrophone();
    setState(IDLE_STATE);
  }

  function failDictation(errorCode) {
    if (errorCode === 'permission-denied') {
      cancelDictation();
      showDeniedDialog();
    } else {
      closeMicrophone();
      updateState({ phase: 'failed', errorCode });
    }
  }

  function submitText(text) {
    if (text.trim() === '') {
      failDictation('no-speech');
    } else {
      cancelDictation();
      handleText(text.trim());
    }
  }

  function openMicrophone() {
    setState({ ...IDLE_STATE, phase: 'starting' });
    sessionRef.current = dictation.start({
      onStart: () => updateState({ phase: 'listening' }),
      onLevel: value => level.set(value),
      onPartial: text => updateState({ partialText: text.trim() }),
      onFinal: submitText,
      onError: error => failDictation(error.code),
    });
  }

  async function startListening() {
    if (sessionRef.current || isStartPendingRef.current) {
      return;
    }
    isStartPendingRef.current = true;
    const isGranted = await ensurePermission();
    if (isGranted && isStartPendingRef.current) {
      openMicrophone();
    }
    isStartPendingRef.current = false;
  }

  function confirmDictation() {
    if (sessionRef.current) {
      updateState({ phase: 'stopping' });
      sessionRef.current.stop();
    } else {
      submitText(state.partialText);
    }
  }

  function interruptDictation() {
    if (sessionRef.current) {
      failDictation('interrupted');
    }
  }

  // A pending start survives this: Android's permission prompt also reports 'background'.
  useAppStateChange(appState => {
    if (appState === 'background') {
      interruptDictation();
    }
  });

  useScreenLeave(() => {
    isStartPendingRef.current = false;
    interruptDictation();
  });

  return {
    ...state,
    isActive: state.phase !== 'idle',
    level,
    startListening,
    confirmDictation,
    cancelDictation,
  };
}
