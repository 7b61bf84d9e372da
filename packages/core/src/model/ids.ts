import { nanoid } from 'nanoid';
import type { LinkKind } from './types';

/** Returns a random 21-character id for an item, attribute definition, operation or device. */
export function generateId(): string {
  return nanoid();
}

/** The id is derived from the link's content, so equal links from two devices are one row. */
export function getLinkId(fromId: string, kind: LinkKind, toId: string): string {
  return `${fromId}.${kind}.${toId}`;
}
