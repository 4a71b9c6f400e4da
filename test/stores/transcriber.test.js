import { createTranscriber } from '../../src/stores/transcriber';
import { buildDrawing } from '../builders/inkBuilder';
import { HOME_PAGE_REF } from '../builders/recordBuilder';
import { installFakeTimers } from '../support/fakeTimers';
import { loadStrokes } from '../support/launchStores';
import {
  advanceClock,
  launchQuestionSession,
} from '../support/questionSession';

installFakeTimers();

let session;
let recognizer;
let clipboard;
let transcriber;
beforeEach(async () => {
  session = await launchQuestionSession();
  recognizer = {
    read: jest.fn().mockResolvedValue({ text: 'buy milk\nand tea' }),
  };
  clipboard = { copyText: jest.fn() };
  transcriber = createTranscriber(session.stores, { recognizer, clipboard });
});

function drawDot() {
  return session.actions.addStroke(
    HOME_PAGE_REF,
    buildDrawing([{ x: 40, y: 200 }]),
  );
}

test('the text is copied with its line breaks', async () => {
  transcriber.addStroke(drawDot());

  await transcriber.copyText();

  expect(clipboard.copyText).toHaveBeenCalledWith('buy milk\nand tea');
});

test('only the strokes of Transcribe mode are cleared', async () => {
  const earlierStroke = drawDot();
  transcriber.addStroke(drawDot());

  await transcriber.copyText();

  expect(await loadStrokes(session, HOME_PAGE_REF)).toEqual([earlierStroke]);
});

test('one undo restores the cleared strokes', async () => {
  const strokes = [drawDot(), drawDot()];
  strokes.forEach(transcriber.addStroke);
  await transcriber.copyText();

  session.actions.undoChange(null);

  expect(await loadStrokes(session, HOME_PAGE_REF)).toEqual(strokes);
});

test('unrecognized ink leaves the clipboard unchanged', async () => {
  recognizer.read.mockResolvedValue({ text: '' });
  transcriber.addStroke(drawDot());

  await transcriber.copyText();

  expect(clipboard.copyText).not.toHaveBeenCalled();
});

test('the ink stays when the clipboard fails', async () => {
  clipboard.copyText.mockRejectedValue(new Error('clipboard is unavailable'));
  transcriber.addStroke(drawDot());

  await expect(transcriber.copyText()).rejects.toThrow();

  expect(await loadStrokes(session, HOME_PAGE_REF)).toHaveLength(1);
});

test('reading starts in a pause, before Done', async () => {
  transcriber.addStroke(drawDot());

  await advanceClock(500);

  expect(recognizer.read).toHaveBeenCalledTimes(1);
});
