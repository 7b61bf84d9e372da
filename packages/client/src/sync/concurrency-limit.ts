/** Returns a function that runs at most `maxCount` tasks at once, in the order of its calls. */
export function createConcurrencyLimit(
  maxCount: number,
): <Result>(runTask: () => Promise<Result>) => Promise<Result> {
  const waitingStarters: (() => void)[] = [];
  let activeCount = 0;

  return async (runTask) => {
    if (activeCount < maxCount) activeCount += 1;
    else await new Promise<void>((resolve) => waitingStarters.push(resolve));
    try {
      return await runTask();
    } finally {
      const startNextTask = waitingStarters.shift();
      if (startNextTask) startNextTask();
      else activeCount -= 1;
    }
  };
}
