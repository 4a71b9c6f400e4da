import { requireNativeComponent, StyleSheet } from 'react-native';

const NativeSurfaceCameraView = requireNativeComponent('SurfaceCameraView');

/** The camera feed, with the pose and the horizontal surface that ARKit finds. */
export function SurfaceCameraView({ pose, onUnavailable }) {
  function handlePose({ nativeEvent }) {
    const { position, orientation, focalLength, isTracking } = nativeEvent;
    const surfaceY = nativeEvent.surfaceY ?? null;
    pose.set({ position, orientation, focalLength, surfaceY, isTracking });
  }

  return (
    <NativeSurfaceCameraView
      onPose={handlePose}
      onUnavailable={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
