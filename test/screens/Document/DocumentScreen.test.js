import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getDocumentPath } from '../../../src/services/storage/documentFiles';
import {
  layOutDocument,
  pressDocumentRow,
  renderDocument,
  renderLibraryWithDocument,
} from '../../support/renderDocument';
import { pressBack, pressButton } from '../../support/userActions';

const HIDDEN = { includeHiddenElements: true };

function queryKeyboardButton() {
  return screen.queryByRole('button', { name: 'Type a question' });
}

describe('opening', () => {
  test('shows progress until the PDF is open', async () => {
    const { services } = await renderLibraryWithDocument();
    jest
      .spyOn(services.pdf, 'openDocument')
      .mockReturnValue(new Promise(() => {}));

    await pressDocumentRow();

    expect(screen.getByText('Opening…')).toBeOnTheScreen();
  });

  test('says that a deleted file is missing', async () => {
    const { services, document } = await renderLibraryWithDocument();
    await services.fileSystem.deleteFile(
      getDocumentPath(services.fileSystem, document),
    );

    await pressDocumentRow();

    expect(await screen.findByText('This PDF is missing')).toBeOnTheScreen();
  });

  test('succeeds with Try again after a failed read', async () => {
    const { services } = await renderLibraryWithDocument();
    jest
      .spyOn(services.pdf, 'openDocument')
      .mockRejectedValueOnce(new Error('EIO'));
    await pressDocumentRow();

    await pressButton('Try again');
    await layOutDocument();

    expect(screen.getByTestId('ink-canvas-pdf')).toBeOnTheScreen();
  });

  test('closes a PDF that opens after the user has left', async () => {
    const { services } = await renderLibraryWithDocument();
    const { promise, resolve } = Promise.withResolvers();
    jest.spyOn(services.pdf, 'openDocument').mockReturnValue(promise);
    const reader = { close: jest.fn() };
    await pressDocumentRow();
    await pressButton('Back');

    await act(async () => resolve(reader));

    expect(reader.close).toHaveBeenCalledTimes(1);
  });

  test('preloads only the neighbouring page', async () => {
    await renderDocument();

    await screen.findByTestId('pdf-view-2', HIDDEN);

    expect(screen.queryByTestId('pdf-view-3', HIDDEN)).not.toBeOnTheScreen();
  });

  test('a page that cannot be drawn leaves the others readable', async () => {
    await renderDocument();
    await act(async () =>
      screen.getByTestId('pdf-view-1', HIDDEN).props.onError(),
    );
    expect(screen.getByText('Couldn’t show page 1')).toBeOnTheScreen();

    await pressButton('Next PDF page');

    expect(await screen.findByTestId('ink-canvas-pdf')).toBeOnTheScreen();
  });
});

describe('the tablet page', () => {
  test('opens with a tap on the sheet', async () => {
    await renderDocument();

    await pressButton('Show the tablet page');

    expect(queryKeyboardButton()).toBeOnTheScreen();
  });

  test('collapses on Android’s back button', async () => {
    const { services } = await renderDocument();
    await pressButton('Show the tablet page');

    await pressBack(services);

    expect(queryKeyboardButton()).not.toBeOnTheScreen();
  });

  test('is beside the PDF from 700 pt', async () => {
    await renderDocument({ width: 700, height: 900 });

    expect(queryKeyboardButton()).toBeOnTheScreen();
  });
});

describe('go to page', () => {
  async function enterPageNumber(text) {
    await pressButton('Go to page');
    await fireEventAsync.changeText(screen.getByLabelText('Page number'), text);
    await pressButton('Go');
  }

  test('turns to the typed page', async () => {
    await renderDocument();

    await enterPageNumber('3');

    expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen();
  });

  test('refuses a page past the end', async () => {
    await renderDocument();

    await enterPageNumber('4');

    expect(screen.getByText('Enter a page from 1 to 3.')).toBeOnTheScreen();
  });

  test('turns to an entry of the outline', async () => {
    await renderDocument();
    await pressButton('Go to page');

    await fireEventAsync.press(await screen.findByText('Transpiration'));

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });
});
