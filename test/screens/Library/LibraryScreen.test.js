import { fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { LibraryScreen } from '../../../src/screens/Library/LibraryScreen';
import { buildNote } from '../../builders/recordBuilder';
import { createTestServices } from '../../support/createTestServices';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import {
  getDocuments,
  importFile,
  launchStores,
} from '../../support/launchStores';
import { renderWithProviders } from '../../support/renderWithProviders';
import { pressButton } from '../../support/userActions';

let session;
let biology;

function getListedTitles() {
  return screen
    .queryAllByRole('button', { name: /^Options for / })
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

function typeText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

async function chooseOption(name) {
  await pressButton('Options for Cell Biology');
  await pressButton(name);
  await advanceTime(500);
}

installFakeTimers();
beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 3, 12));
  const launch = await launchStores();
  biology = await importFile(launch);
  await importFile(launch, {
    fileName: `${'Café (lease)'.normalize('NFD')}.pdf`,
  });
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  launch.actions.recordOpenedPage(biology.id, 87);
  [1, 2].forEach(page =>
    launch.actions.addNote(buildNote({ documentId: biology.id, page })),
  );
  session = await renderWithProviders(<LibraryScreen />, {
    services: createTestServices({
      ...launch.services,
      PdfPageView: () => null,
    }),
    stores: launch.stores,
  });
});

test('the most recently opened document is listed first', () => {
  expect(getListedTitles()).toEqual([
    'Cell Biology',
    expect.stringContaining('lease'),
  ]);
});

test('a row names its page count, last opening and note count', () => {
  expect(
    screen.getByRole('button', {
      name: 'Cell Biology, 600 pages · Opened today, 2 notes',
    }),
  ).toBeOnTheScreen();
});

test('a document that was never opened shows the day of its import', () => {
  expect(screen.getByText('600 pages · Added Jan 3')).toBeOnTheScreen();
});

test('only visible rows mount a PDF view', async () => {
  await fireEventAsync(
    screen.UNSAFE_getByType(FlatList),
    'viewableItemsChanged',
    { viewableItems: [{ key: biology.id }] },
  );

  const pdfViews = screen.UNSAFE_getAllByType(session.services.PdfPageView);
  expect(pdfViews.map(({ props }) => props.path)).toEqual([
    `/documents/${biology.fileUri}`,
  ]);
});

describe('search', () => {
  test.each(['CAFE', '(lease', 'lease café'])(
    '"%s" finds a title, whatever its case, accents and word order',
    async query => {
      await typeText('Search documents', query);

      expect(getListedTitles()).toEqual([expect.stringContaining('lease')]);
    },
  );

  test('says when nothing matches', async () => {
    await typeText('Search documents', '.*');

    expect(screen.getByText('No matching documents')).toBeOnTheScreen();
  });
});

describe('rename', () => {
  beforeEach(() => chooseOption('Rename'));

  test('shows the new title in the list', async () => {
    await typeText('Title', 'Genetics');

    await pressButton('Save');

    expect(getListedTitles()).toContain('Genetics');
  });

  test('asks before discarding a typed title', async () => {
    await typeText('Title', 'Genetics');

    await pressButton('Close');

    expect(screen.getByText('Discard the new title?')).toBeOnTheScreen();
  });

  test('refuses a blank title', async () => {
    await typeText('Title', '  ');

    await pressButton('Save');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  beforeEach(() => chooseOption('Delete'));

  test('first says what will be lost', () => {
    expect(
      screen.getByText(
        'Its annotations and 2 notes are deleted too. This can’t be undone.',
      ),
    ).toBeOnTheScreen();
  });

  test('keeps the document when cancelled', async () => {
    await pressButton('Cancel');

    expect(getDocuments(session)).toHaveLength(2);
  });

  test('removes the row when confirmed', async () => {
    await pressButton('Delete');

    expect(getListedTitles()).toEqual([expect.stringContaining('lease')]);
  });
});
