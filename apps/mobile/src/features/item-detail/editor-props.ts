import type { AttributeDef, Value } from '@planner/core/model/types';
import type { ReactNode } from 'react';

export interface EditorProps {
  def: AttributeDef;
  label: string;
  /** Replaces the attribute's icon and `label` at the start of the row. */
  heading?: ReactNode;
  value: Value | null;
  /** The edited items have different values. `value` is then null. */
  isMixed: boolean;
  canEdit: boolean;
  savesWhileTyping: boolean;
  autoFocus?: boolean;
  /** The value of the row above. An empty date offers the day after it. */
  precedingValue?: Value;
  /** Whether the editor shows its picker or its suggestions. One editor does at a time. */
  isExpanded: boolean;
  setIsExpanded: (isExpanded: boolean) => void;
  /** Null clears the value. Resolves to a falsy value if nothing was written. */
  saveValue: (value: Value | null) => Promise<unknown>;
  testID: string;
}

export function getPlaceholder({ isMixed }: EditorProps): string {
  return isMixed ? 'Mixed' : 'None';
}

/** A mixed field starts blank, so text that is typed and erased again must not clear every item. */
export async function saveTypedValue(editor: EditorProps, value: Value | null): Promise<unknown> {
  return editor.isMixed && value === null ? true : editor.saveValue(value);
}
