import { LINK_KINDS, type LinkKind } from '@planner/core/model/types';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RadioChip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import { LINK_KIND_LABELS } from './link-wording';

interface LinkKindChipsProps {
  kind: LinkKind;
  onChange: (kind: LinkKind) => void;
}

export function LinkKindChips({ kind: selectedKind, onChange }: LinkKindChipsProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function revealSelectedChip(): void {
    if (selectedKind === LINK_KINDS.at(-1)) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Kind of link"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      onLayout={revealSelectedChip}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {LINK_KINDS.map((kind) => (
        <RadioChip
          key={kind}
          label={LINK_KIND_LABELS[kind]}
          isSelected={kind === selectedKind}
          isDense
          onPress={() => onChange(kind)}
          style={styles.chip}
          testID={`add-link.kind.${kind}`}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  chip: { flexGrow: 1 },
});
