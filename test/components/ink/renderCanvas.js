import { act } from '@testing-library/react-native';

import { InkCanvas } from '../../../src/components/ink/InkCanvas';
import { usePageViewport } from '../../../src/hooks/usePageViewport';
import { getPageStrokes } from '../../../src/stores/inkStore';
import { getPageColors } from '../../../src/theme/looks';
import { HOME_PAGE_REF } from '../../builders/recordBuilder';
import { getInkPage } from '../../support/launchStores';
import { renderWithProviders } from '../../support/renderWithProviders';

/** Renders a canvas whose page is as wide as its pane and taller, at scale 1. */
export async function renderCanvas(props) {
  const canvas = {};

  function Canvas() {
    canvas.viewport = usePageViewport({
      pageSize: { width: 400, height: 2000 },
      paneSize: { width: 400, height: 700 },
      fitScale: 1,
      maxZoom: 5,
    });
    return (
      <InkCanvas
        pageRef={HOME_PAGE_REF}
        viewport={canvas.viewport}
        tool="pen"
        color="default"
        width={3}
        pageColors={getPageColors('paper', 'light')}
        {...props}
      />
    );
  }

  const session = await renderWithProviders(<Canvas />);
  return Object.assign(canvas, session, {
    getStrokes: () => getPageStrokes(getInkPage(session, HOME_PAGE_REF)),
    getAnswers: () => getInkPage(session, HOME_PAGE_REF).answers,
    editInk: edit => act(async () => edit(session.stores.ink.getState())),
  });
}
