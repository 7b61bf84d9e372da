// Several consecutive loops can each use a slice, and together they must stay under 50 ms.
const SLICE_DURATION_MS = 8;
const CLOCK_CHECK_INTERVAL = 64;

/**
 * Resolves in a new task, so that input and rendering run first. Never await it within a SQLite
 * transaction: Android runs no timer in the background, so the transaction would stay open.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Visits `elements` in order, and yields to the event loop whenever a time slice is used up. */
export async function forEachInSlices<T>(
  elements: readonly T[],
  visit: (element: T, index: number) => void,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (let index = 0; index < elements.length; index += 1) {
    visit(elements[index] as T, index);
    if (index % CLOCK_CHECK_INTERVAL === 0 && Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
}

export async function mapInSlices<T, Result>(
  elements: readonly T[],
  transform: (element: T, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(elements, (element, index) => results.push(transform(element, index)));
  return results;
}

/** Returns a function to await between asynchronous steps. It yields once a time slice is used up. */
export function createYieldPoint(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  };
}
