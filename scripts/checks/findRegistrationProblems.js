import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import {
  ANDROID_DIRECTORY,
  findCaptures,
  IOS_DIRECTORY,
  listUnmet,
  selectFiles,
  XCODE_PROJECT_PATH,
} from './projectFiles';

const BUNDLED_DATA_PATH = 'build/assets/data';
/** A reference to an Android resource, except to AppCompat's, whose names start with abc_. */
const APP_RESOURCE_PATTERN = /@(\w+\/(?!abc_)\w+)/g;

/** Returns the paths that the Xcode project compiles or copies, relative to the repository. */
function listXcodeBuildPaths(files) {
  const { objects } = parseXcodeProject(files.get(XCODE_PROJECT_PATH));
  return Object.values(objects)
    .filter(({ isa }) => /^PBX(Sources|Resources)BuildPhase$/.test(isa))
    .flatMap(phase => phase.files)
    .map(buildFileId => objects[objects[buildFileId].fileRef])
    .map(fileReference => path.posix.join('ios', fileReference.path));
}

function findXcodeProblems(files) {
  const registeredPaths = listXcodeBuildPaths(files);
  // An asset catalog is registered as a whole, and Info.plist by a build setting.
  const expectedPaths = [
    BUNDLED_DATA_PATH,
    ...new Set(
      selectFiles(files, new RegExp(`^${IOS_DIRECTORY}/(?!Info\\.plist)`)).map(
        ({ filePath }) => filePath.replace(/(?<=\.xcassets)\/.*/, ''),
      ),
    ),
  ];
  return listUnmet([
    ...expectedPaths.map(filePath => [
      registeredPaths.includes(filePath),
      `the Xcode project does not build ${filePath}`,
    ]),
    ...registeredPaths.map(filePath => [
      expectedPaths.includes(filePath),
      `the Xcode project builds ${filePath}, which does not exist`,
    ]),
  ]);
}

function findAssetCatalogProblems(files) {
  const listedPaths = selectFiles(files, /\/Contents\.json$/).flatMap(
    ({ filePath, text }) =>
      (JSON.parse(text).images ?? [])
        .filter(image => image.filename)
        .map(image => path.posix.join(filePath, '..', image.filename)),
  );
  return listUnmet([
    ...listedPaths.map(filePath => [
      files.has(filePath),
      `the asset catalog lists ${filePath}, which does not exist`,
    ]),
    ...selectFiles(files, /\.xcassets\/.*\.png$/).map(({ filePath }) => [
      listedPaths.includes(filePath),
      `the asset catalog does not list ${filePath}`,
    ]),
  ]);
}

/** Returns each resource as `type/name`: a file of res/TYPE/, or an element of res/values/. */
function listAndroidResources(files) {
  return selectFiles(files, /\/res\//).flatMap(({ filePath, text }) => {
    const [, type, name] = filePath.match(/\/res\/([a-z]+)[^/]*\/(\w+)/);
    return type === 'values'
      ? Array.from(
          text.matchAll(/<(\w+) name="(\w+)"/g),
          match => `${match[1]}/${match[2]}`,
        )
      : `${type}/${name}`;
  });
}

function findAndroidProblems(files) {
  const resources = listAndroidResources(files);
  const xmlFiles = selectFiles(
    files,
    new RegExp(`^${ANDROID_DIRECTORY}/.*\\.xml$`),
  );
  return listUnmet([
    [
      files
        .get('android/app/build.gradle')
        .includes(`assets.srcDir "../../${path.dirname(BUNDLED_DATA_PATH)}"`),
      `build.gradle does not bundle ${BUNDLED_DATA_PATH}`,
    ],
    ...xmlFiles.flatMap(({ filePath, text }) =>
      findCaptures(text, APP_RESOURCE_PATTERN).map(resource => [
        resources.includes(resource),
        `${path.basename(filePath)} uses @${resource}, which does not exist`,
      ]),
    ),
  ]);
}

/** Lists each source file or asset that a native project leaves out, or names and cannot find. */
export function findRegistrationProblems(files) {
  return [
    ...findXcodeProblems(files),
    ...findAssetCatalogProblems(files),
    ...findAndroidProblems(files),
  ];
}
