import { subHours } from 'date-fns';
import { buildTextPdf } from '../test/builders/pdfBuilder';
import { buildNote } from '../test/builders/recordBuilder';
import { importFile, launchStores } from '../test/support/launchStores';
import { getButton, openApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getDocumentRow } from './support/library';
import { seedStoredData } from './support/storedData';
import { swipeRow } from './support/swipeRow';

async function openGeneralNotes(page, notes) {
  const session = await launchStores();
  notes.forEach(session.actions.addNote);
  await openApp(page);
  await seedStoredData(page, session);
  await tapButton(page, 'Notes');
}

test('a swiped note is deleted, and Undo restores it', async ({ page }) => {
  await openGeneralNotes(page, [
    buildNote({ questionText: 'what is osmosis' }),
  ]);
  const row = page.getByRole('button', { name: 'what is osmosis' });

  await swipeRow(row);
  await tapButton(page, 'Delete');
  await expect(page.getByText('No notes yet')).toBeVisible();

  await tapButton(page.getByRole('alert'), 'Undo');
  await expect(row).toBeVisible();
});

test('search finds the oldest of 5,000 notes', async ({ page }) => {
  const notes = Array.from({ length: 5000 }, (_, index) =>
    buildNote({
      questionText: `question #${index}.`,
      createdAt: subHours(new Date(), 5000 - index).toISOString(),
    }),
  );
  await openGeneralNotes(page, notes);

  await page.getByRole('searchbox').fill('#0.');

  await expect(page.getByText('question #0.')).toBeInViewport();
});

test('a document lists only its own notes, and a tap turns to the page', async ({
  page,
}) => {
  const session = await launchStores();
  const { id, title } = await importFile(session, {
    bytes: await buildTextPdf(['One', 'Two', 'Three']),
  });
  session.actions.addNote(buildNote());
  session.actions.addNote(
    buildNote({
      documentId: id,
      page: 3,
      kind: 'summary',
      questionText: 'Summary of page 3',
    }),
  );
  await openApp(page);
  await seedStoredData(page, session);
  await tapButton(page, 'Library');
  await getDocumentRow(page, title).click();
  await tapButton(page, 'Notes');
  await expect(getButton(page, 'Note details')).toHaveCount(1);

  await page.getByText('Summary of page 3').click();

  await expect(page.getByText(/^Page 3 of/)).toBeVisible();
  await expect(getButton(page, 'Close notes')).toBeHidden();
});
