import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';

import { useQuestionsStore } from '../../context/StoresContext';
import { selectActiveQuestion } from '../../stores/questions/questionsStore';
import { GAP } from '../../theme/metrics';
import { Toolbar } from '../common/Toolbar';
import { ToolbarButton } from '../common/ToolbarButton';
import { WritingControls } from '../tablet/WritingControls';

/**
 * Place again and Show flat, which give way to Finish and Stop during an answer.
 * On a wide screen, `children` stand in the same row.
 */
export function PlacementControls({ table, notebookRef, children }) {
  const isAnswering = useQuestionsStore(state =>
    Boolean(selectActiveQuestion(state, notebookRef)),
  );
  return (
    <View style={styles.row}>
      {children}
      {isAnswering ? (
        <WritingControls />
      ) : (
        <Toolbar aria-label="Page on the table">
          <ToolbarButton
            icon={LocateFixed}
            label="Place again"
            disabled={table.placement === null}
            onPress={table.clearPlacement}
          />
          <ToolbarButton
            icon={Smartphone}
            label="Show flat"
            onPress={() => table.switchTableMode(false)}
          />
        </Toolbar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    pointerEvents: 'box-none',
  },
});
