export function ignoreError(): undefined {
  return undefined;
}

/** Runs asynchronous tasks one at a time, in submission order. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    run<Result>(task: () => Promise<Result>): Promise<Result> {
      const result = lastTask.then(task);
      lastTask = result.catch(ignoreError);
      return result;
    },
    async waitUntilIdle(): Promise<void> {
      await lastTask;
    },
  };
}

/** Runs `task` serially. `run` returns the first run that starts after the call, so waiting callers share a run. */
export function createCoalescingTask(task: () => Promise<void>) {
  const queue = createTaskQueue();
  let nextRun: Promise<void> | undefined;
  return {
    run(): Promise<void> {
      nextRun ??= queue.run(() => {
        nextRun = undefined;
        return task();
      });
      return nextRun;
    },
    waitUntilIdle: queue.waitUntilIdle,
  };
}

const INITIAL_RETRY_DELAY_MS = 1000;

/** Schedules `retry` with exponential backoff and jitter. */
export function createRetryTimer(retry: () => void, maxDelayMs: number) {
  let retryCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule(minDelayMs = 0): void {
      const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, maxDelayMs) * (0.75 + Math.random() / 4);
      retryCount += 1;
      clearTimeout(timer);
      timer = setTimeout(retry, Math.max(delayMs, minDelayMs));
    },
    reset(): void {
      retryCount = 0;
      clearTimeout(timer);
    },
  };
}
