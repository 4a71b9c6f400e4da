import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderDocument } from '../../../support/renderDocument';
import { pressButton } from '../../../support/userActions';

async function searchDocument(query, expectedSummary) {
  await renderDocument();
  await pressButton('Search');
  await fireEventAsync.changeText(
    screen.getByLabelText('Search this document'),
    query,
  );
  return screen.findByText(expectedSummary);
}

function countHighlights() {
  return screen.queryAllByTestId('search-highlight').length;
}

test('a query that is nowhere has no matches', async () => {
  expect(await searchDocument('(.*', 'No matches')).toBeOnTheScreen();
});

test('a chosen match is highlighted on its page', async () => {
  await searchDocument('roots', '1 match');

  await pressButton(/^Page 1: /);

  expect(countHighlights()).toBe(1);
});

test('the match before the first is the last, on its own page', async () => {
  await searchDocument('water', /^\d+ matches$/);
  await pressButton(/^Page 1: /);

  await pressButton('Previous match');

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('ending the search removes its highlights', async () => {
  await searchDocument('roots', '1 match');
  await pressButton(/^Page 1: /);

  await pressButton('End search');

  expect(countHighlights()).toBe(0);
});
