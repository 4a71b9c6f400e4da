import { Platform } from 'react-native';
import { getLastUpdateTime } from 'react-native-device-info';
import { Dirs, FileSystem } from 'react-native-file-access';
import { rethrowWriteError } from './fileSystem';

/** Both native projects bundle build/assets/data/ under this name. */
const BUNDLED_DIRECTORY = 'data';

/** Shares one promise per key among all callers. A rejected promise is dropped, so it is retried. */
function memoizeAsync(loadValue) {
  const promises = new Map();
  return function getValue(key) {
    if (!promises.has(key)) {
      const promise = loadValue(key);
      promises.set(key, promise);
      promise.catch(() => promises.delete(key));
    }
    return promises.get(key);
  };
}

/**
 * Returns a function that resolves an asset's name to a readable path on Android, where an asset
 * is an entry of the APK and has to be copied out first.
 */
function createAssetExtractor(fileSystem) {
  const rootDirectory = `${fileSystem.documentsDirectory}/extracted-assets`;

  const prepareDirectory = memoizeAsync(async () => {
    // Unlike the version number, the update time changes with every install of a new build.
    const installId = String(await getLastUpdateTime());
    await fileSystem.createDirectory(`${rootDirectory}/${installId}`);
    for (const entryName of await FileSystem.ls(rootDirectory)) {
      if (entryName !== installId) {
        await fileSystem.deleteFile(`${rootDirectory}/${entryName}`);
      }
    }
    return `${rootDirectory}/${installId}`;
  });

  return memoizeAsync(async name => {
    const path = `${await prepareDirectory()}/${encodeURIComponent(name)}`;
    if (!(await fileSystem.hasFile(path))) {
      // The rename is atomic, so an interrupted copy never has the final name.
      const partialPath = `${path}.partial`;
      await FileSystem.cpAsset(
        `${BUNDLED_DIRECTORY}/${name}`,
        partialPath,
      ).catch(rethrowWriteError);
      await FileSystem.mv(partialPath, path);
    }
    return path;
  });
}

function getBundlePath(name) {
  return `${Dirs.MainBundleDir}/${BUNDLED_DIRECTORY}/${name}`;
}

export function createAssetReader(fileSystem) {
  const resolvePath =
    Platform.OS === 'android'
      ? createAssetExtractor(fileSystem)
      : getBundlePath;

  async function readAssetRange(name, offset, length) {
    return fileSystem.readFileRange(await resolvePath(name), offset, length);
  }

  return {
    readAssetRange,
    readAsset: name => readAssetRange(name, 0, Infinity),
    readAssetText: async name => FileSystem.readFile(await resolvePath(name)),
  };
}
