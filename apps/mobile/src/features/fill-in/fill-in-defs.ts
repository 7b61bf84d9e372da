import type { AttributeDef } from '@planner/core/model/types';

/** Returns the definitions whose values are entered with the keyboard, not with a picker. */
export function getFillInDefs(defs: readonly AttributeDef[]): AttributeDef[] {
  return defs.filter(({ type }) => type === 'text' || type === 'number' || type === 'currency');
}
