import type { ItemLink } from '@planner/client/queries/links';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow, type CardRowProps } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { size, spacing } from '../../ui/tokens';
import { INCOMING_LINK_LABELS, LINK_KIND_LABELS } from './link-wording';

export function isDependency(link: ItemLink): boolean {
  return link.kind === 'dependsOn' && link.direction === 'outgoing';
}

function getAppearance(
  link: ItemLink,
): Pick<CardRowProps, 'icon' | 'iconColor'> & { status: string } {
  if (link.direction === 'incoming') {
    return { icon: ArrowDownLeft, status: INCOMING_LINK_LABELS[link.kind] };
  }
  if (!isDependency(link)) return { icon: ArrowUpRight, status: LINK_KIND_LABELS[link.kind] };
  return link.isOtherChecked
    ? { icon: CircleCheck, iconColor: 'tint', status: 'Done' }
    : { icon: Lock, iconColor: 'warning', status: 'Not done yet' };
}

interface LinkRowProps {
  link: ItemLink;
  /** The list of the item whose links are shown. */
  rootId: string;
  onOpen: (itemId: string) => void;
  onRemove: (link: ItemLink) => void;
}

export function LinkRow({ link, rootId, onOpen, onRemove }: LinkRowProps): ReactNode {
  const { status, ...iconProps } = getAppearance(link);
  const canRemove = link.role !== 'view';
  const testID = `links.${link.direction}.${link.kind}.${link.otherTitle}`;
  return (
    <View style={styles.container}>
      <CardRow
        {...iconProps}
        title={link.otherTitle}
        subtitle={link.otherRootId === rootId ? status : `${status} · ${link.otherListTitle}`}
        trailing={canRemove && <View style={styles.removeButtonSpace} />}
        hasChevron={!canRemove}
        onPress={() => onOpen(link.otherId)}
        testID={testID}
      />
      {canRemove && (
        <IconButton
          icon={X}
          iconSize={18}
          color="controlBorder"
          label={`Remove link to ${link.otherTitle}`}
          onPress={() => onRemove(link)}
          style={styles.removeButton}
          testID={`${testID}.remove`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  // A sibling of the row, because a screen reader cannot reach a control inside another.
  removeButton: { position: 'absolute', right: spacing.xs },
  removeButtonSpace: { width: size.touchTarget - spacing.xl },
});
