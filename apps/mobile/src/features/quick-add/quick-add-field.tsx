import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { DISABLED_OPACITY, radius, size, spacing, typography } from '../../ui/tokens';
import type { TextRange } from './amount-range';
import { TextHighlight } from './text-highlight';

const MAX_VISIBLE_LINE_COUNT = 4;
const TEXT_LEFT = 44;
const VERTICAL_PADDING = (size.row - typography.body.lineHeight) / 2;

interface QuickAddFieldProps extends Pick<
  TextInputProps,
  'ref' | 'autoFocus' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  text: string;
  /** The part of `text` that is read as the quantity and unit. */
  amountRange: TextRange | null;
  disabled: boolean;
  onSubmit: () => void;
}

export function QuickAddField({
  text,
  amountRange,
  disabled,
  onSubmit,
  ...inputProps
}: QuickAddFieldProps): ReactNode {
  const { colors } = useTheme();
  const lineHeight = typography.body.lineHeight * useWindowDimensions().fontScale;
  const getHeight = (lineCount: number) => lineCount * lineHeight + 2 * VERTICAL_PADDING;
  const [isWrapped, setIsWrapped] = useState(false);
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.controlBackground },
        disabled && styles.disabled,
      ]}
    >
      {amountRange && !isWrapped && (
        <TextHighlight text={text} range={amountRange} style={styles.highlight} />
      )}
      <TextInput
        {...inputProps}
        label="Add an item"
        placeholder="Add an item"
        value={text}
        editable={!disabled}
        // A single-line field replaces pasted line breaks with spaces. With `submit`, Return still adds.
        multiline
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        returnKeyType="next"
        onLayout={({ nativeEvent }) => setIsWrapped(nativeEvent.layout.height > getHeight(1.5))}
        style={[styles.input, { maxHeight: getHeight(MAX_VISIBLE_LINE_COUNT) }]}
        testID="quick-add.input"
      />
      <View style={[styles.icon, { height: getHeight(1) }]}>
        <Plus size={20} color={colors.tint} />
      </View>
      {text.trim() !== '' && (
        <Pressable
          label="Add"
          onPress={onSubmit}
          style={[styles.submit, { height: getHeight(1) }]}
          testID="quick-add.submit"
        >
          <View style={[styles.submitTile, { backgroundColor: colors.tint }]}>
            <ArrowUp size={20} strokeWidth={2.5} color={colors.textOnTint} />
          </View>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radius.field,
  },
  disabled: { opacity: DISABLED_OPACITY },
  highlight: { top: VERTICAL_PADDING, left: TEXT_LEFT },
  icon: { position: 'absolute', top: 0, left: 14, justifyContent: 'center', pointerEvents: 'none' },
  input: {
    flex: 1,
    paddingLeft: TEXT_LEFT,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
  submit: {
    width: size.row,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
  submitTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
