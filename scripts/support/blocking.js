import { measureDuration } from './timing';

/** Returns the duration of `run`, and the longest time for which it held the thread. */
export async function measureBlocking(run) {
  let longestBlock = 0;
  let turnTime = performance.now();
  let immediate;

  function recordTurn() {
    longestBlock = Math.max(longestBlock, performance.now() - turnTime);
    turnTime = performance.now();
    immediate = setImmediate(recordTurn);
  }

  recordTurn();
  const duration = await measureDuration(run).finally(() =>
    clearImmediate(immediate),
  );
  return {
    duration,
    longestBlock: Math.max(longestBlock, performance.now() - turnTime),
  };
}
