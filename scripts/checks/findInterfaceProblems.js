import { findModuleUsages, findViewUsages } from './nativeUsage';
import {
  findCaptures,
  IOS_DIRECTORY,
  KOTLIN_DIRECTORY,
  listUnmet,
  selectFiles,
} from './projectFiles';

/** JavaScript calls these only on iOS, so they have no Kotlin file. */
const IOS_ONLY_MODULES = ['StylusHapticsModule'];

/** NativeEventEmitter calls these. On iOS they are inherited from RCTEventEmitter. */
const EVENT_EMITTER_CALLS = [
  { methodName: 'addListener', argumentCount: 1 },
  { methodName: 'removeListeners', argumentCount: 1 },
];

/** Returns the parameter declarations that follow `prefixPattern`, or null when it is absent. */
function findParameters(source, prefixPattern) {
  const match = source.match(new RegExp(`${prefixPattern}\\(([^)]*)\\)`));
  return match && (match[1].match(/\w[^,]*/g) ?? []);
}

/** React Native supplies the promise parameters, so they are not counted. */
function acceptsCall(parameters, { argumentCount }) {
  return (
    parameters?.filter(parameter => !parameter.includes('Promise')).length ===
    argumentCount
  );
}

function describeCall({ methodName, argumentCount }) {
  return `${methodName} with ${argumentCount} argument(s)`;
}

function findKotlinProblems(files, { moduleName, calls, eventNames }) {
  const fileName = `${moduleName}.kt`;
  const source = files.get(`${KOTLIN_DIRECTORY}/${fileName}`) ?? '';
  const packageSource = files.get(`${KOTLIN_DIRECTORY}/QuillbackPackage.kt`);
  const implicitCalls = eventNames.length > 0 ? EVENT_EMITTER_CALLS : [];
  return listUnmet([
    [
      source.includes(`NAME = "${moduleName}"`),
      `${fileName} does not define module ${moduleName}`,
    ],
    [
      packageSource.includes(`${moduleName}.NAME to ::${moduleName}`),
      `QuillbackPackage.kt does not register ${moduleName}`,
    ],
    ...[...calls, ...implicitCalls].map(call => [
      acceptsCall(
        findParameters(source, `@ReactMethod\\s+fun ${call.methodName}`),
        call,
      ),
      `${fileName} has no @ReactMethod ${describeCall(call)}`,
    ]),
    ...eventNames.map(eventName => [
      source.includes(`emitEvent("${eventName}"`),
      `${fileName} does not emit ${eventName}`,
    ]),
  ]);
}

/** Returns the Objective-C selector that Swift derives from a method's name and argument labels. */
function getSwiftSelector(methodName, parameters) {
  const labels = parameters.map(parameter => parameter.match(/\w+/)[0]);
  const parts = labels.map((label, index) => {
    if (label === '_') {
      return ':';
    }
    return index > 0
      ? `${label}:`
      : `With${label[0].toUpperCase()}${label.slice(1)}:`;
  });
  return methodName + parts.join('');
}

function findBridgeSelectors(bridgeSource) {
  return findCaptures(bridgeSource, /^RCT_EXTERN_METHOD\((.*?)\)$/gms).map(
    declaration => declaration.replace(/\([^)]*\)\w+|\s/g, ''),
  );
}

/** Returns the sources of the Swift class `className`, and the requirements that expose it. */
function readSwiftClass(files, className) {
  const swiftSource = files.get(`${IOS_DIRECTORY}/${className}.swift`) ?? '';
  const bridgeSource = files.get(`${IOS_DIRECTORY}/${className}Bridge.m`) ?? '';
  return {
    swiftSource,
    bridgeSource,
    classRequirements: [
      [
        swiftSource.includes(`@objc(${className})`),
        `${className}.swift does not define @objc(${className})`,
      ],
      [
        bridgeSource.includes(`RCT_EXTERN_MODULE(${className},`),
        `${className}Bridge.m does not export ${className}`,
      ],
    ],
  };
}

function isInAnySwiftFile(files, pattern) {
  return selectFiles(files, /\.swift$/).some(({ text }) => pattern.test(text));
}

function findSwiftProblems(files, { moduleName, calls, eventNames }) {
  const { swiftSource, bridgeSource, classRequirements } = readSwiftClass(
    files,
    moduleName,
  );
  const methodRequirements = calls.map(call => {
    const { methodName } = call;
    const parameters = findParameters(
      swiftSource,
      `@objc\\s+func ${methodName}`,
    );
    if (!acceptsCall(parameters, call)) {
      return [false, `${moduleName}.swift has no @objc ${describeCall(call)}`];
    }
    const selector = getSwiftSelector(methodName, parameters);
    return [
      findBridgeSelectors(bridgeSource).includes(selector),
      `${moduleName}Bridge.m does not export ${selector}`,
    ];
  });
  const eventRequirements = eventNames.flatMap(eventName => [
    [
      new RegExp(`supportedEvents[^}]*"${eventName}"`).test(swiftSource),
      `${moduleName}.swift does not list ${eventName} in supportedEvents`,
    ],
    [
      isInAnySwiftFile(files, new RegExp(`emitEvent\\("${eventName}"`)),
      `no Swift file emits ${eventName}`,
    ],
  ]);
  return listUnmet([
    ...classRequirements,
    ...methodRequirements,
    ...eventRequirements,
  ]);
}

/** The app has native views on iOS only. */
function findViewProblems(files, { viewName, propNames }) {
  const managerName = `${viewName}Manager`;
  const { bridgeSource, classRequirements } = readSwiftClass(
    files,
    managerName,
  );
  const propRequirements = propNames.flatMap(propName => [
    [
      bridgeSource.includes(`RCT_EXPORT_VIEW_PROPERTY(${propName},`),
      `${managerName}Bridge.m does not export prop ${propName}`,
    ],
    [
      isInAnySwiftFile(files, new RegExp(`@objc var ${propName}\\b`)),
      `no Swift file declares @objc var ${propName}`,
    ],
  ]);
  return listUnmet([...classRequirements, ...propRequirements]);
}

/** Lists each method, event and prop that JavaScript uses and our native code lacks. */
export function findInterfaceProblems(files) {
  const sources = selectFiles(files, /^src\/.*\.js$/).map(({ text }) => text);
  const modules = sources.flatMap(findModuleUsages);
  return [
    ...modules
      .filter(({ moduleName }) => !IOS_ONLY_MODULES.includes(moduleName))
      .flatMap(usage => findKotlinProblems(files, usage)),
    ...modules.flatMap(usage => findSwiftProblems(files, usage)),
    ...sources
      .flatMap(findViewUsages)
      .flatMap(usage => findViewProblems(files, usage)),
  ];
}
