import type { SearchResult } from '@planner/client/queries/search';
import { foldText, splitSearchTerms } from '@planner/core/text/fold-text';
import { joinDetails } from '@planner/core/text/join-details';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { TemplateIcon } from '../../ui/template-icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { size, spacing } from '../../ui/tokens';
import { MatchedText } from './matched-text';

interface SearchResultRowProps {
  result: SearchResult;
  searchText: string;
  /** Makes the row a radio button, as in a picker. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

export function SearchResultRow({
  result,
  searchText,
  isSelected,
  onPress,
  style,
  testID,
}: SearchResultRowProps): ReactNode {
  const { colors } = useTheme();
  const { title, notes, checked, path, role, template } = result;
  const location = joinDetails([path.join(' › ') || 'List', role === 'view' && 'View only']);
  const isNotesMatch =
    notes !== '' && splitSearchTerms(searchText).some((term) => !foldText(title).includes(term));

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={[title, checked && 'ticked', location].filter(Boolean).join(', ')}
      feedback="highlight"
      onPress={onPress}
      style={[styles.row, style]}
      testID={testID}
    >
      <TemplateIcon template={template} size={32} />
      <View style={styles.texts}>
        <MatchedText
          text={title}
          searchText={searchText}
          color={checked ? 'secondaryText' : 'primaryText'}
          numberOfLines={2}
        />
        {isNotesMatch && (
          <MatchedText text={notes} searchText={searchText} variant="caption" numberOfLines={2} />
        )}
        <Text variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
          {location}
        </Text>
      </View>
      {checked && !isSelected && <Check size={size.smallIcon} color={colors.secondaryText} />}
      {isSelected && <CircleCheck size={size.icon} color={colors.tint} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
