import { subHours } from 'date-fns';
import { buildNote } from '../../test/builders/recordBuilder';
import { launchStores } from '../../test/support/launchStores';
import { getButton, tapButton } from '../support/app';
import { seedStoredData } from '../support/storedData';
import { scene } from './scene';

const NOTE_COUNT = 500;
const NOTE_VARIANTS = [
  {
    questionText:
      'Why do the leaves of so many trees turn yellow, orange and red in the autumn?',
    answerText:
      'Trees take their green chlorophyll apart before winter. '.repeat(10),
  },
  { kind: 'voice' },
  {
    questionText: 'weather today?',
    answerText: 'It is 18°C and partly cloudy.',
    tool: 'weather',
    source: 'weather',
  },
];

scene('empty', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await tapButton(page, 'Notes');
  await captureScreen('notes-empty');
});

scene(`${NOTE_COUNT} notes`, async ({ page, launchApp, captureScreen }) => {
  const session = await launchStores();
  for (let index = 0; index < NOTE_COUNT; index += 1) {
    session.actions.addNote(
      buildNote({
        ...NOTE_VARIANTS[index % NOTE_VARIANTS.length],
        createdAt: subHours(new Date(), 4 * index).toISOString(),
      }),
    );
  }
  await launchApp();
  await seedStoredData(page, session);
  await tapButton(page, 'Notes');
  await getButton(page, 'Note details').first().waitFor();
  await captureScreen('notes-list');
  await getButton(page, 'Note details').first().click();
  await captureScreen('notes-details');
  await tapButton(page, 'Delete note');
  await captureScreen('notes-deleted');
});
