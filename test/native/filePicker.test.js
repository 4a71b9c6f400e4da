import { createNativeError, selectPlatform } from './support/nativeModules';
import { NativeModules } from 'react-native';
import { createFilePicker } from '../../src/native/filePicker';
import { createFileSystem } from '../../src/native/fileSystem';
import { installFakeTimers } from '../support/fakeTimers';

const { FileAccess, RNDocumentPicker } = NativeModules;
const { pickFile, copyPickedFile, discardPickedFile } =
  createFilePicker(createFileSystem());

const FILE_NAME = 'Ch 3: 50% café #2 你好.PDF';
const PICKED_URIS = {
  android: `content://provider/document/${encodeURIComponent(FILE_NAME)}`,
  ios: `file:///inbox/${encodeURIComponent(FILE_NAME)}`,
};
const DESTINATION_PATH = '/documents/id.pdf';

beforeEach(() => {
  FileAccess.disk.files.set(PICKED_URIS.android, Buffer.from('%PDF'));
  FileAccess.disk.files.set(`/inbox/${FILE_NAME}`, Buffer.from('%PDF'));
  RNDocumentPicker.pick.mockResolvedValue([
    { uri: PICKED_URIS.ios, name: FILE_NAME, size: 4 },
  ]);
});

test('a picked file keeps its name and size', async () => {
  expect(await pickFile('pdf')).toEqual({
    uri: PICKED_URIS.ios,
    name: FILE_NAME,
    byteLength: 4,
  });
});

test('a file without metadata can still be picked', async () => {
  RNDocumentPicker.pick.mockResolvedValue([
    { uri: PICKED_URIS.android, name: null, size: null },
  ]);

  expect(await pickFile('pdf')).toMatchObject({
    name: 'Untitled',
    byteLength: null,
  });
});

test.each([
  ['pdf', 'com.adobe.pdf'],
  ['model', 'public.item'],
])('the %s picker lists files of type %s', async (kind, expectedType) => {
  await pickFile(kind);

  expect(RNDocumentPicker.pick.mock.calls[0][0].type).toEqual([expectedType]);
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  '%s resolves with null',
  async code => {
    RNDocumentPicker.pick.mockRejectedValue(createNativeError(code));

    expect(await pickFile('pdf')).toBeNull();
  },
);

test('another picker error rejects', async () => {
  const error = createNativeError('UNABLE_TO_OPEN_FILE_TYPE');
  RNDocumentPicker.pick.mockRejectedValue(error);

  await expect(pickFile('pdf')).rejects.toBe(error);
});

test("iOS leaves no second copy in the picker's inbox", async () => {
  await copyPickedFile({ uri: PICKED_URIS.ios }, DESTINATION_PATH);

  expect(FileAccess.disk.files.has(`/inbox/${FILE_NAME}`)).toBe(false);
});

test('discarding deletes the temporary copy on iOS', async () => {
  await discardPickedFile({ uri: PICKED_URIS.ios });

  expect(FileAccess.disk.files.has(`/inbox/${FILE_NAME}`)).toBe(false);
});

describe.each(['android', 'ios'])('on %s', platformName => {
  selectPlatform(platformName);
  installFakeTimers();

  test('a file whose name has reserved characters is copied', async () => {
    await copyPickedFile({ uri: PICKED_URIS[platformName] }, DESTINATION_PATH);

    expect(String(FileAccess.disk.files.get(DESTINATION_PATH))).toBe('%PDF');
  });
});

describe('with a content URI', () => {
  selectPlatform('android');
  installFakeTimers();
  const pickedFile = { uri: PICKED_URIS.android };

  test("discarding keeps the user's original", async () => {
    await discardPickedFile(pickedFile);

    expect(FileAccess.disk.files.has(pickedFile.uri)).toBe(true);
  });

  test('a copy reports the copied fraction', async () => {
    FileAccess.cp.mockImplementation(() => {
      FileAccess.disk.files.set(DESTINATION_PATH, Buffer.from('%'));
      return new Promise(resolve => setTimeout(resolve, 200));
    });
    const onProgress = jest.fn();

    copyPickedFile(pickedFile, DESTINATION_PATH, { onProgress });
    await jest.runAllTimersAsync();

    expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
  });

  test('a copy rejects with no-space when the disk fills', async () => {
    FileAccess.disk.freeSpace = 1;

    await expect(
      copyPickedFile(pickedFile, DESTINATION_PATH),
    ).rejects.toMatchObject({ code: 'no-space' });
  });
});
