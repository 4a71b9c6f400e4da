import { screen } from '@testing-library/react-native';
import { installFakeTimers } from '../../support/fakeTimers';
import { pressButton } from '../../support/userActions';
import {
  ANSWER_TEXT,
  askByHand,
  renderWithFakeAnswers,
  submitQuestionText,
  waitForAnswer,
} from './tabletSession';

installFakeTimers();

let services;
beforeEach(async () => {
  ({ services } = await renderWithFakeAnswers());
  await askByHand();
  await pressButton('capital of France, options');
});

test('the menu names what answered', () => {
  expect(screen.getByText(/^Answered by \w+/)).toBeOnTheScreen();
});

test('Copy puts the answer on the clipboard', async () => {
  await pressButton('Copy');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(ANSWER_TEXT);
});

test('Delete removes the answer, and undo restores it', async () => {
  await pressButton('Delete');
  expect(screen.queryByLabelText(ANSWER_TEXT)).not.toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByLabelText(ANSWER_TEXT)).toBeOnTheScreen();
});

test('Edit question replaces the answer and its caption', async () => {
  await pressButton('Edit question');

  await submitQuestionText('capital of Spain');
  await waitForAnswer();

  expect(
    screen.getByRole('button', { name: /, options$/ }),
  ).toHaveAccessibleName('capital of Spain, options');
});
