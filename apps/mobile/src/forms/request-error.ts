import { ApiError, NetworkError } from '@planner/client/api/errors';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/** Returns what to tell the user about a failed server request. */
export function getRequestErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return "Couldn't reach the server. Check your connection and try again.";
  }
  if (error instanceof ApiError && error.code === 'mailUnavailable') return error.message;
  if (!(error instanceof ApiError) || error.status >= 500) {
    return 'Something went wrong on our side. Try again in a moment.';
  }
  if (error.status === 401) return 'Your session has ended. Sign in again to do this.';
  if (error.status === 426) return 'Update the app to do this.';
  return error.message;
}

/** Shows `error` at the field that the server named, and as `errors.root` otherwise. */
export function setRequestError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : undefined;
  const isFormField = field !== undefined && field in form.getValues();
  form.setError(isFormField ? (field as Path<Values>) : 'root', {
    message: getRequestErrorMessage(error),
  });
}
