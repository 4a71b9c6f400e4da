import { createNativeError, selectPlatform } from './support/nativeModules';
import { NativeModules } from 'react-native';
import { createPermissions } from '../../src/native/permissions';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';

const { RNPermissions } = NativeModules;
let refusalStore;
let permissions;

beforeEach(() => {
  refusalStore = createFakeKeyValueStore();
  permissions = createPermissions(refusalStore);
  RNPermissions.check.mockResolvedValue('denied');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])("iOS's result %s reads as %s", async (result, expectedStatus) => {
  RNPermissions.check.mockResolvedValue(result);

  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

test('on iOS the microphone is denied when speech recognition is', async () => {
  RNPermissions.request.mockImplementation(async permission =>
    permission === 'ios.permission.MICROPHONE' ? 'granted' : 'blocked',
  );

  expect(await permissions.requestPermission('microphone')).toBe('denied');
});

test('on iOS a refused microphone is not followed by the speech prompt', async () => {
  RNPermissions.request.mockResolvedValue('blocked');

  await permissions.requestPermission('microphone');

  expect(RNPermissions.request.mock.calls).toEqual([
    ['ios.permission.MICROPHONE'],
  ]);
});

test('a failed prompt resolves with the current status', async () => {
  RNPermissions.request.mockRejectedValue(createNativeError('4097'));

  expect(await permissions.requestPermission('calendar')).toBe('undetermined');
});

test("the settings link opens the app's page", async () => {
  await permissions.openSystemSettings();

  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
});

describe('on Android', () => {
  selectPlatform('android');

  function answerPrompt(result) {
    RNPermissions.request.mockResolvedValue(result);
    return permissions.requestPermission('location');
  }

  test('only coarse location is requested', async () => {
    await answerPrompt('granted');

    expect(RNPermissions.request.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
  });

  test('a permission that was never requested is undetermined', async () => {
    expect(await permissions.checkPermission('location')).toBe('undetermined');
  });

  test.each(['denied', 'blocked'])(
    'a %s prompt reads as denied after a relaunch',
    async result => {
      await answerPrompt(result);

      const { checkPermission } = createPermissions(refusalStore);

      expect(await checkPermission('location')).toBe('denied');
    },
  );

  test('a refused permission can be requested again', async () => {
    await answerPrompt('denied');

    expect(await answerPrompt('granted')).toBe('granted');
  });

  test('an expired grant is undetermined, despite an earlier refusal', async () => {
    await answerPrompt('denied');
    RNPermissions.check.mockResolvedValueOnce('granted');
    await permissions.checkPermission('location');

    expect(await permissions.checkPermission('location')).toBe('undetermined');
  });

  test('a refusal is reported when it cannot be recorded', async () => {
    refusalStore.faults.writeError = new Error('disk is full');

    expect(await answerPrompt('denied')).toBe('denied');
  });

  test('a grant is reported when the record cannot be read', async () => {
    refusalStore.faults.readError = new Error('database is corrupt');
    RNPermissions.check.mockResolvedValue('granted');

    expect(await permissions.checkPermission('location')).toBe('granted');
  });
});
