// The stroke under the pen. The UI thread turns each touch into a sample, which
// carries the path of its own piece of ink, and draws the newest samples (the tip).
// The JavaScript thread takes older samples over in segments, and the UI thread
// then drops them. If that thread is busy, the tip simply grows until it catches up.
import { clamp, getDistance } from './geometry';
import { DEFAULT_PRESSURE, getStrokeRadius } from './strokeOutline';
import { getCapsulePath } from './strokePaths';

/** Samples in one segment: 0.2 s of writing at 120 Hz. */
const SEGMENT_SAMPLE_COUNT = 24;

/** Movement in screen pt below which a touch is sensor noise. */
const MIN_SAMPLE_DISTANCE = 0.6;

/** Simulated pressure falls from the first to the second value as the speed rises. */
const RESTING_PRESSURE = 0.66;
const FAST_PRESSURE = 0.32;

/** Speed in screen pt per ms at which FAST_PRESSURE is reached. */
const FAST_SPEED = 1.2;

/** Share of a pressure change that one sample takes on. Speed is the noisier source. */
const MEASURED_PRESSURE_RATE = 0.6;
const SIMULATED_PRESSURE_RATE = 0.2;

/** Sizes in screen pt, which do not change with the zoom. */
export const ERASER_RADIUS = 10;
const LASSO_RADIUS = 1;
const LASSO_DASH_LENGTH = 5;
const LASSO_DASH_PERIOD = 11;

function getPressure(previous, touch) {
  'worklet';
  // A stylus without a pressure sensor reports 0 or NaN.
  const isMeasured = touch.kind === 'stylus' && touch.pressure > 0;
  const measured = Math.min(touch.pressure, 1);
  if (previous === null) {
    return isMeasured ? measured : DEFAULT_PRESSURE;
  }
  const { pressure } = previous.point;
  if (isMeasured) {
    return pressure + (measured - pressure) * MEASURED_PRESSURE_RATE;
  }
  const elapsedMs = Math.max(touch.time - previous.touch.time, 1);
  const speed = getDistance(previous.touch, touch) / elapsedMs;
  const simulated =
    RESTING_PRESSURE +
    (FAST_PRESSURE - RESTING_PRESSURE) * clamp(speed / FAST_SPEED, 0, 1);
  return pressure + (simulated - pressure) * SIMULATED_PRESSURE_RATE;
}

/** Dashes are placed by the length drawn so far, so they never crawl. */
function getLassoPath(start, end, scale) {
  'worklet';
  const period = LASSO_DASH_PERIOD / scale;
  const getCircle = length => {
    const along = clamp(
      (length - start.length) / (end.length - start.length),
      0,
      1,
    );
    return {
      x: start.point.x + (end.point.x - start.point.x) * along,
      y: start.point.y + (end.point.y - start.point.y) * along,
      radius: LASSO_RADIUS / scale,
    };
  };
  let path = '';
  let dashStart = Math.floor(start.length / period) * period;
  for (; dashStart < end.length; dashStart += period) {
    const dashEnd = dashStart + LASSO_DASH_LENGTH / scale;
    if (dashEnd > start.length) {
      path += getCapsulePath(getCircle(dashStart), getCircle(dashEnd));
    }
  }
  return path;
}

function getSamplePath(start, end, brush) {
  'worklet';
  if (brush.tool === 'lasso') {
    return getLassoPath(start, end, brush.scale);
  }
  const getCircle = ({ x, y, pressure }) => ({
    x,
    y,
    radius:
      brush.tool === 'eraser'
        ? ERASER_RADIUS / brush.scale
        : getStrokeRadius(brush, pressure),
  });
  return getCapsulePath(getCircle(start.point), getCircle(end.point));
}

/**
 * `samples` are those that the UI thread still draws, of one stroke or more.
 * `sampleCount` numbers all samples of a canvas. `lastSample` is null between strokes.
 */
export function createLiveTip() {
  return { samples: [], sampleCount: 0, lastSample: null };
}

/**
 * Adds `touch`, which lies at `pagePoint`, to `tip` in place. `brush` is
 * { tool, width, scale }. Returns the sample, or null when the pen has not moved.
 */
export function addTipSample(tip, { touch, pagePoint, brush }) {
  'worklet';
  const previous = tip.lastSample;
  const distance = previous ? getDistance(previous.point, pagePoint) : 0;
  if (previous && distance * brush.scale < MIN_SAMPLE_DISTANCE) {
    return null;
  }
  const sample = {
    index: tip.sampleCount,
    touch,
    length: (previous?.length ?? 0) + distance,
    point: {
      x: pagePoint.x,
      y: pagePoint.y,
      pressure: getPressure(previous, touch),
      t: previous ? previous.point.t + touch.time - previous.touch.time : 0,
    },
  };
  sample.path = getSamplePath(previous ?? sample, sample, brush);
  tip.samples.push(sample);
  tip.sampleCount += 1;
  tip.lastSample = sample;
  return sample;
}

/** Returns the path of those `samples` whose index is `startIndex` or more. */
export function joinSamplePaths(samples, startIndex) {
  'worklet';
  let path = '';
  for (let offset = 0; offset < samples.length; offset++) {
    if (samples[offset].index >= startIndex) {
      path += samples[offset].path;
    }
  }
  return path;
}

/** Drops the samples before `startIndex` from `tip`, in place. */
export function trimLiveTip(tip, startIndex) {
  'worklet';
  tip.samples = tip.samples.filter(({ index }) => index >= startIndex);
}

/** Returns the path of the segment that the last of a stroke's `samples` completes, or null. */
export function getCompletedSegmentPath(samples) {
  return samples.length % SEGMENT_SAMPLE_COUNT === 0
    ? joinSamplePaths(samples.slice(-SEGMENT_SAMPLE_COUNT), 0)
    : null;
}
