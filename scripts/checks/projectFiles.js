import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export const ANDROID_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/quillback`;
export const IOS_DIRECTORY = 'ios/Quillback';
export const XCODE_PROJECT_PATH = 'ios/Quillback.xcodeproj/project.pbxproj';

const CHECKED_PATHS = [
  'android/app/build.gradle',
  'ios/Podfile',
  'src/native',
  ANDROID_DIRECTORY,
  IOS_DIRECTORY,
  XCODE_PROJECT_PATH,
  ...Object.keys(dependencies).map(
    name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  ),
];

function readEntries(relativePath) {
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!existsSync(absolutePath)) {
    return [];
  }
  return statSync(absolutePath).isDirectory()
    ? readdirSync(absolutePath)
        .filter(name => !name.startsWith('.'))
        .flatMap(name => readEntries(`${relativePath}/${name}`))
    : [[relativePath, readFileSync(absolutePath, 'utf8')]];
}

/** Returns the input of every check: a Map from a path, relative to the repository, to its text. */
export function readProjectFiles() {
  return new Map(CHECKED_PATHS.flatMap(readEntries));
}

/** Returns { filePath, text } for each of `files` whose path matches `pathPattern`. */
export function selectFiles(files, pathPattern) {
  return [...files]
    .filter(([filePath]) => pathPattern.test(filePath))
    .map(([filePath, text]) => ({ filePath, text }));
}

/** Returns the distinct values of the first capture group of `pattern`, which must be global. */
export function findCaptures(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1]))];
}

/** Returns the message of each [isMet, message] pair of `requirements` that is not met. */
export function listUnmet(requirements) {
  return requirements.filter(([isMet]) => !isMet).map(([, message]) => message);
}
