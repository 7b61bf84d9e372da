const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns 1, 2, 4 … 60 seconds for the first, second and later consecutive failures. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export interface RetryingTask {
  /** Runs the task now, after the current run, or when the current backoff ends. */
  requestRun(): void;
  /** Ends the backoff of a run that has failed, or of the current run if it fails. */
  skipBackoff(): void;
  stop(): void;
}

export interface RetryPolicy {
  getRetryDelayMs(failureCount: number): number;
  onError(error: unknown): void;
}

/** Runs `run` on request, never twice at once, and again with backoff until it succeeds. */
export function createRetryingTask(run: () => Promise<void>, policy: RetryPolicy): RetryingTask {
  let isRequested = false;
  let isRunning = false;
  let isStopped = false;
  let isBackoffSkipped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    while (isRequested && !isStopped && retryTimer === undefined) {
      isRequested = false;
      isBackoffSkipped = false;
      try {
        await run();
        failureCount = 0;
      } catch (error) {
        handleFailure(error);
      }
    }
    isRunning = false;
  }

  function handleFailure(error: unknown): void {
    if (isStopped) return;
    isRequested = true;
    failureCount += 1;
    if (!isBackoffSkipped)
      retryTimer = setTimeout(skipBackoff, policy.getRetryDelayMs(failureCount));
    policy.onError(error);
  }

  function skipBackoff(): void {
    isBackoffSkipped = true;
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void runWhileRequested();
  }

  return {
    requestRun() {
      isRequested = true;
      void runWhileRequested();
    },
    skipBackoff,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
