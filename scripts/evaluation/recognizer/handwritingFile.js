import { readJsonLines } from '../../support/jsonLines';

/** Reads rows whose strokes are lists of [x, y, milliseconds] as { writer, text, paths }. */
export function readHandwritingFile(filePath) {
  return readJsonLines(filePath).map(({ writer, text, strokes }) => ({
    writer,
    text,
    paths: strokes.map(stroke => stroke.map(([x, y]) => ({ x, y }))),
  }));
}

/** Returns new strokes, for which the recognizer has nothing cached. */
export function createStrokes(paths) {
  return paths.map(points => ({ points }));
}
