import {
  act,
  configure,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getWorkspaceLayout } from '../../src/screens/Document/workspaceLayout';
import { buildLines, buildPdf } from '../builders/pdfBuilder';
import { createManualResponder } from '../fakes/createManualResponder';
import { drawStroke } from './ink';
import { importFile } from './launchStores';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

// pdf.js parses on the real clock, and the default of one second is short on a busy machine.
configure({ asyncUtilTimeout: 10000 });

const PHONE_SIZE = { width: 390, height: 740 };
const PAGE_WIDTH = 612;

/** Page 1 has a wide margin, page 2 has none, and page 3 has no text. */
const PDF_OPTIONS = {
  pages: [
    { lines: buildLines(['Osmosis moves water.', '', 'Roots depend on it.']) },
    {
      lines: buildLines(Array(40).fill('Leaves lose water. '.repeat(6)), {
        x: 10,
      }),
    },
    {},
  ],
  outline: [{ title: 'Transpiration', pageNumber: 2 }],
};

function layOutView(view, size) {
  return fireEventAsync(view, 'layout', { nativeEvent: { layout: size } });
}

/** Waits until the PDF is open, and lays its panes out in `size`. */
export async function layOutDocument(size = PHONE_SIZE) {
  await act(async () =>
    Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }),
  );
  await layOutView(await screen.findByTestId('document-workspace'), size);
  await screen.findByTestId('ink-canvas-pdf');
  const tabletPages = screen.getAllByTestId('tablet-page', {
    includeHiddenElements: true,
  });
  await layOutView(tabletPages.at(-1), size);
}

/** Launches the app and shows the Library with one document, "Cell Biology". */
export async function renderLibraryWithDocument() {
  const responder = createManualResponder();
  const session = await renderApp({ responder });
  const bytes = await buildPdf(PDF_OPTIONS);
  const document = await act(() => importFile(session, { bytes }));
  await pressButton('Library');
  return { ...session, responder, document };
}

export function pressDocumentRow() {
  return pressButton(/^Cell Biology,/);
}

export async function renderDocument(size) {
  const session = await renderLibraryWithDocument();
  await pressDocumentRow();
  await layOutDocument(size);
  return session;
}

export async function waitForPdfPage(pageNumber) {
  await screen.findByTestId(`pdf-page-${pageNumber}`, {
    includeHiddenElements: true,
  });
}

/** Draws `points`, which are in PDF points, on the unzoomed page of a phone. */
export function drawOnPdf(points) {
  const { pdfInsets } = getWorkspaceLayout({
    size: PHONE_SIZE,
    safeInsets: { left: 0, right: 0, bottom: 0 },
    sheetPosition: 'collapsed',
  });
  const scale =
    (PHONE_SIZE.width - pdfInsets.left - pdfInsets.right) / PAGE_WIDTH;
  return drawStroke(
    points.map(({ x, y }) => ({
      x: pdfInsets.left + x * scale,
      y: pdfInsets.top + y * scale,
    })),
    { surface: 'pdf' },
  );
}
