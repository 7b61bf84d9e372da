import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { DISABLED_OPACITY, radius, size, spacing, typography } from '../../ui/tokens';

const MAX_VISIBLE_LINE_COUNT = 4;
const VERTICAL_PADDING = (size.row - typography.body.lineHeight) / 2;

interface QuickAddFieldProps extends Pick<
  TextInputProps,
  'ref' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  text: string;
  disabled: boolean;
  onSubmit: () => void;
}

export function QuickAddField({
  text,
  disabled,
  onSubmit,
  ...inputProps
}: QuickAddFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.controlBackground },
        disabled && styles.disabled,
      ]}
    >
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
        style={styles.input}
        testID="quick-add.input"
      />
      <View style={styles.icon}>
        <Plus size={20} color={colors.tint} />
      </View>
      {text.trim() !== '' && (
        <Pressable label="Add" onPress={onSubmit} style={styles.submit} testID="quick-add.submit">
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
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: {
    flex: 1,
    maxHeight: MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight + 2 * VERTICAL_PADDING,
    paddingLeft: 44,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
  submit: {
    width: size.row,
    height: size.row,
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
