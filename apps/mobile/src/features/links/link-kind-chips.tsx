import { LINK_KINDS, type LinkKind } from '@planner/core/model/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import { LINK_KIND_LABELS } from './link-wording';

interface LinkKindChipsProps {
  kind: LinkKind;
  onChange: (kind: LinkKind) => void;
}

export function LinkKindChips({ kind: selectedKind, onChange }: LinkKindChipsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Kind of link" style={styles.chips}>
      {LINK_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          label={LINK_KIND_LABELS[kind]}
          aria-checked={kind === selectedKind}
          variant={kind === selectedKind ? 'filled' : 'neutral'}
          isDense
          onPress={() => onChange(kind)}
          style={styles.chip}
          testID={`add-link.kind.${kind}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  chip: { flexGrow: 1 },
});
