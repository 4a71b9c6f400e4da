// qpdf and poppler, which share no code with the app's PDF libraries.
import { spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTE_LENGTH = 256 * 1024 * 1024;

/** qpdf's exit codes from best to worst: no problems, warnings, errors. */
const QPDF_EXIT_CODES = [0, 3, 2];

function runTool(command, commandArguments) {
  const result = spawnSync(command, commandArguments.map(String), {
    maxBuffer: MAX_OUTPUT_BYTE_LENGTH,
  });
  if (result.error) {
    throw result.error;
  }
  return result;
}

/** Returns 0 for a sound file, 1 for warnings and 2 for errors. */
export function getProblemLevel(filePath) {
  return QPDF_EXIT_CODES.indexOf(runTool('qpdf', ['--check', filePath]).status);
}

export function extractText(filePath, firstPage, lastPage) {
  const pageRange = ['-f', firstPage, '-l', lastPage];
  return runTool('pdftotext', [...pageRange, filePath, '-']).stdout.toString();
}

/**
 * Renders `box` of the manifest's `page`, and returns the centres of the pixels
 * for which `isMatch(red, green, blue)` is true, in displayed points.
 */
export function findPixels(filePath, { page, box, pixelsPerPoint, isMatch }) {
  const [left, top, width, height] = [box.x, box.y, box.width, box.height].map(
    length => Math.round(length * pixelsPerPoint),
  );
  const { stdout } = runTool('pdftoppm', [
    ...['-f', page.pageNumber, '-l', page.pageNumber],
    // Form fields and comments lie above flattened ink in every viewer.
    ...['-cropbox', '-hide-annotations'],
    // poppler ignores UserUnit.
    ...['-r', 72 * pixelsPerPoint * page.userUnit],
    ...['-x', left, '-y', top, '-W', width, '-H', height],
    filePath,
  ]);
  const samples = stdout.subarray(-3 * width * height);
  const points = [];
  for (let index = 0; index < width * height; index++) {
    if (isMatch(...samples.subarray(3 * index, 3 * index + 3))) {
      points.push({
        x: (left + (index % width) + 0.5) / pixelsPerPoint,
        y: (top + Math.floor(index / width) + 0.5) / pixelsPerPoint,
      });
    }
  }
  return points;
}
