import { useCallback, useEffect, useState } from 'react';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useAppStateChange } from './useAppStateChange';

const PERMISSION_TEXTS = {
  location: {
    subject: 'Location',
    reason:
      'Quillback needs your approximate location to look up the weather where you are.',
  },
  calendar: {
    subject: 'Calendar',
    reason:
      'Quillback needs your calendar to tell you about today. Your events stay on this device.',
  },
  camera: {
    subject: 'Camera',
    reason:
      'Quillback needs the camera to lay the page on your table. Nothing is recorded.',
  },
  microphone: {
    subject: 'Microphone',
    reason:
      'Quillback needs the microphone and speech recognition to write down what you say. Your voice stays on this device.',
  },
};

/**
 * Tracks one permission. `status` is null until it is known, and is read again
 * when the user returns from the system settings.
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const { showDialog } = useDialog();
  const [status, setStatus] = useState(null);
  const { subject, reason } = PERMISSION_TEXTS[name];

  const refreshStatus = useCallback(() => {
    permissions.checkPermission(name).then(setStatus);
  }, [name, permissions]);

  useEffect(refreshStatus, [refreshStatus]);
  useAppStateChange(appState => {
    if (appState === 'active') {
      refreshStatus();
    }
  });

  const showDeniedDialog = useCallback(async () => {
    const isConfirmed = await showDialog({
      title: `${subject} access is off`,
      message: reason,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await permissions.openSystemSettings();
    }
  }, [permissions, reason, showDialog, subject]);

  /** Shows the system prompt, unless the user has decided. Returns the status. */
  const requestPermission = useCallback(async () => {
    const nextStatus = await permissions.requestPermission(name);
    setStatus(nextStatus);
    return nextStatus;
  }, [name, permissions]);

  /** Resolves to true when granted. Otherwise a dialog gives the reason. */
  const ensurePermission = useCallback(async () => {
    const nextStatus = await requestPermission();
    if (nextStatus === 'unavailable') {
      showDialog({
        title: `${subject} isn’t available`,
        message: reason,
        cancelLabel: null,
      });
    } else if (nextStatus !== 'granted') {
      showDeniedDialog();
    }
    return nextStatus === 'granted';
  }, [reason, requestPermission, showDeniedDialog, showDialog, subject]);

  return { status, ensurePermission, requestPermission, showDeniedDialog };
}
