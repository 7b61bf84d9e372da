/** Prints one line and ends the process with status 1. */
export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error));
  process.exit(1);
}

function getErrorMessage(error: unknown): string {
  // A refused connection to a host with several addresses has an empty message of its own.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}
