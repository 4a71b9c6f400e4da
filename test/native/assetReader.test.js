import { selectPlatform } from './support/nativeModules';
import { NativeModules } from 'react-native';
import { getLastUpdateTime } from 'react-native-device-info';
import { createAssetReader } from '../../src/native/assetReader';
import { createFileSystem } from '../../src/native/fileSystem';

// The library caches the time for the life of the process, and these tests relaunch the app.
jest.mock('react-native-device-info', () => ({ getLastUpdateTime: jest.fn() }));

const { FileAccess } = NativeModules;
const ASSET_NAME = 'words/list.txt';

function launchReader() {
  return createAssetReader(createFileSystem());
}

function installApk(assetText, installTime = 1) {
  FileAccess.disk.apkAssets.set(`data/${ASSET_NAME}`, Buffer.from(assetText));
  getLastUpdateTime.mockResolvedValue(installTime);
}

test('iOS reads a range straight from the app bundle', async () => {
  const bundlePath = `/Quillback.app/data/${ASSET_NAME}`;
  FileAccess.disk.files.set(bundlePath, Buffer.of(1, 2, 3, 4));

  const bytes = await launchReader().readAssetRange(ASSET_NAME, 1, 2);

  expect([...bytes]).toEqual([2, 3]);
});

describe('on Android', () => {
  selectPlatform('android');

  test('a whole asset is read without padding', async () => {
    installApk('abc');

    const bytes = await launchReader().readAsset(ASSET_NAME);

    expect([...bytes]).toEqual([97, 98, 99]);
  });

  test('concurrent reads share one copy', async () => {
    installApk('abc');
    const reader = launchReader();

    await Promise.all(
      [0, 1, 2].map(offset => reader.readAssetRange(ASSET_NAME, offset, 1)),
    );

    expect(FileAccess.cpAsset).toHaveBeenCalledTimes(1);
  });

  test('the next launch reuses the copy', async () => {
    installApk('café');
    await launchReader().readAssetText(ASSET_NAME);

    expect(await launchReader().readAssetText(ASSET_NAME)).toBe('café');
    expect(FileAccess.cpAsset).toHaveBeenCalledTimes(1);
  });

  test('an update replaces the copy', async () => {
    installApk('old', 1);
    await launchReader().readAssetText(ASSET_NAME);

    installApk('new', 2);

    expect(await launchReader().readAssetText(ASSET_NAME)).toBe('new');
    expect(FileAccess.disk.files.size).toBe(1);
  });

  test.each([
    { scope: 'the same launch', getNextReader: reader => reader },
    { scope: 'the next launch', getNextReader: launchReader },
  ])('a half-written copy is redone in $scope', async ({ getNextReader }) => {
    installApk('complete');
    const reader = launchReader();
    FileAccess.disk.freeSpace = 4;
    await expect(reader.readAssetText(ASSET_NAME)).rejects.toMatchObject({
      code: 'no-space',
    });

    FileAccess.disk.freeSpace = 100;

    expect(await getNextReader(reader).readAssetText(ASSET_NAME)).toBe(
      'complete',
    );
  });
});
