import type { ItemPage } from '@planner/client/queries/item-page';
import { itemTitleSchema, listTitleSchema } from '@planner/core/model/field-schemas';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { parseTrimmedText, useAutosavedField } from '../../forms/use-autosaved-field';
import { Checkbox } from '../../ui/checkbox';
import { InlineError } from '../../ui/inline-error';
import { TemplateIcon } from '../../ui/template-icon';
import { TextInput } from '../../ui/text-input';
import { COMPACT_FONT_SCALE, spacing, typography } from '../../ui/tokens';
import { useItemActions } from '../item-page/use-item-actions';

export function TitleField({ page }: { page: ItemPage }): ReactNode {
  const { item, list, canEdit } = page;
  const { executeOperations } = useExecute();
  const actions = useItemActions(page);
  const isRoot = item.parentId === null;
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const firstLineStyle = { height: typography.heading.lineHeight * fontScale + 2 * spacing.lg };
  const field = useAutosavedField({
    value: item.title,
    storedText: item.title,
    parseText: (text) => parseTrimmedText(isRoot ? listTitleSchema : itemTitleSchema, text),
    saveValue: (title) =>
      executeOperations(item.rootId, [{ name: 'updateItem', args: { itemId: item.id, title } }]),
  });

  return (
    <View>
      <View style={styles.row}>
        {isRoot ? (
          <View style={[styles.templateIcon, firstLineStyle]}>
            <TemplateIcon template={list.template} size={32} />
          </View>
        ) : (
          <Checkbox
            label={item.title}
            checked={item.checked}
            disabled={!canEdit}
            onChange={(checked) => void actions.setChecked([item.id], checked)}
            style={[styles.checkbox, firstLineStyle]}
            testID="details.checkbox"
          />
        )}
        <TextInput
          {...field.inputProps}
          label="Title"
          placeholder="Title"
          variant="heading"
          editable={canEdit}
          aria-disabled={!canEdit}
          multiline
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.input}
          testID="details.title"
        />
      </View>
      <InlineError message={field.error} style={styles.error} testID="details.title.error" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: spacing.lg },
  checkbox: { marginLeft: spacing.xs },
  templateIcon: { marginLeft: spacing.lg, marginRight: spacing.md, justifyContent: 'center' },
  input: { flex: 1, paddingVertical: spacing.lg },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
