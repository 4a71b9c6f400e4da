import { useState } from 'react';
import { useSettingsStore } from '../../../context/StoresContext';
import { useBackHandler } from '../../../hooks/useBackHandler';

/** Holds the active tool. `options` is its remembered { color, width }, if it has any. */
export function useTools() {
  const [tool, setTool] = useState('pen');
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const toolOptions = useSettingsStore(state => state.toolOptions);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const options = toolOptions[tool];

  /** Selecting the active tool again toggles its options. */
  function selectTool(nextTool) {
    setIsOptionsOpen(nextTool === tool && Boolean(options) && !isOptionsOpen);
    setTool(nextTool);
  }

  function updateOptions(patch) {
    updateSettings({
      toolOptions: { ...toolOptions, [tool]: { ...options, ...patch } },
    });
  }

  function closeOptions() {
    setIsOptionsOpen(false);
  }

  useBackHandler(isOptionsOpen, closeOptions);

  return {
    tool,
    options,
    isOptionsOpen,
    selectTool,
    updateOptions,
    closeOptions,
  };
}
