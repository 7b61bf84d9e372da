import {
  getValidationError,
  itemTitleSchema,
  listTitleSchema,
} from '@planner/core/model/field-schemas';
import type { Item } from '@planner/core/model/types';
import { useRef, type ReactNode } from 'react';
import { useExecute } from '../../data/use-execute';
import { BottomPanel } from '../../ui/bottom-panel';
import { TextField } from '../../ui/text-field';
import type { TextInputHandle } from '../../ui/text-input';

interface RenamePanelProps {
  item: Item;
  /** The text in the field, or null while the panel is closed. A remote rename does not change it. */
  draft: string | null;
  onDraftChange: (draft: string | null) => void;
}

export function RenamePanel({ item, draft, onDraftChange }: RenamePanelProps): ReactNode {
  const { executeOperations } = useExecute();
  const inputRef = useRef<TextInputHandle>(null);
  const title = (draft ?? item.title).trim();
  const error = getValidationError(item.parentId ? itemTitleSchema : listTitleSchema, title);

  /** Closing saves too, so typed text is lost only when it is invalid. */
  async function saveAndClose(): Promise<void> {
    if (!error && title !== item.title) {
      const args = { itemId: item.id, title };
      if (!(await executeOperations(item.rootId, [{ name: 'updateItem', args }]))) return;
    }
    if (!error || title === '') onDraftChange(null);
  }

  return (
    <BottomPanel
      isOpen={draft !== null}
      onClose={saveAndClose}
      title="Rename"
      initialFocusRef={inputRef}
      testID="rename"
    >
      <TextField
        ref={inputRef}
        label="Title"
        value={draft ?? item.title}
        error={error}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={onDraftChange}
        onSubmitEditing={saveAndClose}
        testID="rename.input"
      />
    </BottomPanel>
  );
}
