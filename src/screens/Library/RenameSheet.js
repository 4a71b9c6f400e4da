import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { TextField } from '../../components/common/TextField';
import { useDialog } from '../../context/DialogContext';
import { useDocumentsStore } from '../../context/StoresContext';
import { isValidTitle } from '../../stores/documentsStore';

/** The longest file name on both platforms, so every imported title fits. */
const MAX_TITLE_LENGTH = 255;

const DISCARD_DIALOG = {
  title: 'Discard the new title?',
  message: 'The document keeps its current title.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function RenameSheet({ document, onClose }) {
  const { showDialog } = useDialog();
  const renameDocument = useDocumentsStore(state => state.renameDocument);
  const [title, setTitle] = useState(document.title);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = isValidTitle(title);

  function submitTitle() {
    setHasSubmitted(true);
    if (isValid) {
      renameDocument(document.id, title);
      onClose();
    }
  }

  async function requestClose() {
    const hasNewTitle = isValid && title !== document.title;
    if (!hasNewTitle || (await showDialog(DISCARD_DIALOG))) {
      onClose();
    }
  }

  return (
    <Sheet isOpen title="Rename document" onClose={requestClose}>
      <TextField
        label="Title"
        value={title}
        error={hasSubmitted && !isValid ? 'Enter a title.' : null}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label="Save" onPress={submitTitle} />
    </Sheet>
  );
}
