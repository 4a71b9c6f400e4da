import { selectPlatform } from './native/support/nativeModules';
import { readdirSync, readFileSync } from 'node:fs';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import { ASSET_DIRECTORY, getAssetPath } from '../scripts/support/assetFiles';
import { createDeviceServices } from '../src/native/createDeviceServices';
import { createServices } from '../src/services/createServices';
import { createTestServices } from './support/createTestServices';
import { advanceTime, installFakeTimers } from './support/fakeTimers';
import { pressButton } from './support/userActions';

// The first screen needs none of these libraries, so loading one fails the tests.
function mockDeferredLibrary() {
  throw new Error('this library must load on first use, not at launch');
}
jest.mock('@cantoo/pdf-lib', () => mockDeferredLibrary());
jest.mock('llama.rn', () => mockDeferredLibrary());
jest.mock('pdfjs-dist', () => mockDeferredLibrary());
jest.mock('react-native-blob-util', () => mockDeferredLibrary());
jest.mock('react-native-pdf', () => mockDeferredLibrary());
jest.mock('react-native-vision-camera', () => mockDeferredLibrary());

const { FileAccess, RNPermissions } = NativeModules;
const ANSWER_DURATION_MS = 30000;

async function launchPhoneApp() {
  await renderAsync(<App services={createServices(createDeviceServices())} />);
  await fireEventAsync(screen.getByTestId('tablet-page'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

async function typeQuestion(text) {
  await pressButton('Type a question');
  await fireEventAsync.changeText(screen.getByLabelText('Your question'), text);
  await fireEventAsync(screen.getByLabelText('Your question'), 'submitEditing');
  await advanceTime(ANSWER_DURATION_MS);
}

installFakeTimers();
beforeEach(() => {
  RNPermissions.check.mockResolvedValue('denied');
  for (const name of readdirSync(ASSET_DIRECTORY)) {
    const content = readFileSync(getAssetPath(name));
    FileAccess.disk.apkAssets.set(`data/${name}`, content);
    FileAccess.disk.files.set(`/Quillback.app/data/${name}`, content);
  }
});

test('the entry point registers an app that opens on the Tablet', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [[appName, getComponent]] = registerComponent.mock.calls;
  const PhoneApp = getComponent();

  await renderAsync(<PhoneApp />);

  expect(appName).toBe('Quillback');
  expect(
    screen.getByRole('button', { name: 'Type a question' }),
  ).toBeOnTheScreen();
});

test('the phone provides every service that the other tests replace', () => {
  expect(Object.keys(createServices(createDeviceServices()))).toEqual(
    expect.arrayContaining(Object.keys(createTestServices())),
  );
});

describe.each(['android', 'ios'])(
  "with the phone's services on %s",
  platformName => {
    selectPlatform(platformName);

    test('launch requests no permission', async () => {
      await launchPhoneApp();

      expect(RNPermissions.request).not.toHaveBeenCalled();
    });

    test('an answer from the bundled dictionary survives a restart', async () => {
      await launchPhoneApp();
      await typeQuestion('capital of France');
      await screen.unmountAsync();

      await launchPhoneApp();

      expect(screen.getByLabelText(/Paris/)).toBeOnTheScreen();
    });
  },
);
