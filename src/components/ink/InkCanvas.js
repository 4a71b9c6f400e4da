import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useAppearance } from '../../context/AppearanceContext';
import { createLiveTip } from '../../ink/liveStroke';
import { getPageKey } from '../../services/storage/pageRefs';
import { removeStrokes } from '../../services/storage/strokeChunks';
import { AnswerLabel } from './AnswerLabel';
import { AnswerView } from './AnswerView';
import { DissolvingInk } from './DissolvingInk';
import { LiveStroke } from './LiveStroke';
import { PagePlane } from './PagePlane';
import { StrokeLayer } from './StrokeLayer';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasHandlers } from './useCanvasHandlers';
import { useInkPage } from './useInkPage';
import { useInkRegion } from './useInkRegion';

/**
 * Fills its pane with the ink of `pageRef`, and edits that ink through the store.
 *
 * - `viewport` comes from usePageViewport. `tableProjection` replaces it in Table mode.
 * - `tool` is 'pen', 'highlighter', 'eraser', 'lasso' or 'read'. `width` is in page
 *   units. A canvas that `isDisabled` still pans and zooms.
 * - `reveals` has a reveal for the id of each answer that is being written.
 *   `dissolvingStrokes` are no longer on the page, and soak away.
 * - `background` (under the ink) and `children` (over it) are views in page units.
 * - `onPenUp` follows every `onPenDown`, after `onStrokeAdded(stroke)` or
 *   `onLasso(points)`. Navigation calls `onSwipe(+1 | -1)` and `onDoubleTap(point)`.
 */
export function InkCanvas(props) {
  const { pageRef, viewport, tableProjection, tool, color, pageColors } = props;
  const { reveals, dissolvingStrokes, background, children } = props;
  const { userInk, answerInk } = pageColors;
  const { lookId } = useAppearance();
  const { status, strokeChunks, answers } = useInkPage(pageRef);
  const region = useInkRegion(viewport, Boolean(tableProjection));
  const liveTip = useSharedValue(createLiveTip());
  const { handlers, progress, hiddenIds } = useCanvasHandlers(props);
  const gesture = useCanvasGesture({ ...props, liveTip, handlers });

  const visibleAnswers = answers.filter(({ id }) => !hiddenIds.includes(id));
  const visibleChunks = useMemo(
    () => removeStrokes(strokeChunks, hiddenIds),
    [strokeChunks, hiddenIds],
  );

  // The touch surface lies under the page, so that a touch on `children` never draws.
  return (
    <View testID={`ink-canvas-${pageRef.surface}`} style={styles.pane}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="ink-touch-surface"
          style={styles.surface}
        />
      </GestureDetector>
      <PagePlane
        pageSize={viewport.layout.pageSize}
        sharedTransform={viewport.sharedTransform}
        projection={tableProjection}
      >
        <View style={[StyleSheet.absoluteFill, styles.layers]}>
          {background}
          <StrokeLayer
            key={`${getPageKey(pageRef)}/${status}`}
            strokeChunks={visibleChunks}
            region={region}
            userInk={userInk}
          />
          {visibleAnswers.map(answer => (
            <AnswerView
              key={answer.id}
              answer={answer}
              reveal={reveals?.[answer.id]}
              region={region}
              lookId={lookId}
              color={answer.role === 'dictation' ? userInk : answerInk}
            />
          ))}
          {dissolvingStrokes?.length > 0 && (
            <DissolvingInk
              key={dissolvingStrokes[0].id}
              strokes={dissolvingStrokes}
              region={region}
              userInk={userInk}
            />
          )}
          {tool !== 'read' && (
            <LiveStroke
              liveTip={liveTip}
              progress={progress}
              tool={tool}
              color={color}
              pageColors={pageColors}
              region={region}
            />
          )}
        </View>
        {visibleAnswers.map(answer => (
          <AnswerLabel key={answer.id} answer={answer} />
        ))}
        {children}
      </PagePlane>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  surface: { flex: 1 },
  layers: { isolation: 'isolate', pointerEvents: 'none' },
});
