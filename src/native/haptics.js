import { NativeModules, Platform } from 'react-native';

/** `x` and `y` are window coordinates. */
function playStylusTap({ x, y }) {
  if (Platform.OS === 'ios') {
    NativeModules.StylusHapticsModule.playTap(x, y);
  } else {
    // Android has no API for a stylus's own motor, so the device's motor plays the tap.
    require('react-native-haptic-feedback').trigger('impactLight');
  }
}

export function createHaptics() {
  return { playStylusTap };
}
