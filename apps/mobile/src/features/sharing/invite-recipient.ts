import { getValidationError } from '@planner/core/model/field-schemas';
import { emailSchema } from '@planner/core/protocol/auth';
import type { Group, Share } from '@planner/core/protocol/sharing';
import { normalizeEmail } from '@planner/core/text/clean-text';

const MAX_SUGGESTED_CONTACT_COUNT = 8;

export interface Contact {
  displayName: string;
  email: string;
}

export type ParsedRecipient =
  | { recipient: { email: string } | { groupId: string }; error: null }
  | { recipient: null; error: string };

/** Reads the text of the invite field as the name of one of `groups`, or else as an address. */
export function parseRecipient(text: string, groups: readonly Group[]): ParsedRecipient {
  const [group, ...homonymousGroups] = groups.filter(
    ({ name }) => name.toLowerCase() === text.trim().toLowerCase(),
  );
  if (homonymousGroups.length > 0) {
    return { recipient: null, error: 'Several groups have that name. Tap the one you mean.' };
  }
  if (group) return { recipient: { groupId: group.id }, error: null };
  if (!text.includes('@')) {
    return { recipient: null, error: 'Enter an e-mail address or the name of a group.' };
  }
  const email = normalizeEmail(text);
  const error = getValidationError(emailSchema, email);
  return error === null ? { recipient: { email }, error } : { recipient: null, error };
}

/** Returns the groups without a share whose name contains `text`. */
export function getSuggestedGroups(
  text: string,
  groups: readonly Group[],
  shares: readonly Share[],
): Group[] {
  return groups.filter(
    ({ id, name }) =>
      name.toLowerCase().includes(text.trim().toLowerCase()) &&
      !shares.some(({ grantee }) => grantee.type === 'group' && grantee.groupId === id),
  );
}

function getContacts(shares: readonly Share[]): Contact[] {
  return shares.flatMap(({ grantee }) => (grantee.type === 'user' ? grantee : []));
}

/** Returns the users of `otherShares` who are not in `shares` and whose name or address has `text`. */
export function getSuggestedContacts(
  text: string,
  otherShares: readonly Share[],
  shares: readonly Share[],
): Contact[] {
  const contactsByEmail = new Map(
    getContacts(otherShares).map((contact) => [contact.email, contact]),
  );
  for (const { email } of getContacts(shares)) contactsByEmail.delete(email);
  const searchText = text.trim().toLowerCase();
  return [...contactsByEmail.values()]
    .filter(({ displayName, email }) =>
      `${displayName.toLowerCase()} ${email}`.includes(searchText),
    )
    .slice(0, MAX_SUGGESTED_CONTACT_COUNT);
}
