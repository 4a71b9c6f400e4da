import { createCollection, readHeaders } from './collections';
import { getPageKey, getPageRef } from './pageRefs';
import { assertFieldTypes, limitRecordSize } from './recordFields';
import { sortChunks } from './strokeChunks';

const ANSWER_FORMAT = {
  getId: answer => answer.id,
  encode: limitRecordSize,
  decode(answer) {
    assertFieldTypes(answer, {
      id: 'string',
      text: 'string',
      originX: 'number',
      originY: 'number',
      width: 'number',
      height: 'number',
    });
    // An answer stored as queued or writing was cut off when the app quit.
    return answer.state === 'done' ? answer : { ...answer, state: 'failed' };
  },
};

/** The pageRef fields are omitted, since the key holds them. */
function encodeStroke({ id, tool, color, width, createdAt, points }) {
  return {
    id,
    tool,
    color,
    width,
    createdAt,
    points: points.map(({ x, y, pressure, t }) => [x, y, pressure, t]),
  };
}

function decodePoint(tuple) {
  // Indexing avoids the iterator that array destructuring creates for each point.
  const point = { x: tuple[0], y: tuple[1], pressure: tuple[2], t: tuple[3] };
  if (!Number.isFinite(point.x + point.y + point.pressure + point.t)) {
    throw new TypeError(`point ${tuple} is not four finite numbers`);
  }
  return point;
}

function decodeStroke(value, pageRef) {
  assertFieldTypes(value, { id: 'string', color: 'string', width: 'number' });
  if (value.points.length === 0) {
    throw new RangeError(`stroke ${value.id} has no points`);
  }
  return { ...value, ...pageRef, points: value.points.map(decodePoint) };
}

function createChunkFormat(pageRef) {
  let chunkCount = 0;
  return {
    getId: chunk => chunk.index,
    encode: chunk => chunk.strokes.map(encodeStroke),
    decode(values) {
      if (values.length === 0) {
        throw new RangeError('chunk has no strokes');
      }
      const strokes = values.map(value => decodeStroke(value, pageRef));
      return { index: chunkCount++, strokes };
    },
  };
}

/**
 * Reads one page of ink. Returns its `content`, { strokeChunks, answers }, and
 * `saveChanges`, which rewrites only the chunks and answers that differ.
 */
export async function openInkPage(database, pageRef) {
  const strokesKey = `${getPageKey(pageRef)}/strokes`;
  const answersKey = `${getPageKey(pageRef)}/answers`;
  const [strokesHeader, answersHeader] = await readHeaders(database, [
    strokesKey,
    answersKey,
  ]);
  const chunkCollection = createCollection(database, {
    key: strokesKey,
    format: createChunkFormat(getPageRef(pageRef)),
    storedHeader: strokesHeader,
  });
  const answerCollection = createCollection(database, {
    key: answersKey,
    format: ANSWER_FORMAT,
    storedHeader: answersHeader,
  });
  const [chunks, answers] = await Promise.all([
    chunkCollection.readStoredRecords(),
    answerCollection.readStoredRecords(),
  ]);

  function saveChanges(previous, next) {
    chunkCollection.saveChanges(previous.strokeChunks, next.strokeChunks);
    answerCollection.saveChanges(previous.answers, next.answers);
  }

  return {
    content: { strokeChunks: sortChunks(chunks), answers },
    saveChanges,
  };
}
