import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useControlBackground } from './background-context';
import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { useTheme } from './theme';
import { radius, size, spacing } from './tokens';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the placeholder. */
export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useControlBackground();
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <Search size={18} color={colors.secondaryText} />
      <TextInput
        role="searchbox"
        placeholder={inputProps.label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          color="secondaryText"
          label="Clear search"
          testID={inputProps.testID && `${inputProps.testID}.clear`}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

interface SearchButtonProps {
  label: string;
  onPress: () => void;
  testID?: string;
}

/** Looks like an empty `SearchField` and opens the screen that has one. */
export function SearchButton(props: SearchButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useControlBackground();
  return (
    <Pressable {...props} style={[styles.frame, { backgroundColor }]}>
      <Search size={18} color={colors.secondaryText} />
      <Text color="secondaryText" numberOfLines={1} style={styles.placeholder}>
        {props.label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
  },
  input: { flex: 1, minHeight: size.touchTarget, paddingVertical: spacing.sm },
  placeholder: { flex: 1 },
});
