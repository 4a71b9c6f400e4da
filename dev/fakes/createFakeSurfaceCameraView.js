import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { PagePlane } from '../../src/components/ink/PagePlane';
import { getProjection } from '../../src/ink/projection';
import { buildCameraPose } from './buildCameraPose';

const FRAME_INTERVAL_MS = 50;
const SEARCH_DURATION_S = 1.2;

/** In the 'lost' script, tracking comes and goes with this period. */
const TRACKING_PERIOD_S = 8;

/** Focal length over the longer side of the pane: a narrow view, which the desk fills. */
const FOCAL_LENGTH_RATIO = 1.6;

const DESK_SIZE = { width: 1600, height: 1600 };
const DESK_LENGTH_METRES = 2.4;

/** Returns the pose of a hand-held camera, `time` seconds after it started. */
function getScriptedPose(script, time, focalLength) {
  const hasSurface = script !== 'searching' && time > SEARCH_DURATION_S;
  return buildCameraPose({
    tilt: 50 + 0.3 * Math.sin(time * 0.9),
    heading: 0.25 * Math.sin(time * 0.6),
    roll: 0.4 * Math.sin(time * 0.7),
    focalLength,
    surfaceY: hasSurface ? 0 : null,
    isTracking:
      script !== 'lost' || time % TRACKING_PERIOD_S < TRACKING_PERIOD_S / 2,
  });
}

/** A wooden desk, projected like the page so that the two move together. */
function Desk({ pose, paneSize }) {
  const layout = { pageSize: DESK_SIZE, paneSize };
  const placement = {
    center: { x: 0, y: 0, z: -0.7 },
    heading: -0.1,
    metresPerPoint:
      DESK_LENGTH_METRES / Math.min(paneSize.width, paneSize.height),
  };
  const projection = useDerivedValue(
    () =>
      pose.get() && {
        ...getProjection(pose.get(), placement, layout),
        opacity: 1,
      },
  );
  return (
    <PagePlane pageSize={DESK_SIZE} projection={projection}>
      <View style={styles.wood} />
    </PagePlane>
  );
}

/** `script` is 'searching', 'lost', 'missing', or null for a camera that finds the desk. */
export function createFakeSurfaceCameraView(script) {
  return function SurfaceCameraView({ pose, paneSize, onUnavailable }) {
    const focalLength =
      FOCAL_LENGTH_RATIO * Math.max(paneSize.width, paneSize.height);

    useEffect(() => {
      if (script === 'missing') {
        onUnavailable();
        return undefined;
      }
      const startTime = Date.now();
      const intervalId = setInterval(() => {
        pose.set(
          getScriptedPose(script, (Date.now() - startTime) / 1000, focalLength),
        );
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [focalLength, onUnavailable, pose]);

    return (
      <>
        <Desk pose={pose} paneSize={paneSize} />
        <View style={styles.lighting} />
      </>
    );
  };
}

/** Stripes whose periods share no factor add up to an irregular grain. */
function createGrain([angle, period, color]) {
  return `repeating-linear-gradient(${angle}deg, transparent, ${color} ${period * 0.4}px, transparent ${period}px)`;
}

const styles = StyleSheet.create({
  wood: {
    flex: 1,
    backgroundColor: '#AD7F50',
    backgroundImage: [
      [90.2, 3, '#5A381812'],
      [89.6, 7, '#5A381817'],
      [90.7, 17, '#5A38181F'],
      [89.1, 29, '#E3BC8829'],
      [91.3, 61, '#5A38182B'],
    ]
      .map(createGrain)
      .join(),
  },
  lighting: {
    position: 'absolute',
    inset: 0,
    backgroundImage: 'linear-gradient(#1E120866, transparent 45%)',
  },
});
