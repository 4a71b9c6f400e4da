import { useSettingsStore } from '../context/StoresContext';
import { usePermission } from './usePermission';

/** Returns `switchTableMode(isOn)`. Switching on asks for the camera, and fails without it. */
export function useTableModeSwitch() {
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const { ensurePermission } = usePermission('camera');

  return async function switchTableMode(isOn) {
    // The setting may still be on from a time when the camera was allowed.
    updateSettings({ tableMode: false });
    if (isOn && (await ensurePermission())) {
      updateSettings({ tableMode: true });
    }
  };
}
