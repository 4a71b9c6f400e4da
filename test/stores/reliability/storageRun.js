import fc from 'fast-check';
import {
  createPdfPageRef,
  createTabletPageRef,
  HOME_NOTEBOOK_REF,
} from '../../../src/services/storage/pageRefs';
import { HOME_PAGE_REF } from '../../builders/recordBuilder';
import {
  getDocuments,
  importFile,
  launchStores,
  loadInkPage,
  loadNoteList,
  loadStrokes,
} from '../../support/launchStores';
import { COMMANDS } from './storageCommands';
import { createModel, describeItems } from './storageModel';

const responder = {
  async answerRequest(request, { onText }) {
    onText('Paris.', { tool: 'general', source: 'reference' });
  },
};

const COMMAND_WEIGHTS = {
  drawStroke: 8,
  eraseItem: 4,
  undoChange: 5,
  redoChange: 4,
  askQuestion: 3,
  turnPage: 4,
  evictPages: 1,
  deletePageOrDocument: 1,
  restartApp: 1,
};

export const commandsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    choice: fc.nat(100),
    delayMs: fc.constantFrom(0, 50, 150, 1100),
  }),
  { maxLength: 50, size: 'max' },
);

/** Starts with two Tablet pages and two documents. The first page has an almost full chunk. */
export async function startRun() {
  const session = await launchStores({ responder });
  const [firstId, secondId] = [
    (await importFile(session)).id,
    (await importFile(session)).id,
  ];
  await session.actions.loadNotebook(HOME_NOTEBOOK_REF);
  const pageRefs = [
    HOME_PAGE_REF,
    createTabletPageRef(
      HOME_NOTEBOOK_REF,
      session.actions.addPage(HOME_NOTEBOOK_REF, null),
    ),
    createPdfPageRef(firstId, 1),
    createTabletPageRef({ documentId: firstId, page: 1 }, 0),
    createPdfPageRef(secondId, 1),
  ];
  const model = createModel(pageRefs);
  const states = [];
  const recordState = () =>
    states.push({ time: Date.now(), items: describeItems(model.items) });
  const run = { session, model, pageRefs, states, recordState };

  Array.from({ length: 48 }).forEach(() => COMMANDS.drawStroke(run));
  await COMMANDS.restartApp(run);
  recordState();
  return run;
}

/** Appends the model's state after each command to `run.states`. */
export async function runCommands(run, commands) {
  for (const { name, choice, delayMs } of commands) {
    await COMMANDS[name](run, choice);
    run.recordState();
    await jest.advanceTimersByTimeAsync(delayMs);
  }
}

/** Returns all notes, and the ink of `pageRefs`, in the form of describeItems. */
export async function readItems(session, pageRefs) {
  const items = [];
  for (const pageRef of pageRefs) {
    const strokes = await loadStrokes(session, pageRef);
    const { answers } = await loadInkPage(session, pageRef);
    items.push(
      ...strokes.map(({ id }) => ({ id, type: 'stroke', pageRef })),
      ...answers.map(({ id }) => ({ id, type: 'answer', pageRef })),
    );
  }
  for (const documentId of [
    null,
    ...getDocuments(session).map(({ id }) => id),
  ]) {
    for (const note of await loadNoteList(session, documentId)) {
      items.push({
        id: note.id,
        type: 'note',
        pageRef: createTabletPageRef(note, note.tabletPageIndex),
      });
    }
  }
  return describeItems(items);
}
