import { useMemo } from 'react';
import {
  GestureStateManager,
  PointerType,
  useManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSettingsStore } from '../../context/StoresContext';
import {
  createPointerState,
  handleTouchCancel,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
} from '../../ink/pointerRules';
import { canDrawAt, runActions } from './canvasActions';

const KIND_BY_POINTER_TYPE = {
  [PointerType.STYLUS]: 'stylus',
  [PointerType.MOUSE]: 'mouse',
};

/** Our patch of Gesture Handler adds `pointerType` and `pressure` to each changed touch. */
function convertTouch({ id, x, y, pointerType, pressure }) {
  'worklet';
  const kind = KIND_BY_POINTER_TYPE[pointerType] ?? 'finger';
  return { id, kind, x, y, pressure, time: Date.now() };
}

function applyRule(canvas, event, handleTouch) {
  'worklet';
  for (const touch of event.changedTouches) {
    runActions(
      canvas,
      handleTouch(canvas.pointerState.get(), convertTouch(touch)),
    );
  }
}

function createGestureConfig(canvas) {
  return {
    onTouchesDown: event => {
      'worklet';
      // An active gesture cannot be taken over by a drawer, a sheet or an edge swipe.
      GestureStateManager.activate(event.handlerTag);
      applyRule(canvas, event, (state, touch) =>
        handleTouchDown(state, touch, {
          canDraw: canDrawAt(canvas, touch),
          inputMode: canvas.inputMode,
        }),
      );
      for (const {
        pointerType,
        absoluteX,
        absoluteY,
      } of event.changedTouches) {
        if (KIND_BY_POINTER_TYPE[pointerType] === 'stylus') {
          scheduleOnRN(canvas.handlers.onStylusDown, {
            x: absoluteX,
            y: absoluteY,
          });
        }
      }
    },
    onTouchesMove: event => {
      'worklet';
      applyRule(canvas, event, handleTouchMove);
    },
    onTouchesUp: event => {
      'worklet';
      applyRule(canvas, event, handleTouchUp);
      if (event.numberOfTouches === 0) {
        GestureStateManager.deactivate(event.handlerTag);
      }
    },
    onTouchesCancel: event => {
      'worklet';
      applyRule(canvas, event, handleTouchCancel);
      if (event.changedTouches.length === event.allTouches.length) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
  };
}

/**
 * Returns the one gesture of a canvas. It follows each touch by itself, because a
 * pan gesture reports only the centroid. `handlers` must keep its identity.
 */
export function useCanvasGesture({
  viewport,
  tool,
  width,
  isDisabled,
  tableProjection,
  liveTip,
  handlers,
}) {
  const { layout, sharedTransform, settledTransform, isPenDown } = viewport;
  const inputMode = useSettingsStore(settings => settings.inputMode);
  const pointerState = useSharedValue(createPointerState());
  const anchorTransform = useSharedValue(settledTransform);

  const config = useMemo(
    () =>
      createGestureConfig({
        layout,
        sharedTransform,
        isPenDown,
        anchorTransform,
        tableProjection,
        pointerState,
        liveTip,
        tool,
        width,
        inputMode,
        isDisabled,
        handlers,
      }),
    [
      layout,
      sharedTransform,
      isPenDown,
      anchorTransform,
      tableProjection,
      pointerState,
      liveTip,
      tool,
      width,
      inputMode,
      isDisabled,
      handlers,
    ],
  );
  return useManualGesture(config);
}
