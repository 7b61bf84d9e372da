import { MAX_ATTRIBUTES_PER_LIST, MAX_ITEMS_PER_LIST, MAX_OPTIONS_PER_CHOICE } from '../limits';
import type { RowChange } from '../model/row-change';

/** What the user is told when an operation is rejected. A code reveals no list content. */
export const REJECTION_MESSAGES = {
  forbidden: 'You have view access',
  ownerOnly: 'Only the owner can do that',
  listNotFound: 'This list is no longer available',
  itemNotFound: 'That item is no longer there',
  attributeNotFound: 'That attribute is no longer there',
  moveIntoItself: "Can't move into itself",
  dependencyCycle: 'Creates a loop',
  tooManyItems: `A list can hold up to ${MAX_ITEMS_PER_LIST.toLocaleString('en-US')} items`,
  tooManyAttributes: `A list can have up to ${MAX_ATTRIBUTES_PER_LIST} attributes`,
  tooManyOptions: `A choice can have up to ${MAX_OPTIONS_PER_CHOICE} options`,
  invalid: "That change couldn't be saved",
} as const;

export type RejectionCode = keyof typeof REJECTION_MESSAGES;

/** What the user is told when an operation is accepted with a different effect than intended. */
export const WARNING_MESSAGES = {
  savedToTrash: 'Someone deleted that item. Your change is with it in Trash.',
  cyclicLinkRemoved: 'Restored without a dependency that would create a loop',
} as const;

export type WarningCode = keyof typeof WARNING_MESSAGES;

export interface Acceptance {
  status: 'accepted';
  changes: RowChange[];
  warning?: WarningCode;
}

export interface Rejection {
  status: 'rejected';
  code: RejectionCode;
  /** For `invalid`: names the argument. It can quote user text, so it is never stored or logged. */
  detail?: string;
}

export type OperationOutcome = Acceptance | Rejection;

export function acceptChanges(changes: RowChange[], warning?: WarningCode): Acceptance {
  return { status: 'accepted', changes, ...(warning && { warning }) };
}

export function rejectOperation(code: RejectionCode, detail?: string): Rejection {
  return { status: 'rejected', code, ...(detail && { detail }) };
}
