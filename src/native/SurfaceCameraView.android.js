import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { estimateFocalLength, getSensorPose } from '../ink/sensorPose';

/** Reanimated's own adjustment goes through Euler angles, and is wrong for a tilted device. */
const SENSOR_CONFIG = { adjustToInterfaceOrientation: false };

/** Returns the back camera: undefined while it is looked up, and null when there is none. */
function useBackCamera() {
  const [device, setDevice] = useState();
  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(factory => setDevice(factory.getDefaultCamera('back') ?? null))
      .catch(() => setDevice(null));
  }, []);
  return device;
}

/**
 * The camera feed, with the pose from the rotation sensor, which includes gravity.
 * The page stays level and holds its direction, but does not follow a user who walks.
 */
export function SurfaceCameraView({ pose, paneSize, onUnavailable }) {
  const device = useBackCamera();
  const { sensor, isAvailable } = useAnimatedSensor(
    SensorType.ROTATION,
    SENSOR_CONFIG,
  );
  const focalLength = estimateFocalLength(paneSize);
  // isAvailable is false in the first render, whatever the device has.
  const isUnavailable =
    device === null || (device !== undefined && !isAvailable);

  useEffect(() => {
    if (isUnavailable) {
      onUnavailable();
    }
  }, [isUnavailable, onUnavailable]);

  useAnimatedReaction(
    () => sensor.get(),
    rotation => pose.set(getSensorPose(rotation, focalLength)),
  );

  // 'compatible' is a TextureView, which fades and slides with its screen.
  return device ? (
    <Camera
      isActive
      device={device}
      resizeMode="cover"
      implementationMode="compatible"
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
