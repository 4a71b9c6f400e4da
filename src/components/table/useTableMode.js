import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../context/ServicesContext';
import { useSettingsStore } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useTableModeSwitch } from '../../hooks/useTableModeSwitch';
import { getPlacement, getTableStatus } from '../../ink/projection';

/** The camera runs only while it is seen. The permission is checked here, never requested. */
function useIsCameraOn() {
  const { permissions } = useServices();
  const tableMode = useSettingsStore(state => state.tableMode);
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);
  const [isGranted, setIsGranted] = useState(false);
  const isRequired = tableMode && isFocused && !isInBackground;
  useAppStateChange(appState => setIsInBackground(appState === 'background'));

  useEffect(() => {
    setIsGranted(false);
    if (isRequired) {
      permissions
        .checkPermission('camera')
        .then(status => setIsGranted(status === 'granted'));
    }
  }, [isRequired, permissions]);

  return isRequired && isGranted;
}

/**
 * Table mode of a screen. While it `isActive`, a SurfaceCameraView writes to the
 * shared value `pose`, and `status` is that of getTableStatus.
 */
export function useTableMode() {
  const { showToast } = useToast();
  const switchTableMode = useTableModeSwitch();
  const isActive = useIsCameraOn();
  const pose = useSharedValue(null);
  const [placement, setPlacement] = useState(null);
  const [status, setStatus] = useState('searching');
  const isPlaced = placement !== null;

  // Each run of the camera has its own world coordinates.
  useEffect(() => {
    if (!isActive) {
      pose.set(null);
      setPlacement(null);
    }
  }, [isActive, pose]);

  useAnimatedReaction(
    () => getTableStatus(pose.get(), isPlaced),
    (nextStatus, previousStatus) => {
      if (nextStatus !== previousStatus) {
        scheduleOnRN(setStatus, nextStatus);
      }
    },
  );

  const reportUnavailable = useLatestCallback(() => {
    switchTableMode(false);
    showToast({
      title: 'Table mode isn’t available',
      message:
        'The camera or motion tracking didn’t start, so the page is shown flat.',
      tone: 'warning',
    });
  });

  return {
    isActive,
    status,
    pose,
    placement,
    switchTableMode,
    reportUnavailable,
    placePage: () => setPlacement(getPlacement(pose.get())),
    clearPlacement: () => setPlacement(null),
  };
}
