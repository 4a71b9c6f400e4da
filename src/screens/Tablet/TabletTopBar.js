import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Toolbar } from '../../components/common/Toolbar';
import { ToolbarButton } from '../../components/common/ToolbarButton';

/** On a narrower screen Ask and Write have no room for icons. */
const MIN_ICON_SCREEN_WIDTH = 360;

const MODES = [
  { id: 'ask', label: 'Ask', icon: Sparkles },
  { id: 'write', label: 'Write', icon: PenLine },
];

export function TabletTopBar({ mode, onModeChange }) {
  const navigation = useNavigation();
  const hasIcons = useWindowDimensions().width >= MIN_ICON_SCREEN_WIDTH;

  return (
    <View style={styles.row}>
      <Toolbar aria-label="Notes panel">
        <IconButton
          icon={NotebookText}
          label="Notes"
          onPress={() => navigation.openDrawer()}
        />
      </Toolbar>
      <Toolbar role="tablist" aria-label="Mode">
        {MODES.map(({ id, label, icon }) => (
          <ToolbarButton
            key={id}
            role="tab"
            icon={hasIcons ? icon : null}
            label={label}
            isActive={mode === id}
            onPress={() => onModeChange(id)}
          />
        ))}
      </Toolbar>
      <Toolbar aria-label="Screens">
        <IconButton
          icon={LibraryBig}
          label="Library"
          onPress={() => navigation.navigate('Library')}
        />
        <IconButton
          icon={Settings2}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Toolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
