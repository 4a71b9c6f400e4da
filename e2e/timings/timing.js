// Durations are read from the page's own clock, so they exclude Playwright's delays.
import { getMedian } from '../../src/ink/sequences';
import { test } from '../support/fixtures';
import { sendCommand } from '../support/ink';

const CPU_SLOWDOWN = Number(process.env.CPU_SLOWDOWN ?? 4);

/** A Playwright test that prints measurements and has no threshold. */
export const timing = test.extend({
  page: async ({ page }, provide) => {
    await page.addInitScript(() => {
      window.pointerUpTime = 0;
      window.addEventListener(
        'pointerup',
        event => (window.pointerUpTime = event.timeStamp),
        true,
      );
    });
    await provide(page);
  },
});

export function slowCpu(page) {
  return sendCommand(page, 'Emulation.setCPUThrottlingRate', {
    rate: CPU_SLOWDOWN,
  });
}

export function printResults(results) {
  console.log(JSON.stringify(results));
}

/** Returns the ms from the last pointer-up, or else from launch, to the first frame in which `isDone(argument)` holds. */
export async function measureUntil(page, isDone, argument) {
  const duration = await page.waitForFunction(
    `(${isDone})(${JSON.stringify(argument)}) && performance.now() - window.pointerUpTime`,
  );
  return Math.round(await duration.jsonValue());
}

export function measureUntilShown(page, selector) {
  return measureUntil(page, value => document.querySelector(value), selector);
}

/** Returns the median, 95th percentile and longest interval between frames during `run`. */
export async function measureFrames(page, run) {
  const frameTimes = await page.evaluateHandle(() => {
    const times = [];
    requestAnimationFrame(function recordFrame(time) {
      times.push(time);
      requestAnimationFrame(recordFrame);
    });
    return times;
  });
  await run();
  const times = await frameTimes.jsonValue();
  const intervals = times
    .slice(1)
    .map((time, index) => Math.round(time - times[index]))
    .sort((a, b) => a - b);
  return {
    medianMs: getMedian(intervals),
    percentile95Ms: intervals[Math.floor(0.95 * intervals.length)],
    longestMs: intervals.at(-1),
  };
}
