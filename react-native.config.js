// Table mode uses ARKit on iOS, so only Android links the camera library and its runtime.
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    'react-native-nitro-image': ANDROID_ONLY,
    'react-native-nitro-modules': ANDROID_ONLY,
    'react-native-vision-camera': ANDROID_ONLY,
  },
};
