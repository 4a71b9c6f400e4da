import { selectPlatform } from './support/nativeModules';
import { NativeModules } from 'react-native';
import { createFileSystem } from '../../src/native/fileSystem';

const { FileAccess, ReactNativeBlobUtil } = NativeModules;
const fileSystem = createFileSystem();
const FILE_PATH = '/documents/file.bin';

describe.each(['android', 'ios'])('on %s', platformName => {
  selectPlatform(platformName);

  test('every byte value survives a write and a read', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    await fileSystem.writeFile(FILE_PATH, bytes);

    expect(await fileSystem.readFileRange(FILE_PATH, 0, 256)).toEqual(bytes);
  });

  test.each([
    { offset: 1, length: 1, expected: [2] },
    { offset: 1, length: 10, expected: [2, 3] },
    { offset: 5, length: 10, expected: [] },
  ])(
    'reading $length of 3 bytes from $offset returns $expected',
    async ({ offset, length, expected }) => {
      await fileSystem.writeFile(FILE_PATH, Uint8Array.of(1, 2, 3));

      const bytes = await fileSystem.readFileRange(FILE_PATH, offset, length);

      expect([...bytes]).toEqual(expected);
    },
  );

  test('appending creates the file and then extends it', async () => {
    await fileSystem.appendFile(FILE_PATH, Uint8Array.of(1));
    await fileSystem.appendFile(FILE_PATH, Uint8Array.of(2, 3));

    expect([...FileAccess.disk.files.get(FILE_PATH)]).toEqual([1, 2, 3]);
  });

  test('an append that would fill the disk never reaches the library', async () => {
    await fileSystem.writeFile(FILE_PATH, Uint8Array.of(1));
    FileAccess.disk.freeSpace = 4;

    await expect(
      fileSystem.appendFile(FILE_PATH, new Uint8Array(5)),
    ).rejects.toMatchObject({ code: 'no-space' });
    expect(FileAccess.appendFile).not.toHaveBeenCalled();
  });

  test('a write that fills the disk rejects with no-space', async () => {
    FileAccess.disk.freeSpace = 4;

    await expect(
      fileSystem.writeFile(FILE_PATH, new Uint8Array(5)),
    ).rejects.toMatchObject({ code: 'no-space' });
  });

  test('creating an existing directory is no error', async () => {
    await fileSystem.createDirectory('/cache/exports');
    await fileSystem.createDirectory('/cache/exports');

    expect(await fileSystem.hasFile('/cache/exports')).toBe(true);
  });

  test('creating a directory over a file rejects', async () => {
    await fileSystem.writeFile(FILE_PATH, Uint8Array.of(1));

    await expect(fileSystem.createDirectory(FILE_PATH)).rejects.toThrow(
      'already exists',
    );
  });

  test('deleting a missing file is no error', async () => {
    await expect(fileSystem.deleteFile(FILE_PATH)).resolves.toBeUndefined();
  });

  test('a delete that leaves the file behind rejects', async () => {
    await fileSystem.writeFile(FILE_PATH, Uint8Array.of(1));
    FileAccess.unlink.mockRejectedValue(new Error('EIO'));

    await expect(fileSystem.deleteFile(FILE_PATH)).rejects.toThrow('EIO');
  });

  test('only iOS marks a file as excluded from backup, by a valid URL', async () => {
    await fileSystem.excludeFromBackup('/documents/my model.gguf');

    expect(ReactNativeBlobUtil.excludeFromBackupKey.mock.calls).toEqual(
      platformName === 'ios' ? [['file:///documents/my%20model.gguf']] : [],
    );
  });
});
