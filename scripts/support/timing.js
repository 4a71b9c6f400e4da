import { getMedian } from '../../src/ink/sequences';

/** Returns the time in milliseconds that `run`, which may be async, takes. */
export async function measureDuration(run) {
  const startTime = performance.now();
  await run();
  return performance.now() - startTime;
}

/**
 * Returns the median result of each of `measurements`, functions that resolve to one
 * duration. They alternate, so that a change in machine load affects all alike.
 */
export async function measureMedians(measurements, sampleCount) {
  const samples = measurements.map(() => []);
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    for (const [index, measureOnce] of measurements.entries()) {
      samples[index].push(await measureOnce());
    }
  }
  return samples.map(getMedian);
}

/** Rounds each value of a benchmark's result to three significant digits. */
export function roundResults(results) {
  return Object.fromEntries(
    Object.entries(results).map(([key, value]) => [
      key,
      Number(value.toPrecision(3)),
    ]),
  );
}
