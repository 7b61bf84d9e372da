import type { ItemPage } from '@planner/client/queries/item-page';
import { getValidationError, notesSchema } from '@planner/core/model/field-schemas';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useAutosavedField } from '../../forms/use-autosaved-field';
import { IconButton } from '../../ui/icon-button';
import { InlineError } from '../../ui/inline-error';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { size, spacing } from '../../ui/tokens';
import { findSafeLinks, LinkedText } from './linked-text';

function parseNotes(notes: string) {
  const error = getValidationError(notesSchema, notes);
  return error === null ? { value: notes, error } : { error };
}

interface NotesFieldProps {
  page: ItemPage;
  autoFocus: boolean;
}

/** An input cannot hold pressable links, so notes with links are text until the user edits them. */
export function NotesField({ page: { item, canEdit }, autoFocus }: NotesFieldProps): ReactNode {
  const { executeOperations } = useExecute();
  const [isEditing, setIsEditing] = useState(autoFocus);
  const field = useAutosavedField({
    value: item.notes,
    storedText: item.notes,
    parseText: parseNotes,
    saveValue: (notes) =>
      executeOperations(item.rootId, [{ name: 'updateItem', args: { itemId: item.id, notes } }]),
  });
  const isInputShown =
    canEdit && (isEditing || field.error !== null || findSafeLinks(field.text).length === 0);

  if (!isInputShown) {
    return (
      <View style={styles.row}>
        <Text
          variant="label"
          selectable={!canEdit}
          suppressHighlighting
          onPress={canEdit ? () => setIsEditing(true) : undefined}
          style={[styles.notes, styles.text]}
          testID="details.notes.text"
        >
          <LinkedText text={field.text} />
        </Text>
        {canEdit && (
          <IconButton
            icon={Pencil}
            iconSize={size.smallIcon}
            color="secondaryText"
            label="Edit notes"
            onPress={() => setIsEditing(true)}
            style={styles.editButton}
            testID="details.notes.edit"
          />
        )}
      </View>
    );
  }

  return (
    <View>
      <TextInput
        {...field.inputProps}
        label="Notes"
        placeholder="Notes"
        variant="label"
        multiline
        scrollEnabled={false}
        autoFocus={isEditing}
        onFocus={() => setIsEditing(true)}
        onBlur={() => {
          setIsEditing(false);
          field.inputProps.onBlur();
        }}
        style={styles.notes}
        testID="details.notes"
      />
      <InlineError message={field.error} style={styles.error} testID="details.notes.error" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  notes: { minHeight: size.row, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  text: { flex: 1 },
  editButton: { marginLeft: -spacing.lg, marginTop: 2 },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
