// On a phone, a worklet that calls an ordinary function, or a worklet defined after it,
// crashes the UI thread. Jest and the browser have one thread and would hide that.
import * as reanimated from 'react-native-reanimated';
import * as worklets from 'react-native-worklets';

const MODULE_PATHS = [
  'components/ink/canvasActions',
  'hooks/usePageViewport',
  'ink/inkRegion',
  'ink/liveStroke',
  'ink/pointerRules',
  'ink/projection',
  'ink/sensorPose',
];

const LIBRARY_FUNCTIONS = [reanimated.withDecay, worklets.scheduleOnRN];

/** Returns the ordinary functions and undefined values that `value` captures, at any depth. */
function findInvalidCaptures(value, ownerName) {
  if (LIBRARY_FUNCTIONS.includes(value)) {
    return [];
  }
  if (worklets.isWorkletFunction(value)) {
    return findInvalidCaptures(value.__closure ?? {}, value.name);
  }
  if (value === undefined || typeof value === 'function') {
    return [`${ownerName} captures ${value?.name}`];
  }
  return typeof value === 'object'
    ? Object.values(value).flatMap(item => findInvalidCaptures(item, ownerName))
    : [];
}

test.each(MODULE_PATHS)('the worklets of %s call only worklets', modulePath => {
  const exportedWorklets = Object.values(
    require(`../../../src/${modulePath}`),
  ).filter(worklets.isWorkletFunction);

  expect(exportedWorklets).not.toEqual([]);
  expect(findInvalidCaptures(exportedWorklets)).toEqual([]);
});

test('a captured ordinary function is reported', () => {
  function getValue() {}
  function callGetValue() {
    'worklet';
    getValue();
  }

  expect(findInvalidCaptures(callGetValue)).toEqual([
    'callGetValue captures getValue',
  ]);
});
