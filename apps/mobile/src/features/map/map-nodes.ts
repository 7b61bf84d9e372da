import type { ItemLink, LinkDirection } from '@planner/client/queries/links';
import type { MapGraph, MapItem } from '@planner/client/queries/map';
import { groupByKey } from '@planner/core/collections';
import { formatNumber, formatQuantity } from '@planner/core/numbers/format-number';
import { formatCount } from '@planner/core/text/format-count';
import { getRelationText } from '../links/link-wording';

const MAX_LINK_NODE_COUNT_BY_DEPTH = [12, 3, 2];

export type MapNodeKind = 'top' | 'branch' | 'leaf' | 'link' | 'moreChildren' | 'moreLinks';

export interface MapNode {
  key: string;
  kind: MapNodeKind;
  /** The item that a press opens. */
  itemId: string;
  text: string;
  /** A smaller line above `text`. */
  caption?: string;
  /** A smaller line below `text`. */
  footnote?: string;
  accessibilityLabel: string;
  checked?: boolean;
  /** Such as "+3", for the children of a leaf, which are beyond the depth of the map. */
  hiddenCountText?: string;
  /** Joins a `link` or `moreLinks` node with an item of the tree, in place of a nesting edge. */
  anchor?: { itemId: string; direction: LinkDirection };
  /** Outgoing links to other items in the tree. */
  internalLinks: ItemLink[];
  children: MapNode[];
}

interface NodeContext {
  rootId: string;
  locale: string;
  depthsByItemId: ReadonlyMap<string, number>;
  linksByItemId: ReadonlyMap<string, ItemLink[]>;
}

function getItemText({ title, quantity, unit }: MapItem, locale: string): string {
  if (quantity === null || (quantity === 1 && !unit)) return title;
  // A no-break space keeps the unit on the line of its number.
  const quantityText = formatQuantity(quantity, unit, locale).replace(' ', '\u00a0');
  return unit ? `${title} ${quantityText}` : `${title} ×${quantityText}`;
}

function describeLink(link: ItemLink): string {
  return `${getRelationText(link).toLowerCase()} ${link.otherTitle}`;
}

function createLinkNode(link: ItemLink, item: MapItem, rootId: string): MapNode {
  const isCrossList = link.otherRootId !== rootId && link.otherId !== link.otherRootId;
  return {
    key: `${link.direction}.${link.id}`,
    kind: 'link',
    itemId: link.otherId,
    text: link.otherTitle,
    footnote: isCrossList ? link.otherListTitle : undefined,
    caption: getRelationText(link).toLowerCase(),
    accessibilityLabel: `${item.title} ${describeLink(link)}, in ${link.otherListTitle}`,
    anchor: { itemId: item.id, direction: link.direction },
    internalLinks: [],
    children: [],
  };
}

function createMoreNodes(
  kind: 'moreChildren' | 'moreLinks',
  item: MapItem,
  count: number,
  locale: string,
): MapNode[] {
  if (count <= 0) return [];
  const countText = formatNumber(count, locale);
  const isLinks = kind === 'moreLinks';
  return [
    {
      key: `${kind}.${item.id}`,
      kind,
      itemId: item.id,
      text: isLinks ? `+${countText} links` : `+${countText} more`,
      accessibilityLabel: `${countText} more ${isLinks ? 'links of' : 'items in'} ${item.title}`,
      anchor: isLinks ? { itemId: item.id, direction: 'outgoing' } : undefined,
      internalLinks: [],
      children: [],
    },
  ];
}

function createItemNode(
  context: NodeContext,
  item: MapItem,
  parent: MapItem | null,
  depth: number,
  childNodes: MapNode[],
): MapNode {
  const { locale } = context;
  const links = context.linksByItemId.get(item.id) ?? [];
  // An arrow between the first and the last column would have to pass through the middle one.
  const isInternal = (link: ItemLink) =>
    Math.abs((context.depthsByItemId.get(link.otherId) ?? Infinity) - depth) <= 1;
  const externalLinks = links.filter((link) => !isInternal(link));
  const internalLinks = links.filter((link) => link.direction === 'outgoing' && isInternal(link));
  const maxLinkCount = MAX_LINK_NODE_COUNT_BY_DEPTH[depth] ?? 0;
  const shownLinks =
    externalLinks.length > maxLinkCount ? externalLinks.slice(0, maxLinkCount - 1) : externalLinks;
  const isExpanded = childNodes.length > 0;
  const hiddenChildCount = item.childCount - item.children.length;
  const text = getItemText(item, locale);
  const descriptions = [
    text,
    item.checked && 'done',
    parent && `in ${parent.title}`,
    item.childCount > 0 && formatCount(item.childCount, 'item', locale),
    ...internalLinks.map(describeLink),
  ];
  return {
    key: item.id,
    kind: parent ? (isExpanded ? 'branch' : 'leaf') : 'top',
    itemId: item.id,
    text,
    accessibilityLabel: descriptions.filter(Boolean).join(', '),
    checked: item.checked,
    hiddenCountText:
      !isExpanded && hiddenChildCount > 0
        ? `+${formatNumber(hiddenChildCount, locale)}`
        : undefined,
    internalLinks,
    children: [
      ...childNodes,
      ...createMoreNodes('moreChildren', item, isExpanded ? hiddenChildCount : 0, locale),
      ...shownLinks.map((link) => createLinkNode(link, item, context.rootId)),
      ...createMoreNodes('moreLinks', item, externalLinks.length - shownLinks.length, locale),
    ],
  };
}

/**
 * Returns the tree to draw. An item outside the tree appears as a child of the item that it is linked
 * with. On the last level it follows that item instead, so the map has three columns at most.
 */
export function createMapTree({ rootId, topItem, links }: MapGraph, locale: string): MapNode {
  const levels = [[topItem], topItem.children, topItem.children.flatMap((child) => child.children)];
  const context: NodeContext = {
    rootId,
    locale,
    depthsByItemId: new Map(
      levels.flatMap((items, depth) => items.map(({ id }) => [id, depth] as const)),
    ),
    linksByItemId: groupByKey(links, (link) => link.itemId),
  };
  const childNodes = topItem.children.map((child) => {
    const leafNodes = child.children
      .map((leaf) => createItemNode(context, leaf, child, 2, []))
      .flatMap((node) => [{ ...node, children: [] }, ...node.children]);
    return createItemNode(context, child, topItem, 1, leafNodes);
  });
  return createItemNode(context, topItem, null, 0, childNodes);
}
