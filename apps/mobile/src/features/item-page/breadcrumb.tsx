import type { ItemPage } from '@planner/client/queries/item-page';
import { getAncestors, type Ancestor } from '@planner/client/queries/items';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Pressable } from '../../ui/pressable';
import { ScrollEdgeFade } from '../../ui/scroll-edge-fade';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { COMPACT_FONT_SCALE, size, spacing } from '../../ui/tokens';
import { AncestorPanel } from './ancestor-panel';

/** Ancestors between the root and the nearest ones are listed in `AncestorPanel`. */
const MAX_NEAREST_ANCESTOR_COUNT = 24;
/** The touch targets overlap the top bar's padding and the title's. */
export const BREADCRUMB_HEIGHT = size.touchTarget - spacing.sm - spacing.xs;

export function Breadcrumb({ page: { item, list } }: { page: ItemPage }): ReactNode {
  const { openItem } = useAppNavigation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { data: ancestors = [] } = useLocalQuery({
    queryKey: ['nearestAncestors', item.id],
    rootId: item.rootId,
    queryFn: (database) => getAncestors(database, item.id, MAX_NEAREST_ANCESTOR_COUNT + 2),
  });
  const isTruncated = ancestors.length > MAX_NEAREST_ANCESTOR_COUNT + 1;
  const nearestAncestors = ancestors
    .filter((ancestor) => ancestor.id !== item.rootId)
    .slice(-MAX_NEAREST_ANCESTOR_COUNT);

  function renderAncestor({ id, title }: Ancestor) {
    return (
      <Crumb key={id} title={title} onPress={() => openItem(id)} testID={`breadcrumb.${id}`} />
    );
  }

  return (
    <View style={styles.breadcrumb}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.content}
        testID="breadcrumb"
      >
        {renderAncestor({ id: item.rootId, title: list.title })}
        {isTruncated && (
          <Crumb title="All levels…" onPress={() => setIsPanelOpen(true)} testID="breadcrumb.all" />
        )}
        {nearestAncestors.map(renderAncestor)}
        <Text
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          numberOfLines={1}
          style={[styles.title, styles.currentTitle]}
        >
          {item.title}
        </Text>
      </ScrollView>
      <ScrollEdgeFade edge="left" />
      <ScrollEdgeFade edge="right" />
      {isTruncated && (
        <AncestorPanel item={item} isOpen={isPanelOpen} onClose={() => setIsPanelOpen(false)} />
      )}
    </View>
  );
}

interface CrumbProps {
  title: string;
  onPress: () => void;
  testID: string;
}

function Crumb({ title, onPress, testID }: CrumbProps) {
  const { colors } = useTheme();
  return (
    <Pressable role="link" label={title} onPress={onPress} style={styles.crumb} testID={testID}>
      <Text
        variant="label"
        weight="medium"
        color="tint"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.separator}>
        <ChevronRight size={14} color={colors.controlBorder} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  content: { alignItems: 'center', paddingHorizontal: spacing.page },
  crumb: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { maxWidth: 180, fontSize: 14 },
  // The page's title repeats it, so it yields the width to its parent's crumb.
  currentTitle: { maxWidth: 140 },
  separator: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
});
