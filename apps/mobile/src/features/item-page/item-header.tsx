import type { ItemPage } from '@planner/client/queries/item-page';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ItemView } from '../../navigation/use-app-navigation';
import { Badge } from '../../ui/badge';
import { Checkbox } from '../../ui/checkbox';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { SegmentedControl } from '../../ui/segmented-control';
import { TemplateIcon } from '../../ui/template-icon';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, size, spacing, typography } from '../../ui/tokens';
import { Breadcrumb } from './breadcrumb';
import { ItemProgress } from './item-progress';
import { ItemSummary } from './item-summary';
import { useItemActions } from './use-item-actions';

const VIEW_OPTIONS = [
  { value: 'outline', label: 'Outline' },
  { value: 'map', label: 'Map' },
  { value: 'totals', label: 'Totals' },
] as const;

/** A longer title is set in the smaller heading style. */
const MAX_LARGE_TITLE_LENGTH = 40;

/** Below this width the view switch and its accessory fit in one row only when compact. */
const MIN_REGULAR_WIDTH = 375;

interface ItemHeaderProps {
  page: ItemPage;
  view: ItemView;
  onViewChange: (view: ItemView) => void;
  accessory: ReactNode;
}

export function ItemHeader({ page, view, onViewChange, accessory }: ItemHeaderProps): ReactNode {
  const { item, list, canEdit } = page;
  const actions = useItemActions(page);
  const { width, fontScale } = useWindowDimensions();
  const titleVariant = item.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  const titleScale = titleVariant === 'title' ? Math.min(fontScale, COMPACT_FONT_SCALE) : fontScale;
  const lineHeight = typography[titleVariant].lineHeight * titleScale;
  // Centres a button on the title's first line.
  const firstLineStyle = { marginTop: spacing.xs + (lineHeight - size.touchTarget) / 2 };
  const isRoot = item.parentId === null;
  const openDetails = () => actions.openDetails(item.id);

  return (
    <View style={styles.header}>
      {!isRoot && <Breadcrumb page={page} />}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          {!isRoot && (
            <Checkbox
              label={item.title}
              checked={item.checked}
              disabled={!canEdit}
              onChange={(checked) => void actions.setChecked([item.id], checked)}
              style={[styles.checkbox, firstLineStyle]}
              testID="item.checkbox"
            />
          )}
          <Pressable
            role="heading"
            label={item.title}
            accessibilityHint="Opens the details"
            onPress={openDetails}
            style={styles.titleButton}
            testID="item.title-button"
          >
            {isRoot && (
              <View style={[styles.templateIcon, { minHeight: lineHeight }]}>
                <TemplateIcon template={list.template} size={36} />
              </View>
            )}
            <Text
              variant={titleVariant}
              numberOfLines={view === 'outline' ? 6 : 2}
              style={styles.title}
              testID="item.title"
            >
              {item.title}
            </Text>
          </Pressable>
          {!isRoot && (
            <IconButton
              icon={Info}
              label="Details"
              onPress={openDetails}
              style={[styles.detailsButton, firstLineStyle]}
              testID="item.details"
            />
          )}
        </View>
        {!canEdit && (
          <View style={styles.viewOnly}>
            <Badge icon={Eye} color="secondaryText" text="View only" testID="item.view-only" />
          </View>
        )}
        {view === 'outline' && (
          <>
            <ItemSummary page={page} />
            <ItemProgress page={page} />
          </>
        )}
        <View style={styles.switchRow}>
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            isCompact={width < MIN_REGULAR_WIDTH}
            onChange={onViewChange}
            style={styles.switch}
            testID="item.view"
          />
          {accessory}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.page },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  titleButton: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  // Aligns the box and the title with those of the rows.
  checkbox: { width: size.checkbox + 2 * spacing.md, marginLeft: -spacing.md },
  templateIcon: { alignSelf: 'flex-start', justifyContent: 'center' },
  title: { flex: 1 },
  detailsButton: { marginRight: -spacing.md },
  viewOnly: { alignItems: 'flex-start', paddingVertical: spacing.xs },
  switchRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  switch: { flexShrink: 1 },
});
