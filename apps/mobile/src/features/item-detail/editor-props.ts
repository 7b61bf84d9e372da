import type { AttributeDef, Value } from '@planner/core/model/types';

export interface EditorProps {
  def: AttributeDef;
  label: string;
  value: Value | null;
  /** The edited items have different values. `value` is then null. */
  isMixed: boolean;
  canEdit: boolean;
  savesWhileTyping: boolean;
  /** Null clears the value. Resolves to a falsy value if nothing was written. */
  saveValue: (value: Value | null) => Promise<unknown>;
  testID: string;
}

export function getPlaceholder({ isMixed }: EditorProps): string {
  return isMixed ? 'Mixed' : 'None';
}
