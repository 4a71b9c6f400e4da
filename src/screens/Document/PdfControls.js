import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WritingControls } from '../../components/tablet/WritingControls';
import { useQuestionsStore } from '../../context/StoresContext';
import { selectActiveQuestion } from '../../stores/questions/questionsStore';
import { GAP, GUTTER } from '../../theme/metrics';
import { MatchStepper } from './search/MatchStepper';
import { AnnotationToolbar } from './tools/AnnotationToolbar';
import { ToolOptions } from './tools/ToolOptions';

/** The one control above the toolbar: the first of these that applies. */
function ContextControl({ notebookRef, layout, tools, search, pager }) {
  const answerSurface = useQuestionsStore(
    state => selectActiveQuestion(state, notebookRef)?.surface,
  );

  if (tools.isOptionsOpen) {
    return <ToolOptions tools={tools} />;
  }
  // A visible tablet page has Finish and Stop for its own answers.
  if (answerSurface === 'pdf' || (answerSurface && !layout.isTabletVisible)) {
    return <WritingControls />;
  }
  if (search.selectedMatch) {
    return <MatchStepper search={search} />;
  }
  return layout.isTabletVisible ? null : pager;
}

/** The controls that float over the bottom of the PDF, and rise with the sheet. */
export function PdfControls({ rise, history, ...contextProps }) {
  const { layout, tools, pager } = contextProps;
  const { left } = useSafeAreaInsets();
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -rise.get() }],
  }));

  return (
    <Animated.View
      style={[
        styles.controls,
        { left, width: layout.pdfWidth - left, bottom: layout.toolbarBottom },
        riseStyle,
      ]}
    >
      <ContextControl {...contextProps} />
      <View style={styles.row}>
        <AnnotationToolbar tools={tools} history={history} />
        {layout.pagerPlacement === 'besideToolbar' && pager}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    pointerEvents: 'box-none',
  },
});
