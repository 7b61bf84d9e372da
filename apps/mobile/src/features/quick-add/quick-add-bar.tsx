import type { ItemPage } from '@planner/client/queries/item-page';
import type { Suggestion } from '@planner/client/queries/suggestions';
import { findSemanticDef } from '@planner/core/attributes/semantic-defs';
import { getValidationError, itemTitleSchema } from '@planner/core/model/field-schemas';
import { formatQuantity } from '@planner/core/numbers/format-number';
import {
  createLiteralEntry,
  parseQuickAddText,
  type QuickAddEntry,
} from '@planner/core/quick-add/parse-quick-add-text';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ComponentRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { InlineError } from '../../ui/inline-error';
import type { TextInputHandle } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { size, spacing } from '../../ui/tokens';
import { findAmountRange } from './amount-range';
import { QuickAddField } from './quick-add-field';
import { SuggestionChips } from './suggestion-chips';
import { useAddCommands, type AddListeners, type AddTarget } from './use-add-commands';
import { useDraftText } from './use-draft-text';
import { useFocusState } from './use-focus-state';
import { useStoredDraft } from './use-stored-draft';

interface QuickAddBarProps extends AddListeners {
  page: ItemPage;
  target: AddTarget;
  inputRef: RefObject<TextInputHandle | null>;
  autoFocus: boolean;
  onResetTarget: () => void;
}

function hasSeveralLines(text: string): boolean {
  return /[\r\n]/.test(text.trim());
}

function getTitleError({ title }: QuickAddEntry): string | null {
  return title === '' ? null : getValidationError(itemTitleSchema, title);
}

/** Adds an item and keeps the keyboard open for the next. */
export function QuickAddBar(props: QuickAddBarProps): ReactNode {
  const { page, target, inputRef, onResetTarget } = props;
  const locale = useServices().locale.languageTag;
  const { colors } = useTheme();
  const chipsRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const draft = useDraftText();
  useStoredDraft(page, draft);
  const commands = useAddCommands(page, target, props);
  const [isFocused, setHasFocus] = useFocusState();
  const [isLiteral, setIsLiteral] = useState(false);

  function parseText(text: string): QuickAddEntry {
    const hasQuantityDef = findSemanticDef(page.defs, 'quantity') !== undefined;
    return hasQuantityDef ? parseQuickAddText(text, locale) : createLiteralEntry(text);
  }

  function getEntry(text: string): QuickAddEntry {
    return isLiteral ? createLiteralEntry(text) : parseText(text);
  }

  /** Clears the field at once, and puts the text back if `command` writes nothing. */
  async function consumeText(command: (text: string) => Promise<boolean>): Promise<void> {
    const text = draft.getText();
    draft.clearText();
    inputRef.current?.focus();
    setIsLiteral(false);
    if (!(await command(text))) draft.restoreText(text.trimEnd());
  }

  function submitText(): void {
    const text = draft.getText();
    if (text.trim() === '') return inputRef.current?.blur();
    if (hasSeveralLines(text)) return void consumeText(commands.addLines);
    const typedEntry = getEntry(text);
    if (!getTitleError(typedEntry)) void consumeText(() => commands.addTypedEntry(typedEntry));
  }

  function changeText(nativeText: string): void {
    const previousText = draft.getText();
    const text = draft.receiveText(nativeText);
    chipsRef.current?.scrollTo({ x: 0, animated: false });
    if (text.trim() === '') setIsLiteral(false);
    const isPastedList = hasSeveralLines(text) && !hasSeveralLines(previousText);
    // Some Android keyboards send Return as text and not as an action.
    const isReturnKey = text === `${previousText}\n`;
    if (isPastedList || isReturnKey) submitText();
  }

  function addSuggestion(suggestion: Suggestion): Promise<void> {
    return consumeText((text) => commands.addSuggestion(suggestion, getEntry(text)));
  }

  function toggleLiteral(): void {
    setIsLiteral(!isLiteral);
    inputRef.current?.focus();
  }

  const singleLineText = hasSeveralLines(draft.text) ? '' : draft.text;
  const { quantity, unit } = parseText(singleLineText);
  const entry = getEntry(singleLineText);
  const error = getTitleError(entry);
  const quantityText = quantity === null ? null : formatQuantity(quantity, unit, locale);
  const showsSuggestions =
    page.canEdit && !error && (entry.title !== '' || (isFocused && draft.text === ''));
  // Chips come and go with most keystrokes in a shopping list, which must not resize the outline.
  const reservesChipRow = isFocused && !error && page.list.template === 'shopping';

  return (
    <View style={[styles.bar, { borderTopColor: isFocused ? colors.separator : 'transparent' }]}>
      <ScrollView
        ref={chipsRef}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, reservesChipRow && styles.reservedChips]}
        testID="quick-add.chips"
      >
        {target.label !== undefined && (
          <Chip
            variant="tinted"
            icon={X}
            text={target.label}
            label={`${target.label}. Add at the end instead`}
            onPress={onResetTarget}
            style={styles.target}
            testID="quick-add.target"
          />
        )}
        {quantityText !== null && (
          <Chip
            role="switch"
            aria-checked={!isLiteral}
            variant={isLiteral ? 'neutral' : 'tinted'}
            text={isLiteral ? 'Kept as typed' : `Quantity ${quantityText}`}
            label={`Use ${quantityText} as the quantity`}
            onPress={toggleLiteral}
            testID="quick-add.quantity"
          />
        )}
        {showsSuggestions && (
          <SuggestionChips
            page={page}
            parentId={target.parentId}
            entry={entry}
            onPress={addSuggestion}
          />
        )}
      </ScrollView>
      <InlineError message={error} style={styles.error} testID="quick-add.error" />
      <QuickAddField
        ref={inputRef}
        text={draft.text}
        amountRange={findAmountRange(singleLineText, entry.title)}
        autoFocus={props.autoFocus}
        disabled={!page.canEdit}
        onChangeText={changeText}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        onSubmit={submitText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  reservedChips: { minHeight: size.touchTarget },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { maxWidth: 220 },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
