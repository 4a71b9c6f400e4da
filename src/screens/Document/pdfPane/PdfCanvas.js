import { useMemo } from 'react';
import { InkCanvas } from '../../../components/ink/InkCanvas';
import { PageLoadFailure } from '../../../components/tablet/PageLoadFailure';
import { useAppearance } from '../../../context/AppearanceContext';
import { useInkStore, useQuestionsStore } from '../../../context/StoresContext';
import { findColumnBox } from '../../../ink/columns';
import { getPageScale } from '../../../ink/marginPlacement';
import { createPdfPageRef } from '../../../services/storage/pageRefs';
import { selectInkPage } from '../../../stores/inkStore';
import { getPageColors } from '../../../theme/looks';
import { MarkButton } from './MarkButton';
import { MarkerLinks } from './MarkerLinks';
import { PageHighlights } from './PageHighlights';
import { PageRasters } from './PageRasters';
import { usePassageMark } from './usePassageMark';
import { usePdfViewport } from './usePdfViewport';

/** Above this zoom, a double tap returns to the whole page. */
const MAX_RESTING_ZOOM = 1.05;

/** One PDF page with its ink, its highlights and the AI button. */
export function PdfCanvas({
  documentSession,
  page,
  layout,
  tools,
  search,
  focusedNote,
  onPageError,
}) {
  const { document, reader, askAboutPage, goToPage } = documentSession;
  const { pageNumber, size } = page;
  const { lookId } = useAppearance();
  const reveals = useQuestionsStore(state => state.reveals);
  const pageRef = useMemo(
    () => createPdfPageRef(document.id, pageNumber),
    [document.id, pageNumber],
  );
  const loadPage = useInkStore(state => state.loadPage);
  const hasInkFailed = useInkStore(
    state => selectInkPage(state, pageRef).status === 'failed',
  );
  const viewport = usePdfViewport({
    page,
    pageRef,
    layout,
    focusedNote,
    selectedMatch: search.selectedMatch,
  });
  const { mark, inspectDrawing, explainMark, dismissMark } = usePassageMark({
    pageRef,
    getContent,
    askAboutPage,
  });

  /** A page whose text cannot be extracted is treated like a scan. */
  function getContent() {
    return reader
      .getPageContent(pageNumber)
      .catch(() => ({ size, text: '', words: [], blockBoxes: [] }));
  }

  async function toggleColumnZoom(point) {
    const zoom = viewport.settledTransform.scale / viewport.layout.fitScale;
    const halfPageBox = { x: point.x - size.width / 4, width: size.width / 2 };
    const { x, width } =
      zoom > MAX_RESTING_ZOOM
        ? { x: 0, width: size.width }
        : (findColumnBox(await getContent(), point) ?? halfPageBox);
    viewport.fitBoxWidth({ x, y: point.y, width, height: 0 });
  }

  function handlePenDown() {
    dismissMark();
    tools.closeOptions();
  }

  return (
    <>
      <InkCanvas
        pageRef={pageRef}
        viewport={viewport}
        tool={tools.tool}
        color={tools.options?.color}
        width={tools.options && tools.options.width * getPageScale(size)}
        pageColors={getPageColors(lookId, 'light')}
        reveals={reveals}
        background={
          <>
            <PageRasters
              documentSession={documentSession}
              page={page}
              viewport={viewport}
              onError={onPageError}
            />
            <PageHighlights
              pageNumber={pageNumber}
              search={search}
              mark={mark}
            />
          </>
        }
        onPenDown={handlePenDown}
        onStrokeAdded={inspectDrawing}
        onLasso={points => inspectDrawing({ tool: 'lasso', points })}
        onSwipe={direction => goToPage(pageNumber + direction)}
        onDoubleTap={toggleColumnZoom}
      >
        {tools.tool === 'read' && (
          <MarkerLinks
            pageRef={pageRef}
            scale={viewport.settledTransform.scale}
          />
        )}
      </InkCanvas>
      {hasInkFailed && <PageLoadFailure onRetry={() => loadPage(pageRef)} />}
      {mark && (
        <MarkButton
          mark={mark}
          viewport={viewport}
          onExplain={explainMark}
          onDismiss={dismissMark}
        />
      )}
    </>
  );
}
