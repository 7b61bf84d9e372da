import type { ItemPage } from '@planner/client/queries/item-page';
import {
  getValidationError,
  itemTitleSchema,
  listTitleSchema,
} from '@planner/core/model/field-schemas';
import { useRef, type ReactNode } from 'react';
import { useExecute } from '../../data/use-execute';
import { useFlushOnExit } from '../../forms/use-flush-on-exit';
import { useTypedTextKeeper } from '../../forms/use-typed-text-keeper';
import { BottomPanel } from '../../ui/bottom-panel';
import { TextField } from '../../ui/text-field';
import type { TextInputHandle } from '../../ui/text-input';

interface RenamePanelProps {
  page: ItemPage;
  /** The text in the field, or null while the panel is closed. A remote rename does not change it. */
  draft: string | null;
  onDraftChange: (draft: string | null) => void;
}

export function RenamePanel({ page, draft, onDraftChange }: RenamePanelProps): ReactNode {
  const { item } = page;
  const { executeOperations } = useExecute();
  const inputRef = useRef<TextInputHandle>(null);
  const title = (draft ?? item.title).trim();
  const error = getValidationError(item.parentId ? itemTitleSchema : listTitleSchema, title);
  const keepText = useTypedTextKeeper(page);
  useFlushOnExit(() => title !== item.title && keepText(title));

  /** Closing saves too, so typed text is lost only when it is invalid. */
  async function saveAndClose(): Promise<void> {
    // A user who became a viewer could otherwise never close the panel.
    if (!page.canEdit) {
      onDraftChange(null);
      if (title !== item.title) await keepText(title);
      return;
    }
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
