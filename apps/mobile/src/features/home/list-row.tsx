import type { ListOverview } from '@planner/client/queries/lists';
import { formatNumber } from '@planner/core/numbers/format-number';
import { formatCount } from '@planner/core/text/format-count';
import { joinDetails } from '@planner/core/text/join-details';
import { formatRelativeTime } from '@planner/core/text/relative-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HIGHLIGHT_DURATION_MS, useRemoteHighlights } from '../../data/use-remote-highlights';
import { useServices } from '../../services/services-context';
import { Avatar } from '../../ui/avatar';
import { FadingHighlight } from '../../ui/fading-highlight';
import { Pressable } from '../../ui/pressable';
import { ProgressRing } from '../../ui/progress';
import { TemplateIcon } from '../../ui/template-icon';
import { Text } from '../../ui/text';
import { TintProvider } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const ACCESSIBILITY_ACTIONS = [{ name: 'showActions', label: 'Show actions' }];
const AVATAR_SIZE = 28;

interface ListRowProps {
  list: ListOverview;
  currentTime: Date;
  onOpen: (list: ListOverview) => void;
  onShowActions: (list: ListOverview) => void;
}

export function ListRow({ list, currentTime, onOpen, onShowActions }: ListRowProps): ReactNode {
  const { languageTag } = useServices().locale;
  const details = getListDetails(list, currentTime, languageTag);
  const progressLabel =
    list.checkedCount > 0 ? `${formatNumber(list.checkedCount, languageTag)} ticked` : null;

  return (
    <Pressable
      label={[list.title, ...details, progressLabel].filter(Boolean).join(', ')}
      feedback="highlight"
      onPress={() => onOpen(list)}
      onLongPress={() => onShowActions(list)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onShowActions(list)}
      style={styles.row}
      testID={`home.list.${list.title}`}
    >
      {/* The key keeps a recycled row from inheriting another list's highlight. */}
      <RemoteHighlight key={list.rootId} list={list} />
      <TemplateIcon template={list.template} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {list.title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {joinDetails(details)}
        </Text>
      </View>
      {list.role !== 'owner' && <Avatar name={list.ownerName} size={AVATAR_SIZE} />}
      {list.role === 'owner' && progressLabel && (
        <View aria-hidden style={styles.ring}>
          <TintProvider template={list.template}>
            <ProgressRing fraction={list.checkedCount / list.itemCount} label={progressLabel} />
          </TintProvider>
        </View>
      )}
    </Pressable>
  );
}

function RemoteHighlight({ list }: { list: ListOverview }): ReactNode {
  if (useRemoteHighlights(list.rootId).size === 0) return null;
  return (
    <TintProvider template={list.template}>
      <FadingHighlight durationMs={HIGHLIGHT_DURATION_MS} testID="home.remote-highlight" />
    </TintProvider>
  );
}

function getListDetails(list: ListOverview, currentTime: Date, locale: string): string[] {
  const { itemCount, ownerName, role, updatedAt } = list;
  return [
    itemCount === 0 ? 'No items' : formatCount(itemCount, 'item', locale),
    formatRelativeTime(updatedAt, currentTime, locale),
    ...(role === 'owner' ? [] : [`from ${ownerName}`]),
    ...(role === 'view' ? ['View only'] : []),
  ];
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
  ring: { width: AVATAR_SIZE, alignItems: 'center' },
});
