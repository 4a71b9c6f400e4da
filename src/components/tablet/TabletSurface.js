import { useAppearance } from '../../context/AppearanceContext';
import {
  useInkStore,
  useQuestionsStore,
  useStores,
} from '../../context/StoresContext';
import { usePageViewport } from '../../hooks/usePageViewport';
import { getViewportOptions } from '../../ink/tabletPageSize';
import { selectInkPage } from '../../stores/inkStore';
import { selectDissolvingStrokes } from '../../stores/questions/questionsStore';
import { fitPageToStroke } from '../../stores/questions/tabletPages';
import { InkCanvas } from '../ink/InkCanvas';
import { TableSheet } from '../table/TableSheet';
import { useTableProjection } from '../table/useTableProjection';
import { AnswerCaptions } from './AnswerCaptions';
import { DictationPreview } from './DictationPreview';
import { PageLoadFailure } from './PageLoadFailure';
import { PageTexture } from './PageTexture';
import { QuestionFailure } from './QuestionFailure';
import { QuestionProgress } from './QuestionProgress';
import { useAnswerScroll } from './useAnswerScroll';
import { useInkQuestion } from './useInkQuestion';

const PEN_WIDTH = 2.8;

/**
 * One tablet page. Ink becomes a question when `mode` is 'ask'. `tool` is 'pen' or
 * 'eraser'. `dictationText` is speech that is still being heard. The answer of
 * `focusedNoteId` is scrolled into view. `children` are views in page units.
 */
export function TabletSurface({
  pageRef,
  size,
  paneSize,
  insets,
  mode,
  tool,
  getPageText,
  dictationText,
  focusedNoteId,
  table,
  onPenDown,
  onStrokeAdded,
  children,
}) {
  const stores = useStores();
  const { lookId, pageColors } = useAppearance();
  const viewport = usePageViewport(getViewportOptions(size, paneSize, insets));
  const tableProjection = useTableProjection(table, viewport);
  const status = useInkStore(state => selectInkPage(state, pageRef).status);
  const reveals = useQuestionsStore(state => state.reveals);
  const dissolvingStrokes = useQuestionsStore(state =>
    selectDissolvingStrokes(state, pageRef),
  );
  const inkQuestion = useInkQuestion({
    pageRef,
    isEnabled: mode === 'ask',
    getPageText,
  });
  const scrollToLine = useAnswerScroll({
    pageRef,
    viewport,
    insets,
    focusedNoteId,
  });

  function handlePenDown() {
    stores.questions.getState().reportPenDown();
    inkQuestion.handlePenDown();
    onPenDown?.();
  }

  function handleStrokeAdded(stroke) {
    fitPageToStroke(stores, stroke, size);
    inkQuestion.handleStrokeAdded(stroke);
    onStrokeAdded?.(stroke);
  }

  if (status === 'failed') {
    return (
      <PageLoadFailure
        onRetry={() => stores.ink.getState().loadPage(pageRef)}
      />
    );
  }
  return (
    <>
      {!tableProjection && (
        <PageTexture
          lookId={lookId}
          {...paneSize}
          scale={viewport.layout.fitScale}
          offsetY={viewport.sharedTransform.y}
        />
      )}
      <InkCanvas
        pageRef={pageRef}
        viewport={viewport}
        tableProjection={tableProjection}
        background={
          tableProjection && <TableSheet pageSize={viewport.layout.pageSize} />
        }
        tool={tool}
        color="default"
        width={PEN_WIDTH}
        pageColors={pageColors}
        reveals={reveals}
        dissolvingStrokes={dissolvingStrokes}
        onPenDown={handlePenDown}
        onStrokeAdded={handleStrokeAdded}
        onPenUp={inkQuestion.handlePenUp}
      >
        {children}
        <AnswerCaptions pageRef={pageRef} getPageText={getPageText} />
        <QuestionProgress
          pageRef={pageRef}
          size={size}
          countdown={inkQuestion.countdown}
        />
        {dictationText ? (
          <DictationPreview
            pageRef={pageRef}
            size={size}
            text={dictationText}
            onLineChange={scrollToLine}
          />
        ) : null}
      </InkCanvas>
      <QuestionFailure
        pageRef={pageRef}
        size={size}
        viewport={viewport}
        insets={insets}
      />
    </>
  );
}
