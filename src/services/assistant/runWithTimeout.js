import { createAbortError, ServiceError, throwIfAborted } from '../errors';

/**
 * Runs `task({ signal, restartTimeout, abortTask })`. When `timeoutMs` passes,
 * the outer `signal` aborts or the task calls `abortTask()`, it aborts the task's
 * signal and rejects without waiting for the task. `restartTimeout(durationMs)`
 * replaces the remaining time.
 */
export async function runWithTimeout(task, { timeoutMs, signal }) {
  throwIfAborted(signal);
  const controller = new AbortController();
  let timer;
  let interruptTask;
  const interruption = new Promise((_resolve, reject) => {
    interruptTask = error => {
      reject(error);
      controller.abort();
    };
  });

  function abortTask() {
    interruptTask(createAbortError());
  }

  function restartTimeout(durationMs) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      interruptTask(
        new ServiceError('timeout', `task exceeded durationMs ${durationMs}`),
      );
    }, durationMs);
  }

  signal?.addEventListener('abort', abortTask);
  restartTimeout(timeoutMs);
  try {
    return await Promise.race([
      interruption,
      task({ signal: controller.signal, restartTimeout, abortTask }),
    ]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTask);
  }
}
