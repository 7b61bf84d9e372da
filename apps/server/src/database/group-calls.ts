import DataLoader from 'dataloader';

/** Several statements are then in flight under load, so the server and PostgreSQL work in parallel. */
const MAX_GROUP_SIZE = 32;

/**
 * Returns a function whose calls in one event loop iteration share one call of `processGroup`, which
 * returns one result per input, in order. An `Error` among the results rejects that call only.
 */
export function groupCalls<Input, Result>(
  processGroup: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader<Input, Result>(processGroup, {
    cache: false,
    maxBatchSize: MAX_GROUP_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
