import { selectPlatform } from './support/nativeModules';
import { NativeModules } from 'react-native';
import { createHaptics } from '../../src/native/haptics';

const { RNHapticFeedback, StylusHapticsModule } = NativeModules;

test('iOS taps through the pencil, at the point of contact', () => {
  createHaptics().playStylusTap({ x: 10, y: 20 });

  expect(StylusHapticsModule.playTap).toHaveBeenCalledWith(10, 20);
});

describe('on Android', () => {
  selectPlatform('android');

  test('a light tap follows the system settings', () => {
    createHaptics().playStylusTap({ x: 10, y: 20 });

    expect(RNHapticFeedback.trigger).toHaveBeenCalledWith(
      'impactLight',
      expect.objectContaining({ ignoreAndroidSystemSettings: false }),
    );
  });
});
