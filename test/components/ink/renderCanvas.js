import { InkCanvas } from '../../../src/components/ink/InkCanvas';
import { usePageViewport } from '../../../src/hooks/usePageViewport';
import {
  HOME_NOTEBOOK_REF,
  createTabletPageRef,
} from '../../../src/services/storage/pageRefs';
import { getPageStrokes, selectInkPage } from '../../../src/stores/inkStore';
import { getPageColors } from '../../../src/theme/looks';
import { renderWithProviders } from '../../support/renderWithProviders';

export const PAGE_REF = createTabletPageRef(HOME_NOTEBOOK_REF, 0);
export const PANE_SIZE = { width: 400, height: 700 };

/** Renders a canvas whose page is as wide as its pane and taller, at scale 1. */
export async function renderCanvas(props, options) {
  const canvas = {};

  function Canvas() {
    canvas.viewport = usePageViewport({
      pageSize: { width: 400, height: 2000 },
      paneSize: PANE_SIZE,
      fitScale: 1,
      maxZoom: 5,
    });
    return (
      <InkCanvas
        pageRef={PAGE_REF}
        viewport={canvas.viewport}
        tool="pen"
        color="default"
        width={3}
        pageColors={getPageColors('paper', 'light')}
        {...props}
      />
    );
  }

  const { services, stores } = await renderWithProviders(<Canvas />, options);
  const getPage = () => selectInkPage(stores.ink.getState(), PAGE_REF);
  return Object.assign(canvas, {
    services,
    stores,
    getStrokes: () => getPageStrokes(getPage()),
    getAnswers: () => getPage().answers,
  });
}
