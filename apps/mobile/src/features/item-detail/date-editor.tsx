import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { useTheme } from '../../ui/theme';
import type { EditorProps } from './editor-props';
import { EditorRow } from './editor-row';
import { ValueButton } from './value-button';

export function DateEditor(editor: EditorProps): ReactNode {
  const { value, canEdit, saveValue, testID } = editor;
  const { DatePicker } = useServices();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isExpanded = isOpen && canEdit;

  function selectDate(date: string): void {
    setIsOpen(false);
    void saveValue(date);
  }

  return (
    <EditorRow
      editor={editor}
      isClearable={value !== null}
      accessory={
        isExpanded && (
          <DatePicker
            value={value === null ? null : String(value)}
            tintColor={colors.tint}
            onSelect={selectDate}
            onDismiss={() => setIsOpen(false)}
            testID={`${testID}.picker`}
          />
        )
      }
    >
      <ValueButton editor={editor} isExpanded={isExpanded} onToggle={() => setIsOpen(!isOpen)} />
    </EditorRow>
  );
}
