import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeAssistant } from '../../../dev/fakes/createFakeAssistant';
import { createFakeRecognizer } from '../../../dev/fakes/createFakeRecognizer';
import { installFakeTimers } from '../../support/fakeTimers';
import { countVisibleStrokes, drawStroke, writeText } from '../../support/ink';
import { pressBack, pressButton } from '../../support/userActions';
import {
  ANSWER_TEXT,
  askByHand,
  renderWithFakeAnswers,
  submitQuestionText,
  waitForAnswer,
} from './tabletSession';

const DOT = [{ x: 100, y: 300 }];
const UNAVAILABLE_TITLE = 'Assistant unavailable on this device';

installFakeTimers();

describe('greeting', () => {
  test('a suggestion asks its question', async () => {
    await renderWithFakeAnswers();

    await pressButton('capital of France');
    await waitForAnswer();

    expect(screen.getByLabelText(ANSWER_TEXT)).toBeOnTheScreen();
  });

  test('it gives way to the first stroke', async () => {
    await renderWithFakeAnswers();
    const greeting = screen.getByLabelText(/^Hello/);

    await drawStroke(DOT);

    expect(greeting).not.toBeOnTheScreen();
  });
});

describe('asking', () => {
  test('a ring shows the countdown', async () => {
    await renderWithFakeAnswers();

    await drawStroke(DOT);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('handwriting is replaced by its answer', async () => {
    await renderWithFakeAnswers();

    await askByHand();

    expect(screen.getByLabelText(ANSWER_TEXT)).toBeOnTheScreen();
    expect(countVisibleStrokes()).toBe(0);
  });

  test('the answer is announced to screen readers', async () => {
    await renderWithFakeAnswers();

    await askByHand();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      ANSWER_TEXT,
    );
  });

  test('in Write, ink stays ink', async () => {
    await renderWithFakeAnswers();
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Write' }));

    await drawStroke(DOT);
    await waitForAnswer();

    expect(countVisibleStrokes()).toBe(1);
  });

  test('a weather answer links to its provider', async () => {
    await renderWithFakeAnswers();

    await pressButton('weather today?');
    await waitForAnswer();

    expect(
      screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' }),
    ).toBeOnTheScreen();
  });

  test('an uncertain reading is asked once the user picks one', async () => {
    await renderWithFakeAnswers({
      recognizer: createFakeRecognizer('21+1|27+7'),
    });
    await askByHand();

    await pressButton('27+7');
    await waitForAnswer();

    expect(
      screen.getByRole('button', { name: '27+7, options' }),
    ).toBeOnTheScreen();
  });
});

describe('typing', () => {
  test('a typed question is answered', async () => {
    await renderWithFakeAnswers();
    await pressButton('Type a question');

    await submitQuestionText('capital of France');
    await waitForAnswer();

    expect(screen.getByLabelText(ANSWER_TEXT)).toBeOnTheScreen();
  });

  test('closing the sheet keeps the typed text', async () => {
    await renderWithFakeAnswers();
    await pressButton('Type a question');
    await fireEventAsync.changeText(
      screen.getByLabelText('Your question'),
      'what is',
    );

    await pressButton('Close');
    await pressButton('Type a question');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(
      'what is',
    );
  });

  test('a question over 500 characters is refused with a message', async () => {
    await renderWithFakeAnswers();
    await pressButton('Type a question');

    await submitQuestionText('x'.repeat(501));

    expect(
      screen.getByText('Please keep it under 500 characters.'),
    ).toBeOnTheScreen();
  });
});

describe('without an assistant', () => {
  function renderWithoutAssistant() {
    return renderWithFakeAnswers({
      assistant: createFakeAssistant({ isMissing: true }),
    });
  }

  test('a card says so and the ink is kept', async () => {
    await renderWithoutAssistant();

    await drawStroke(DOT);
    await waitForAnswer();

    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
    expect(countVisibleStrokes()).toBe(1);
  });

  test('the back button closes the card', async () => {
    const { services } = await renderWithoutAssistant();
    await askByHand();
    const title = screen.getByText(UNAVAILABLE_TITLE);

    await pressBack(services);

    expect(title).not.toBeOnTheScreen();
  });
});

describe('pager', () => {
  test('an added page is blank', async () => {
    await renderWithFakeAnswers();
    await drawStroke(DOT);

    await pressButton('Add tablet page');

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
    expect(countVisibleStrokes()).toBe(0);
  });

  test('a page is deleted only after confirmation', async () => {
    await renderWithFakeAnswers();
    await drawStroke(DOT);

    await pressButton('Delete tablet page 1 of 1');
    await pressButton('Cancel');
    expect(countVisibleStrokes()).toBe(1);
    await pressButton('Delete tablet page 1 of 1');
    await pressButton('Delete');
    expect(countVisibleStrokes()).toBe(0);
  });
});

describe('Transcribe', () => {
  test('ink is not asked', async () => {
    await renderWithFakeAnswers();
    await pressButton('Transcribe');

    await drawStroke(DOT);
    await waitForAnswer();

    expect(countVisibleStrokes()).toBe(1);
  });

  test('Done shows the copied text in a toast', async () => {
    await renderWithFakeAnswers({ recognizer: createFakeRecognizer('hello') });
    await pressButton('Transcribe');
    await writeText('ab');

    await pressButton('Done');

    expect(screen.getByText('hello')).toBeOnTheScreen();
  });

  test('Done says when nothing was recognized', async () => {
    await renderWithFakeAnswers({ recognizer: createFakeRecognizer('') });
    await pressButton('Transcribe');
    await drawStroke(DOT);

    await pressButton('Done');

    expect(screen.getByText('Nothing recognized')).toBeOnTheScreen();
  });
});
