import { createPdfPageRef } from '../../../src/services/storage/pageRefs';
import { installFakeTimers } from '../../support/fakeTimers';
import { getInkPage, loadNoteList } from '../../support/launchStores';
import {
  getAnswers,
  launchQuestionSession,
  openDocumentPage,
  writeAnswer,
} from '../../support/questionSession';

const PASSAGE = {
  kind: 'passage',
  questionText: 'Explain',
  passageText: 'ATP synthase',
};
const MARGIN_BOX = {
  x: 500,
  y: 200,
  width: 90,
  height: 100,
  lineHeight: 10,
  maxLength: 180,
};
const MARKER_BOX = { x: 480, y: 200, width: 12, height: 12 };

installFakeTimers();

let session;
let notebookRef;
beforeEach(async () => {
  session = await launchQuestionSession();
  notebookRef = await openDocumentPage(session);
});

function getPdfAnswers() {
  return getInkPage(
    session,
    createPdfPageRef(notebookRef.documentId, notebookRef.page),
  ).answers;
}

function explainPassage(fields) {
  return writeAnswer(session, 'An enzyme.', {
    ...PASSAGE,
    notebookRef,
    ...fields,
  });
}

test('a passage is explained in its margin box', async () => {
  await explainPassage({ marginBox: MARGIN_BOX, markerBox: MARKER_BOX });

  expect(getPdfAnswers()).toMatchObject([
    {
      role: 'margin',
      originX: 500,
      originY: 200,
      height: 10,
      text: 'An enzyme.',
    },
  ]);
});

test('the request asks for an answer that fits the margin', async () => {
  await explainPassage({ marginBox: MARGIN_BOX });

  expect(session.responder.requests[0].maxLength).toBe(180);
});

test('the note of a passage names its page', async () => {
  await explainPassage({ marginBox: MARGIN_BOX });

  expect(await loadNoteList(session, notebookRef.documentId)).toMatchObject([
    { kind: 'passage', page: 7, passageText: 'ATP synthase' },
  ]);
});

test('without a margin, the marker and the caption share a number', async () => {
  await explainPassage({ markerBox: MARKER_BOX });
  await explainPassage({ markerBox: MARKER_BOX });

  expect(getPdfAnswers().map(({ text }) => text)).toEqual(['1', '2']);
  expect(getAnswers(session, notebookRef)[1].caption.text).toBe(
    '2. “ATP synthase”',
  );
});
