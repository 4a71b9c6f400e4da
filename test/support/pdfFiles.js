// pdf.js needs this for operator lists, which only tests request.
import 'core-js/modules/es.array-buffer.transfer-to-fixed-length';
import { nodeAssetReader } from '../../scripts/support/assetFiles';
import { createPdfService } from '../../src/services/pdf/createPdfService';
import { loadPdfjs } from '../../src/services/pdf/libraries';
import { transformBox } from '../../src/services/pdf/matrix';
import { openPdfFile } from '../../src/services/pdf/pdfFile';
import { buildPdf } from '../builders/pdfBuilder';
import { createFakeFileSystem } from '../fakes/createFakeFileSystem';

export const PDF_PATH = '/documents/original.pdf';

/** Returns the pdf service and what it uses, with `bytes` stored at PDF_PATH. */
export function createPdfServices(bytes, { totalMemory = 6e9 } = {}) {
  const services = {
    fileSystem: createFakeFileSystem({ [PDF_PATH]: bytes }),
    assetReader: nodeAssetReader,
    deviceInfo: { getTotalMemory: async () => totalMemory },
  };
  return { ...services, pdf: createPdfService(services) };
}

export function openPdf(bytes) {
  return createPdfServices(bytes).pdf.openDocument(PDF_PATH);
}

export async function readPageContent(bytes, pageNumber = 1) {
  const reader = await openPdf(bytes);
  return reader.getPageContent(pageNumber).finally(reader.close);
}

/** Generates one `page` as buildPdf does, and extracts its content. */
export async function generatePageContent(page) {
  return readPageContent(await buildPdf({ pages: [page] }));
}

export function buildExportRequest(fields) {
  return {
    path: PDF_PATH,
    title: 'Biology',
    lookId: 'paper',
    pdfPages: [],
    tabletPages: [],
    ...fields,
  };
}

/** Exports `bytes` with the request `fields`, and returns the bytes of the copy. */
export async function exportPdf(bytes, fields) {
  const { pdf, fileSystem } = createPdfServices(bytes);
  return fileSystem.files.get(
    await pdf.exportDocument(buildExportRequest(fields)),
  );
}

/** Calls `read` with pdf.js's document for `bytes`. */
export async function inspectPdf(bytes, read) {
  const { readDocument, close } = await openPdfFile(
    createPdfServices(bytes),
    PDF_PATH,
  );
  return readDocument(read).finally(close);
}

/** Returns { color, blendMode, opacity, box } for each path that a page paints. */
export async function readPaintedPaths(bytes, pageNumber = 1) {
  const { OPS, Util } = await loadPdfjs();
  return inspectPdf(bytes, async pdfDocument => {
    const page = await pdfDocument.getPage(pageNumber);
    const { fnArray, argsArray } = await page.getOperatorList();
    const paths = [];
    const savedStates = [];
    let state = { matrix: page.getViewport({ scale: 1 }).transform };
    const updateState = changes => (state = { ...state, ...changes });
    const handlers = {
      [OPS.save]: () => savedStates.push(state),
      [OPS.restore]: () => (state = savedStates.pop() ?? state),
      [OPS.transform]: (...matrix) =>
        updateState({ matrix: Util.transform(state.matrix, matrix) }),
      [OPS.setFillRGBColor]: color => updateState({ color }),
      [OPS.setStrokeRGBColor]: color => updateState({ color }),
      [OPS.setGState]: entries => updateState(Object.fromEntries(entries)),
      [OPS.constructPath]: (paintOperator, data, [x, y, right, top]) =>
        paths.push({
          color: state.color?.toUpperCase(),
          blendMode: state.BM,
          opacity: state.ca,
          box: transformBox(state.matrix, {
            x,
            y,
            width: right - x,
            height: top - y,
          }),
        }),
    };
    fnArray.forEach((operator, index) =>
      handlers[operator]?.(...(argsArray[index] ?? [])),
    );
    return paths;
  });
}
