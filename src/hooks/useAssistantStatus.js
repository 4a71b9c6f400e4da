import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSettingsStore } from '../context/StoresContext';
import { useAppStateChange } from './useAppStateChange';

const READY_BADGE = { label: 'Ready', tone: 'success' };
const OFF_BADGE = { label: 'Off', tone: 'neutral' };

/** Returns the assistant's `badge`, and the sources that can answer, the first in use. */
export function useAssistantStatus() {
  const { assistant } = useServices();
  const isEnabled = useSettingsStore(state => state.assistantEnabled);
  const modelFile = useSettingsStore(state => state.modelFile);
  const [hasSystemModel, setHasSystemModel] = useState(
    assistant.isSystemModelAvailable,
  );

  // The system model can be switched on in the system's settings.
  useAppStateChange(() =>
    setHasSystemModel(assistant.isSystemModelAvailable()),
  );

  return {
    isEnabled,
    badge: isEnabled ? READY_BADGE : OFF_BADGE,
    availableSources: [
      modelFile && 'modelFile',
      hasSystemModel && 'systemModel',
      'reference',
    ].filter(Boolean),
  };
}
