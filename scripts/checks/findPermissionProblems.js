import plist from '@expo/plist';
import { DOMParser } from '@xmldom/xmldom';
import {
  ANDROID_DIRECTORY,
  findCaptures,
  IOS_DIRECTORY,
  listUnmet,
  selectFiles,
} from './projectFiles';

/** The Podfile handler and the Info.plist keys without which each iOS permission fails. */
const IOS_REQUIREMENTS = {
  CALENDARS: {
    handler: 'Calendars',
    // iOS 17 reads the first key, and earlier versions the second.
    keys: [
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
    ],
  },
  CAMERA: { handler: 'Camera', keys: ['NSCameraUsageDescription'] },
  LOCATION_WHEN_IN_USE: {
    handler: 'LocationWhenInUse',
    keys: ['NSLocationWhenInUseUsageDescription'],
  },
  MICROPHONE: { handler: 'Microphone', keys: ['NSMicrophoneUsageDescription'] },
  SPEECH_RECOGNITION: {
    handler: 'SpeechRecognition',
    keys: ['NSSpeechRecognitionUsageDescription'],
  },
};

function findRequestedPermissions(files, platformKey) {
  return selectFiles(files, /^src\//).flatMap(({ text }) =>
    findCaptures(
      text,
      new RegExp(`PERMISSIONS\\.${platformKey}\\.(\\w+)`, 'g'),
    ),
  );
}

function findIosProblems(files) {
  const infoPlist = plist.parse(files.get(`${IOS_DIRECTORY}/Info.plist`));
  const handlers = findCaptures(files.get('ios/Podfile'), /^ +'(\w+)',$/gm);
  return findRequestedPermissions(files, 'IOS').flatMap(name => {
    if (!IOS_REQUIREMENTS[name]) {
      return [`IOS_REQUIREMENTS has no entry for ${name}`];
    }
    const { handler, keys } = IOS_REQUIREMENTS[name];
    return listUnmet([
      [handlers.includes(handler), `the Podfile does not set up ${handler}`],
      ...keys.map(key => [infoPlist[key], `Info.plist has no text for ${key}`]),
    ]);
  });
}

function parseManifestPermissions(manifestText) {
  const manifest = new DOMParser().parseFromString(manifestText, 'text/xml');
  return Array.from(manifest.getElementsByTagName('uses-permission'), node => ({
    name: node.getAttribute('android:name').replace('android.permission.', ''),
    isRemoved: node.getAttribute('tools:node') === 'remove',
  }));
}

function findAndroidProblems(files) {
  const appPermissions = parseManifestPermissions(
    files.get(`${ANDROID_DIRECTORY}/AndroidManifest.xml`),
  );
  return listUnmet([
    ...findRequestedPermissions(files, 'ANDROID').map(name => [
      appPermissions.some(entry => entry.name === name && !entry.isRemoved),
      `AndroidManifest.xml does not declare ${name}`,
    ]),
    // Gradle merges the libraries' permissions into the app's, unless the app removes them.
    ...selectFiles(files, /^node_modules\//).flatMap(({ filePath, text }) =>
      parseManifestPermissions(text).map(({ name }) => [
        appPermissions.some(entry => entry.name === name),
        `AndroidManifest.xml neither declares nor removes ${name}, from ${filePath}`,
      ]),
    ),
  ]);
}

/** Lists each permission that is requested or merged in without being declared. */
export function findPermissionProblems(files) {
  return [...findIosProblems(files), ...findAndroidProblems(files)];
}
