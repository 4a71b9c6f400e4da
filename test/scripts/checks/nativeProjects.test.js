import { findInterfaceProblems } from '../../../scripts/checks/findInterfaceProblems';
import { findPermissionProblems } from '../../../scripts/checks/findPermissionProblems';
import { findRegistrationProblems } from '../../../scripts/checks/findRegistrationProblems';
import { findSyntaxProblems } from '../../../scripts/checks/findSyntaxProblems';
import { readProjectFiles } from '../../../scripts/checks/projectFiles';

const projectFiles = readProjectFiles();

function findPath(fileName) {
  return [...projectFiles.keys()].find(path => path.endsWith(`/${fileName}`));
}

// Each of these returns a copy of the project with one fault.

function replaceText(fileName, oldText, newText = '') {
  const path = findPath(fileName);
  const text = projectFiles.get(path).replace(oldText, newText);
  return new Map(projectFiles).set(path, text);
}

function addFile(path) {
  return new Map(projectFiles).set(path, '');
}

function removeFile(fileName) {
  const files = new Map(projectFiles);
  files.delete(findPath(fileName));
  return files;
}

// Each table maps the start of an expected problem to the faulty project that has it.

const INTERFACE_FAULTS = {
  'StylusHapticsModule.swift has no @objc playTap with 1 argument': replaceText(
    'haptics.js',
    'playTap(x, y)',
    'playTap({ x, y })',
  ),
  'DictationModule.kt has no @ReactMethod stopRecording': replaceText(
    'DictationModule.kt',
    /@ReactMethod(?=\s+fun stopRecording)/,
  ),
  'DictationModule.kt has no @ReactMethod addListener': replaceText(
    'DictationModule.kt',
    'fun addListener',
    'fun subscribe',
  ),
  'DictationModule.kt does not emit dictationLevel': replaceText(
    'DictationModule.kt',
    'dictationLevel',
    'level',
  ),
  'DictationModule.kt does not define module': replaceText(
    'DictationModule.kt',
    '"DictationModule"',
    '"Dictation"',
  ),
  'QuillbackPackage.kt does not register DictationModule': replaceText(
    'QuillbackPackage.kt',
    /DictationModule.*/,
  ),
  'DictationModule.swift has no @objc stopRecording': replaceText(
    'DictationModule.swift',
    '@objc func stop',
    'func stop',
  ),
  'DictationModule.swift does not list dictationStart': replaceText(
    'DictationModule.swift',
    '"dictationStart", ',
  ),
  'no Swift file emits dictationError': replaceText(
    'DictationSession.swift',
    'dictationError',
    'error',
  ),
  'CalendarReaderModuleBridge.m does not export readEvents:resolver:rejecter:':
    replaceText('CalendarReaderModuleBridge.m', 'resolver:', 'resolve:'),
  'DictationModuleBridge.m does not export DictationModule': replaceText(
    'DictationModuleBridge.m',
    '(DictationModule',
    '(Dictation',
  ),
  'SurfaceCameraViewManagerBridge.m does not export prop onPose': replaceText(
    'SurfaceCameraViewManagerBridge.m',
    /.*onPose.*/,
  ),
  'no Swift file declares @objc var onPose': replaceText(
    'SurfaceCameraView.swift',
    '@objc var onPose',
    'var onPose',
  ),
};

const REGISTRATION_FAULTS = {
  'the Xcode project does not build ios/Quillback/New.swift': addFile(
    'ios/Quillback/New.swift',
  ),
  'the Xcode project builds ios/Quillback/SceneDelegate.swift, which':
    removeFile('SceneDelegate.swift'),
  'the Xcode project does not build build/assets/data': replaceText(
    'project.pbxproj',
    /.*data in Resources \*\/,/,
  ),
  'the asset catalog lists': removeFile('tinted.png'),
  'the asset catalog does not list': addFile(
    'ios/Quillback/Images.xcassets/AppIcon.appiconset/new.png',
  ),
  'build.gradle does not bundle build/assets/data': replaceText(
    'build.gradle',
    /assets\.srcDir.*/,
  ),
  'ic_launcher.xml uses @drawable/ic_launcher_monochrome': removeFile(
    'ic_launcher_monochrome.xml',
  ),
};

const PERMISSION_FAULTS = {
  'AndroidManifest.xml does not declare ACCESS_FINE_LOCATION': replaceText(
    'permissions.js',
    'COARSE',
    'FINE',
  ),
  'AndroidManifest.xml does not declare CAMERA': replaceText(
    'AndroidManifest.xml',
    'CAMERA"',
    'CAMERA" tools:node="remove"',
  ),
  'AndroidManifest.xml neither declares nor removes WAKE_LOCK': replaceText(
    'AndroidManifest.xml',
    /.*WAKE_LOCK.*/,
  ),
  'Info.plist has no text for NSCameraUsageDescription': replaceText(
    'Info.plist',
    /Table mode uses[^<]*/,
  ),
  'the Podfile does not set up Microphone': replaceText(
    'Podfile',
    "'Microphone',",
  ),
  'IOS_REQUIREMENTS has no entry for CONTACTS': replaceText(
    'permissions.js',
    'IOS.CAMERA',
    'IOS.CONTACTS',
  ),
};

const SYNTAX_FAULTS = {
  'ios/Quillback/AppDelegate.swift:': replaceText(
    'AppDelegate.swift',
    'let delegate =',
    'let = delegate',
  ),
  'ios/Quillback/SceneDelegate.swift:': replaceText(
    'SceneDelegate.swift',
    /\}\n$/,
  ),
  'ios/Quillback/Info.plist: invalid XML': replaceText(
    'Info.plist',
    '</array>',
  ),
};

describe.each([
  ['interface', findInterfaceProblems, INTERFACE_FAULTS],
  ['registration', findRegistrationProblems, REGISTRATION_FAULTS],
  ['permission', findPermissionProblems, PERMISSION_FAULTS],
  ['syntax', findSyntaxProblems, SYNTAX_FAULTS],
])('the %s check', (_, findProblems, faults) => {
  test('finds no problem in the native projects', () => {
    expect(findProblems(projectFiles)).toEqual([]);
  });

  test.each(Object.keys(faults))('reports: %s', expectedProblem => {
    expect(findProblems(faults[expectedProblem])).toEqual([
      expect.stringContaining(expectedProblem),
    ]);
  });
});
