import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/TextField';
import { useDocumentsStore } from '../../context/StoresContext';
import { isValidTitle } from '../../stores/documentsStore';

/** The longest file name on both platforms, so every imported title fits. */
const MAX_TITLE_LENGTH = 255;

export function RenameForm({ document, onRenamed }) {
  const renameDocument = useDocumentsStore(state => state.renameDocument);
  const [title, setTitle] = useState(document.title);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitTitle() {
    setHasSubmitted(true);
    if (isValidTitle(title)) {
      renameDocument(document.id, title);
      onRenamed();
    }
  }

  return (
    <>
      <TextField
        label="Title"
        value={title}
        error={hasSubmitted && !isValidTitle(title) ? 'Enter a title.' : null}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label="Save" onPress={submitTitle} />
    </>
  );
}
