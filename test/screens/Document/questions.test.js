import {
  act,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { intersectsBox } from '../../../src/ink/geometry';
import { getAnswerBox } from '../../../src/ink/handwriting';
import { createPdfPageRef } from '../../../src/services/storage/pageRefs';
import { selectNoteList } from '../../../src/stores/notesStore';
import { buildLoopPoints } from '../../builders/markBuilder';
import { countVisibleStrokes } from '../../support/ink';
import { getInkPage } from '../../support/launchStores';
import {
  drawOnPdf,
  renderDocument,
  waitForPdfPage,
} from '../../support/renderDocument';
import { pressBack, pressButton } from '../../support/userActions';

const FIRST_LINE_BOX = { x: 66, y: 84, width: 140, height: 24 };
const THIRD_LINE_BOX = { ...FIRST_LINE_BOX, y: 116 };
const BLANK_BOX = { ...FIRST_LINE_BOX, y: 400 };
const ANSWER_TEXT = 'Water crosses a membrane towards the saltier side.';

let session;

beforeEach(async () => {
  session = await renderDocument();
});

async function markPassage(box) {
  await drawOnPdf(buildLoopPoints(box));
  await screen.findByRole('button', { name: 'Explain' });
}

/** Returns the responder's request at `requestIndex`, once it has been made. */
async function waitForRequest(requestIndex = 0) {
  const { requests } = session.responder;
  await waitFor(() => expect(requests).toHaveLength(requestIndex + 1));
  return requests[requestIndex];
}

async function answerRequest(requestIndex) {
  await waitForRequest(requestIndex);
  await act(async () => session.responder.completeAnswer(ANSWER_TEXT));
  await act(async () => session.stores.questions.getState().finishAnswer());
}

function getInk(surface, label) {
  return within(screen.getByTestId(`ink-canvas-${surface}`)).getByLabelText(
    label,
  );
}

describe('the AI button', () => {
  test('asks about the circled text', async () => {
    await markPassage(FIRST_LINE_BOX);

    await pressButton('Explain');

    expect(await waitForRequest()).toMatchObject({
      kind: 'passage',
      passageText: 'Osmosis moves water.',
    });
  });

  test('says when there is no text under the mark', async () => {
    await drawOnPdf(buildLoopPoints(BLANK_BOX));

    expect(await screen.findByText('No text under mark')).toBeOnTheScreen();
  });

  test('appears for a lasso, which leaves no ink', async () => {
    await pressButton('Lasso and ask');

    await markPassage(FIRST_LINE_BOX);

    expect(countVisibleStrokes('pdf')).toBe(0);
  });

  test('goes when its stroke is undone', async () => {
    await markPassage(FIRST_LINE_BOX);

    await pressButton('Undo');

    expect(screen.queryByText('Explain')).not.toBeOnTheScreen();
  });

  test('goes on a page turn', async () => {
    await pressButton('Lasso and ask');
    await markPassage(FIRST_LINE_BOX);

    await pressButton('Next PDF page');
    await waitForPdfPage(2);

    expect(screen.queryByText('Explain')).not.toBeOnTheScreen();
  });
});

describe('an explanation', () => {
  test('is written in the margin', async () => {
    await markPassage(FIRST_LINE_BOX);
    await pressButton('Explain');

    await answerRequest();

    expect(getInk('pdf', ANSWER_TEXT)).toBeOnTheScreen();
  });

  test('avoids the space of one that has not arrived yet', async () => {
    await markPassage(FIRST_LINE_BOX);
    await pressButton('Explain');
    await markPassage(THIRD_LINE_BOX);
    await pressButton('Explain');

    await answerRequest(0);
    await answerRequest(1);

    const { answers } = getInkPage(
      session,
      createPdfPageRef(session.document.id, 1),
    );
    expect(intersectsBox(...answers.map(getAnswerBox))).toBe(false);
  });

  test('that fails raises the sheet with the reason', async () => {
    await markPassage(FIRST_LINE_BOX);
    await pressButton('Explain');
    await waitForRequest();

    await act(async () =>
      session.responder.failAnswer('assistant-unavailable'),
    );

    expect(
      screen.getByText('Assistant unavailable on this device'),
    ).toBeOnTheScreen();
  });
});

describe('an explanation on a page without a margin', () => {
  beforeEach(async () => {
    await pressButton('Next PDF page');
    await waitForPdfPage(2);
    await pressButton('Show the tablet page');
    await pressButton('Add tablet page');
    await markPassage(FIRST_LINE_BOX);
    await pressButton('Explain');
    await answerRequest();
    await pressButton('Read');
  });

  test('goes on the tablet page, with a marker', () => {
    expect(getInk('pdf', 'See answer 1')).toBeOnTheScreen();
    expect(getInk('tablet', ANSWER_TEXT)).toBeOnTheScreen();
  });

  test('is shown by a tap on its marker, even after its note is deleted', async () => {
    const notesState = session.stores.notes.getState();
    const [note] = selectNoteList(notesState, session.document.id).notes;
    await act(() => notesState.deleteNote(note));
    await pressButton('Previous tablet page');
    await pressBack(session.services);

    await pressButton('Show answer 1');

    await waitFor(() =>
      expect(getInk('tablet', ANSWER_TEXT)).toBeOnTheScreen(),
    );
  });

  test('is deleted with its marker after Ask again', async () => {
    await pressButton(/, options$/);
    await pressButton('Ask again');
    await answerRequest(1);

    await pressButton(/, options$/);
    await pressButton(/^Delete/);

    await waitFor(() =>
      expect(screen.queryByLabelText('See answer 1')).not.toBeOnTheScreen(),
    );
  });
});

describe('Summarize', () => {
  test('sends the text of the page', async () => {
    await pressButton('Summarize');

    expect((await waitForRequest()).pageText).toContain('Roots depend on it.');
  });

  test('raises the sheet with the summary', async () => {
    await pressButton('Summarize');

    await answerRequest();

    expect(getInk('tablet', ANSWER_TEXT)).toBeOnTheScreen();
  });

  test('leaves a note that brings the summary back into view', async () => {
    await pressButton('Summarize');
    await answerRequest();
    await pressBack(session.services);
    await pressButton('Next PDF page');
    await pressButton('Notes');

    await fireEventAsync.press(
      await screen.findByText(ANSWER_TEXT, { includeHiddenElements: true }),
    );

    await waitFor(() =>
      expect(getInk('tablet', ANSWER_TEXT)).toBeOnTheScreen(),
    );
  });
});
