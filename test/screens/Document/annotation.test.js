import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPdfPageRef } from '../../../src/services/storage/pageRefs';
import { INK_PALETTE } from '../../../src/theme/inkPalette';
import { buildLinePoints } from '../../builders/inkBuilder';
import { countVisibleStrokes } from '../../support/ink';
import { loadStrokes } from '../../support/launchStores';
import {
  drawOnPdf,
  renderDocument,
  waitForPdfPage,
} from '../../support/renderDocument';
import { pressButton } from '../../support/userActions';

function drawLine(y) {
  return drawOnPdf(buildLinePoints({ x: 400, y }, { x: 100, y }));
}

test('the eraser removes a whole stroke', async () => {
  await renderDocument();
  await drawLine(300);
  await drawLine(400);

  await pressButton('Eraser');
  await drawOnPdf([{ x: 200, y: 300 }]);

  expect(countVisibleStrokes('pdf')).toBe(1);
});

test('the chosen color and width apply to the next stroke', async () => {
  const session = await renderDocument();
  const color = INK_PALETTE.pen.colors.at(-1);
  const width = INK_PALETTE.pen.widths.at(-1);
  await pressButton('Pen');
  await fireEventAsync.press(screen.getByRole('radio', { name: color.label }));
  await fireEventAsync.press(screen.getByRole('radio', { name: width.label }));

  await drawLine(300);

  const [stroke] = await loadStrokes(
    session,
    createPdfPageRef(session.document.id, 1),
  );
  expect(stroke).toMatchObject({ color: color.value, width: width.value });
});

test('drawing closes the tool options', async () => {
  await renderDocument();
  await pressButton('Pen');

  await drawLine(300);

  expect(screen.queryByRole('radio', { name: 'Thin' })).not.toBeOnTheScreen();
});

test('with the read tool, a swipe turns the page', async () => {
  await renderDocument();
  await pressButton('Read');

  await drawLine(300);

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('undo turns to the page of the change', async () => {
  await renderDocument();
  await drawLine(300);
  await pressButton('Next PDF page');
  await waitForPdfPage(2);

  await pressButton('Undo');

  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
});

test('undo is announced', async () => {
  await renderDocument();
  await drawLine(300);

  await pressButton('Undo');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Undid stroke on page 1',
  );
});
