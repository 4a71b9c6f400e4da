import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import Highlighter from 'lucide-react-native/icons/highlighter';
import LassoSelect from 'lucide-react-native/icons/lasso-select';
import Pen from 'lucide-react-native/icons/pen';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Toolbar } from '../../../components/common/Toolbar';
import { useStyles } from '../../../hooks/useStyles';

const TOOLS = [
  { id: 'read', label: 'Read', icon: Hand },
  { id: 'pen', label: 'Pen', icon: Pen },
  { id: 'highlighter', label: 'Highlighter', icon: Highlighter },
  { id: 'eraser', label: 'Eraser', icon: Eraser },
  { id: 'lasso', label: 'Lasso and ask', icon: LassoSelect },
];

export function AnnotationToolbar({ tools, history }) {
  const styles = useStyles(createStyles);

  return (
    <Toolbar isMain aria-label="Tools" style={styles.toolbar}>
      {TOOLS.map(({ id, label, icon }) => (
        <IconButton
          key={id}
          icon={icon}
          label={label}
          isActive={id === tools.tool}
          accessibilityHint={
            id === tools.tool && tools.options
              ? 'Shows colors and widths'
              : undefined
          }
          onPress={() => tools.selectTool(id)}
        />
      ))}
      <View style={styles.divider} />
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!history.canUndo}
        onPress={history.undoChange}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        disabled={!history.canRedo}
        onPress={history.redoChange}
      />
    </Toolbar>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    toolbar: { flexShrink: 1 },
    divider: { width: 1, height: 24, backgroundColor: colors.border },
  });
}
