import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { RenameSheet } from './RenameSheet';

export function DocumentOptionsSheet({ document, onDelete, onClose }) {
  const [isRenaming, setIsRenaming] = useState(false);

  function closeAndDelete() {
    onClose();
    onDelete(document);
  }

  if (isRenaming) {
    return <RenameSheet document={document} onClose={onClose} />;
  }
  return (
    <Sheet isOpen title={document.title} onClose={onClose}>
      <View>
        <ListRow
          icon={Pencil}
          title="Rename"
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete"
          hasDivider
          onPress={closeAndDelete}
        />
      </View>
    </Sheet>
  );
}
