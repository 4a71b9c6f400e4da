import { useEffect } from 'react';
import { useDialog } from '../context/DialogContext';
import { useStorageStatusStore, useStores } from '../context/StoresContext';
import { useToast } from '../context/ToastContext';

/** The warning is repeated, since quitting would lose all that is written meanwhile. */
const REMINDER_INTERVAL_MS = 30000;

const SAVE_FAILED_TOAST = {
  tone: 'danger',
  title: 'Your latest changes aren’t saved yet',
  message:
    'This device may be out of space. Free some up and leave Quillback open: it keeps trying.',
};

const SAVE_RECOVERED_TOAST = { tone: 'success', title: 'Everything is saved' };

const UNREADABLE_DIALOG = {
  title: 'Some saved data is damaged',
  message:
    'A small part of what you saved can’t be read, so it isn’t shown. Everything else is safe, and you can keep writing.',
  cancelLabel: null,
};

/** Tells the user when saving fails or recovers, and about each damaged value once. */
export function useStorageNotices() {
  const { storageStatus } = useStores();
  const { showToast } = useToast();
  const { showDialog } = useDialog();
  const isSaveFailing = useStorageStatusStore(state => state.isSaveFailing);
  const hasUnreadableKeys = useStorageStatusStore(
    ({ unreadableKeys }) => unreadableKeys.length > 0,
  );

  useEffect(() => {
    if (!isSaveFailing) {
      return undefined;
    }
    showToast(SAVE_FAILED_TOAST);
    const timer = setInterval(
      () => showToast(SAVE_FAILED_TOAST),
      REMINDER_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      if (!storageStatus.getState().isSaveFailing) {
        showToast(SAVE_RECOVERED_TOAST);
      }
    };
  }, [isSaveFailing, showToast, storageStatus]);

  useEffect(() => {
    if (hasUnreadableKeys) {
      showDialog(UNREADABLE_DIALOG).then(
        storageStatus.getState().acknowledgeUnreadableKeys,
      );
    }
  }, [hasUnreadableKeys, showDialog, storageStatus]);
}
