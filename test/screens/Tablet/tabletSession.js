import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeAssistant } from '../../../dev/fakes/createFakeAssistant';
import { createFakeRecognizer } from '../../../dev/fakes/createFakeRecognizer';
import { advanceTime } from '../../support/fakeTimers';
import { writeText } from '../../support/ink';
import { renderTablet } from '../../support/renderTablet';
import { pressButton } from '../../support/userActions';

export const ANSWER_TEXT = 'It is Paris, on the Seine.';

/** Covers the countdown, the dissolve and the writing of ANSWER_TEXT. */
const ANSWER_DURATION_MS = 5000;

/** Launches the app on a phone that reads any ink as "capital of France". */
export function renderWithFakeAnswers(serviceOverrides) {
  return renderTablet({
    recognizer: createFakeRecognizer('capital of France'),
    assistant: createFakeAssistant({ text: ANSWER_TEXT }),
    ...serviceOverrides,
  });
}

export function waitForAnswer() {
  return advanceTime(ANSWER_DURATION_MS);
}

export async function askByHand() {
  await writeText('ab');
  await waitForAnswer();
}

export async function submitQuestionText(text) {
  await fireEventAsync.changeText(screen.getByLabelText('Your question'), text);
  await pressButton('Ask');
}
