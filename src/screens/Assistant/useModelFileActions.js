import { useEffect, useState } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useModelFileStore } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';
import { getRecommendedByteLength } from '../../services/assistant/models/memoryLimits';
import { getImportErrorText, getSizeAdvice } from './modelFileTexts';

function useSizeAdvice() {
  const { deviceInfo } = useServices();
  const [byteLength, setByteLength] = useState(null);

  useEffect(() => {
    deviceInfo
      .getTotalMemory()
      .then(getRecommendedByteLength)
      .then(setByteLength);
  }, [deviceInfo]);

  return getSizeAdvice(byteLength);
}

/** The model file's actions, with their dialogs and toasts. */
export function useModelFileActions() {
  const { filePicker } = useServices();
  const importModelFile = useModelFileStore(state => state.importModelFile);
  const removeModelFile = useModelFileStore(state => state.removeModelFile);
  const { showDialog } = useDialog();
  const { showToast } = useToast();
  const sizeAdvice = useSizeAdvice();

  async function chooseModelFile() {
    try {
      const file = await filePicker.pickFile('model');
      if (file) {
        await importModelFile(file).finally(() =>
          filePicker.discardPickedFile(file),
        );
        showToast({ tone: 'success', title: 'Your model is ready' });
      }
    } catch (error) {
      showDialog({
        ...getImportErrorText(error, sizeAdvice),
        cancelLabel: null,
      });
    }
  }

  async function confirmRemoval() {
    const isConfirmed = await showDialog({
      title: 'Remove this model?',
      message:
        'Quillback’s copy is deleted. Your notes stay, and so does the file that you chose.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeModelFile();
      showToast({ title: 'Model removed' });
    }
  }

  return { sizeAdvice, chooseModelFile, confirmRemoval };
}
