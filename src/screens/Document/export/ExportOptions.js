import Check from 'lucide-react-native/icons/check';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Switch } from '../../../components/common/Switch';
import { useAppearance } from '../../../context/AppearanceContext';

export function ExportOptions({ includesTabletPages, onTabletPagesChange }) {
  const { colors } = useAppearance();

  return (
    <View>
      <ListRow
        icon={Pencil}
        title="Ink and margin answers"
        subtitle="Flattened into the pages"
      >
        <Check size={22} strokeWidth={2.5} color={colors.accentStrong} />
      </ListRow>
      <ListRow
        icon={NotebookText}
        title="Tablet pages"
        subtitle="Your notes and answers, at the end"
        hasDivider
      >
        <Switch
          label="Tablet pages"
          value={includesTabletPages}
          onValueChange={onTabletPagesChange}
        />
      </ListRow>
    </View>
  );
}
