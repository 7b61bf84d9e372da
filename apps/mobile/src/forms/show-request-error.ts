import { showToast } from '../ui/toast';
import { getRequestErrorMessage } from './request-error';

/** For a failed request that has no form field to show its error beside. */
export function showRequestError(error: unknown): void {
  showToast({ message: getRequestErrorMessage(error) });
}
