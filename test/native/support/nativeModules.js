// Replaces only the native half of each device library, so that the libraries' own JavaScript runs
// in the tests. Import it before any adapter: libraries look their module up when they load.
import { randomBytes } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { createFileAccessModule } from './createFileAccessModule';

function createMockModule(...methodNames) {
  return Object.fromEntries(
    ['addListener', 'removeListeners', ...methodNames].map(methodName => [
      methodName,
      jest.fn(),
    ]),
  );
}

function createAsyncStorageModule() {
  const databases = { quillback: new Map(), 'permission-refusals': new Map() };
  return {
    databases,
    getKeys: async name => [...databases[name].keys()],
    getValues: async (name, keys) =>
      keys.map(key => ({ key, value: databases[name].get(key) ?? null })),
    setValues: async (name, entries) =>
      entries.forEach(({ key, value }) => databases[name].set(key, value)),
    removeValues: async (name, keys) =>
      keys.forEach(key => databases[name].delete(key)),
  };
}

function createNativeModules() {
  return {
    CalendarReaderModule: createMockModule('readEvents'),
    DictationModule: createMockModule(
      'startSession',
      'stopRecording',
      'releaseSession',
    ),
    StylusHapticsModule: createMockModule('playTap'),
    FileAccess: createFileAccessModule(),
    ReactNativeBlobUtil: {
      ...createMockModule('excludeFromBackupKey', 'fetchBlob', 'fetchBlobForm'),
      getConstants: () => ({}),
    },
    RNAsyncStorage: createAsyncStorageModule(),
    RNCClipboard: createMockModule('setString'),
    RNCGeolocation: createMockModule('setConfiguration', 'getCurrentPosition'),
    RNCNetInfo: createMockModule('configure', 'getCurrentState'),
    RNDeviceInfo: {
      ...createMockModule(),
      appVersion: '1.2.3',
      getLastUpdateTime: async () => 1,
      getTotalMemory: async () => 2 ** 33,
    },
    RNDocumentPicker: createMockModule('pick'),
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNHapticFeedback: createMockModule('trigger'),
    RNPermissions: createMockModule('check', 'request', 'openSettings'),
    RNShare: {
      ...createMockModule('open', 'isBase64File'),
      getConstants: () => ({}),
    },
  };
}

/** Libraries keep a reference to their module, so its members are replaced and not the object. */
function resetNativeModules() {
  for (const [name, members] of Object.entries(createNativeModules())) {
    NativeModules[name] = Object.assign(NativeModules[name] ?? {}, members);
  }
}

resetNativeModules();
beforeEach(resetNativeModules);

/** Runs each test of the enclosing describe block with `Platform.OS` set to `platformName`. */
export function selectPlatform(platformName) {
  let replacedProperty;
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(Platform, 'OS', platformName);
  });
  afterEach(() => replacedProperty.restore());
}

/** Returns an error as JavaScript receives it from a rejected native promise. */
export function createNativeError(code) {
  return Object.assign(new Error(`native error ${code}`), { code });
}
