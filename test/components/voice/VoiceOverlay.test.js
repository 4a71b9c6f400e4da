import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Button } from '../../../src/components/common/Button';
import { useDictation } from '../../../src/components/voice/useDictation';
import { VoiceOverlay } from '../../../src/components/voice/VoiceOverlay';
import { ServiceError } from '../../../src/services/errors';
import { createFakePermissions } from '../../fakes/createFakePermissions';
import { changeAppState } from '../../support/changeAppState';
import { createTestServices } from '../../support/createTestServices';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import { renderApp } from '../../support/renderApp';
import { renderWithProviders } from '../../support/renderWithProviders';
import { pressBack, pressButton } from '../../support/userActions';

installFakeTimers();

/** A Dictation whose events the test emits. */
function createManualDictation() {
  const session = { stop: jest.fn(), cancel: jest.fn() };
  const start = jest.fn(() => session);

  function emitEvent(listenerName, payload) {
    const [listeners] = start.mock.lastCall;
    return act(async () => listeners[listenerName](payload));
  }

  return { start, session, emitEvent };
}

function DictationScreen({ onText }) {
  const dictation = useDictation({ onText });
  return (
    <>
      <Button label="Dictate" onPress={dictation.startListening} />
      <VoiceOverlay dictation={dictation} confirmLabel="Ask" />
    </>
  );
}

async function pressDictate(permissions = createFakePermissions()) {
  const dictation = createManualDictation();
  const services = createTestServices({ dictation, permissions });
  const onText = jest.fn();
  await renderWithProviders(<DictationScreen onText={onText} />, { services });
  await pressButton('Dictate');
  return { ...dictation, services, onText };
}

async function startListening() {
  const context = await pressDictate();
  await context.emitEvent('onStart');
  return context;
}

function getTallestBarHeight() {
  const bars = screen.getAllByTestId('level-bar', {
    includeHiddenElements: true,
  });
  return Math.max(...bars.map(bar => getAnimatedStyle(bar).height));
}

describe('listening', () => {
  test('the indicator waits for the microphone to open', async () => {
    const { emitEvent } = await pressDictate();
    expect(screen.queryByText('Listening…')).not.toBeOnTheScreen();

    await emitEvent('onStart');

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('the bars follow the level', async () => {
    const { emitEvent } = await startListening();
    const silentHeight = getTallestBarHeight();

    await emitEvent('onLevel', 1);
    await advanceTime(300);

    expect(getTallestBarHeight()).toBeGreaterThan(4 * silentHeight);
  });

  test('the final text is passed on', async () => {
    const { emitEvent, onText } = await startListening();

    await emitEvent('onFinal', ' capital of France ');

    expect(onText.mock.calls).toEqual([['capital of France']]);
  });

  test('the confirm button asks the recognizer for its final text', async () => {
    const { session } = await startListening();

    await pressButton('Ask');

    expect(session.stop).toHaveBeenCalledTimes(1);
  });

  test('a second tap starts no second session', async () => {
    const { start } = await startListening();

    await pressButton('Dictate');

    expect(start).toHaveBeenCalledTimes(1);
  });

  test('Cancel discards the words', async () => {
    const { emitEvent, onText } = await startListening();
    await emitEvent('onPartial', 'capital of');

    await pressButton('Cancel');

    expect(onText).not.toHaveBeenCalled();
  });
});

describe('the microphone closes', () => {
  test.each([
    ['on Cancel', () => pressButton('Cancel')],
    ['on the back button', services => pressBack(services)],
    ['on leaving the app', () => changeAppState('background')],
    ['when its screen unmounts', () => screen.unmountAsync()],
  ])('%s', async (_, leave) => {
    const { session, services } = await startListening();

    await leave(services);

    expect(session.cancel).toHaveBeenCalledTimes(1);
  });

  test.each(['Settings', 'Notes'])('on opening %s', async buttonName => {
    const dictation = createManualDictation();
    await renderApp({ dictation });
    await pressButton('Dictate');

    await pressButton(buttonName);

    expect(dictation.session.cancel).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  test('a denial links to the system settings', async () => {
    const permissions = createFakePermissions({ microphone: 'denied' });
    await pressDictate(permissions);

    await pressButton('Open Settings');

    expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test.each(['denied', 'unavailable'])(
    'the microphone stays closed when it is %s',
    async status => {
      const { start } = await pressDictate(createFakePermissions({}, status));

      expect(start).not.toHaveBeenCalled();
    },
  );

  test('a denial that only the recognizer reports gives the reason', async () => {
    const { emitEvent } = await pressDictate();

    await emitEvent('onError', new ServiceError('permission-denied'));

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  test('a grant after the screen has closed starts nothing', async () => {
    const permissions = createFakePermissions();
    permissions.requestPermission = () =>
      new Promise(resolve => setTimeout(resolve, 1000, 'granted'));
    const { start } = await pressDictate(permissions);

    await screen.unmountAsync();
    await advanceTime(1000);

    expect(start).not.toHaveBeenCalled();
  });
});

describe('failure', () => {
  test.each([
    ['no-speech', 'I didn’t hear anything'],
    ['unavailable-offline', 'Dictation isn’t available offline'],
    ['interrupted', 'Listening was interrupted'],
    ['failed', 'Dictation stopped working'],
  ])('%s is explained', async (code, expectedTitle) => {
    const { emitEvent } = await startListening();

    await emitEvent('onError', new ServiceError(code));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a blank final text counts as no speech', async () => {
    const { emitEvent } = await startListening();

    await emitEvent('onFinal', ' ');

    expect(screen.getByText('I didn’t hear anything')).toBeOnTheScreen();
  });

  test('Try again starts a new session', async () => {
    const { emitEvent, start } = await startListening();
    await emitEvent('onError', new ServiceError('no-speech'));

    await pressButton('Try again');

    expect(start).toHaveBeenCalledTimes(2);
  });

  test('the words heard before an interruption can still be confirmed', async () => {
    const { emitEvent, onText } = await startListening();
    await emitEvent('onPartial', 'buy milk');
    await emitEvent('onError', new ServiceError('interrupted'));

    await pressButton('Ask');

    expect(onText.mock.calls).toEqual([['buy milk']]);
  });
});
