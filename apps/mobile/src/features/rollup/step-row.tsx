import type { WorkStep } from '@planner/core/rollup/work-plan';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Checkbox } from '../../ui/checkbox';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { size, spacing } from '../../ui/tokens';
import { describeUnmetDependencies } from './rollup-wording';

interface StepRowProps {
  step: WorkStep;
  canEdit: boolean;
  onOpen: (itemId: string) => void;
  onChangeChecked: (itemId: string, checked: boolean) => void;
}

export function StepRow({ step, canEdit, onOpen, onChangeChecked }: StepRowProps): ReactNode {
  const { colors } = useTheme();
  const locale = useServices().locale.languageTag;
  const { id, title, checked = false } = step.item;
  const isBlocked = step.unmetDependencies.length > 0;
  const subtitle = isBlocked ? describeUnmetDependencies(step, locale) : step.parentTitle;
  const testID = `totals.${isBlocked ? 'blocked' : 'ready'}.${title}`;
  return (
    <View style={styles.container}>
      <Pressable
        label={subtitle === null ? title : `${title}, ${subtitle}`}
        feedback="highlight"
        onPress={() => onOpen(id)}
        style={styles.row}
        testID={testID}
      >
        <View style={styles.icon}>{isBlocked && <Lock size={20} color={colors.warning} />}</View>
        <View style={styles.texts}>
          <Text color={checked ? 'secondaryText' : 'primaryText'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== null && (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <ChevronRight size={18} color={colors.controlBorder} />
      </Pressable>
      {!isBlocked && (
        <Checkbox
          label={title}
          checked={checked}
          disabled={!canEdit}
          onChange={(isChecked) => onChangeChecked(id, isChecked)}
          style={styles.checkbox}
          testID={`${testID}.checkbox`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
  },
  icon: { width: size.checkbox, alignItems: 'center' },
  texts: { flex: 1 },
  // A sibling of the row, because a screen reader cannot reach a control inside another.
  checkbox: { position: 'absolute', left: spacing.page - (size.touchTarget - size.checkbox) / 2 },
});
