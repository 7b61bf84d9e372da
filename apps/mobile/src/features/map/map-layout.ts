import type { LinkDirection } from '@planner/client/queries/links';
import { groupByKey } from '@planner/core/collections';
import { hierarchy, type HierarchyPointNode, tree } from 'd3-hierarchy';
import { createCenteredFrame, type Frame, getCenter, type Point, type Size } from './geometry';
import { createLinkEdge, createTrunkEdges, type MapEdge } from './map-edges';
import { getLinkLabels, type LinkLabel } from './map-labels';
import { getColumnWidth, getLabelHeight, getLabelWidth, getNodeHeight } from './map-metrics';
import type { MapNode } from './map-nodes';
import {
  assignLanes,
  type Connection,
  createRoute,
  createVerticalRoute,
  getGapWidth,
  type Lane,
  type MapElement,
} from './map-routes';

const SIBLING_GAP = 10;
const COUSIN_GAP = 20;
/** The column gap of a map with two columns, which has width to spare. */
const WIDE_COLUMN_GAP = 56;
const LABEL_GAP = 12;
const MAP_MARGIN = 16;

export interface PositionedNode {
  node: MapNode;
  frame: Frame;
}

export interface PositionedLabel extends LinkLabel {
  frame: Frame;
}

export interface MapLayout extends Size {
  /** In preorder, which is the order in which a screen reader visits them. */
  nodes: PositionedNode[];
  labels: PositionedLabel[];
  edges: MapEdge[];
  topCenter: Point;
}

interface LayoutNode {
  node: MapNode;
  labels: LinkLabel[];
  /** The distance from the node's centre that it and its labels take up, on its taller side. */
  extent: number;
}

type LayoutPoint = HierarchyPointNode<LayoutNode>;
type ElementsByKey = ReadonlyMap<string, MapElement>;

function getGap(first: LayoutPoint, second: LayoutPoint): number {
  const hasArrowBetween = [first, second].some(
    ({ data: { node } }) =>
      node.anchor?.itemId === first.data.node.key || node.anchor?.itemId === second.data.node.key,
  );
  return first.parent === second.parent && !hasArrowBetween ? SIBLING_GAP : COUSIN_GAP;
}

/** Returns the height of the labels on one side of a node, each with the gap before it. */
function getStackHeight(labels: readonly LinkLabel[], side: LinkLabel['side']): number {
  return labels
    .filter((label) => label.side === side)
    .reduce((height, label) => height + LABEL_GAP + getLabelHeight(label), 0);
}

/** Returns the nodes in preorder, with their vertical positions in `x`. */
function createLayoutPoints(topNode: MapNode): LayoutPoint[] {
  const preorderKeys: string[] = [];
  hierarchy(topNode).eachBefore(({ data }) => preorderKeys.push(data.key));

  const createLayoutNode = (node: MapNode): LayoutNode => {
    const labels = getLinkLabels(node, preorderKeys);
    const stackHeight = Math.max(getStackHeight(labels, 'above'), getStackHeight(labels, 'below'));
    const labelExtent = labels.length === 0 ? 0 : stackHeight + LABEL_GAP / 2;
    return { node, labels, extent: getNodeHeight(node) / 2 + labelExtent };
  };
  const root = hierarchy(createLayoutNode(topNode), ({ node }) =>
    node.children.map(createLayoutNode),
  );
  const points: LayoutPoint[] = [];
  // With a node size of 1, the separation is the distance in points between two centres.
  tree<LayoutNode>()
    .nodeSize([1, 1])
    .separation((first, second) => first.data.extent + second.data.extent + getGap(first, second))(
      root,
    )
    .eachBefore((point) => points.push(point));
  return points;
}

function getLabelFrame(labels: readonly LinkLabel[], label: LinkLabel, source: Frame): Frame {
  const { x, y } = getCenter(source);
  const size = { width: getLabelWidth(label, source.width), height: getLabelHeight(label) };
  const stackHeight = getStackHeight(labels.slice(0, labels.indexOf(label) + 1), label.side);
  const distance = source.height / 2 + stackHeight - size.height / 2;
  return createCenteredFrame({ x, y: label.side === 'above' ? y - distance : y + distance }, size);
}

function positionElements(points: LayoutPoint[], lanes: readonly (Lane | null)[]): ElementsByKey {
  const top = Math.min(...points.map((point) => point.x - point.data.extent));
  const elementsByKey = new Map<string, MapElement>();
  let columnX = MAP_MARGIN;
  // In preorder, the depths first appear in increasing order.
  const columns = groupByKey(points, (point) => point.depth);
  for (const [columnIndex, columnPoints] of columns) {
    const width = getColumnWidth(columnPoints.map((point) => point.data.node));
    for (const { x, data } of columnPoints) {
      const center = { x: columnX + width / 2, y: x - top + MAP_MARGIN };
      const frame = createCenteredFrame(center, { width, height: getNodeHeight(data.node) });
      elementsByKey.set(data.node.key, { frame, columnIndex, isLabel: false });
      for (const label of data.labels) {
        const labelFrame = getLabelFrame(data.labels, label, frame);
        elementsByKey.set(label.key, { frame: labelFrame, columnIndex, isLabel: true });
      }
    }
    const minGapWidth = columns.size > 2 ? 0 : WIDE_COLUMN_GAP;
    columnX += width + Math.max(getGapWidth(columnIndex, lanes), minGapWidth);
  }
  return elementsByKey;
}

function getElement(elementsByKey: ElementsByKey, key: string): MapElement {
  const element = elementsByKey.get(key);
  if (!element) throw new Error(`No map node or label has key "${key}"`);
  return element;
}

/** True for a linked item that follows the item that it is linked with, in the same column. */
function isAnchoredToSibling({ data: { node }, parent }: LayoutPoint): boolean {
  return node.anchor !== undefined && node.anchor.itemId !== parent?.data.node.key;
}

/** A link that is not part of a trunk. */
interface RoutedLink extends Connection {
  key: string;
  direction: LinkDirection;
  /** The node whose label is `from`, or null if `from` is a node. */
  source: Frame | null;
}

function getRoutedLinks(points: LayoutPoint[], elementsByKey: ElementsByKey): RoutedLink[] {
  return points.flatMap<RoutedLink>((point) => {
    const { node, labels } = point.data;
    const element = getElement(elementsByKey, node.key);
    if (node.anchor && isAnchoredToSibling(point)) {
      const from = getElement(elementsByKey, node.anchor.itemId);
      return { key: node.key, from, to: element, direction: node.anchor.direction, source: null };
    }
    return labels.flatMap((label) =>
      label.links.map(({ id, otherId, direction }) => {
        const from = getElement(elementsByKey, label.key);
        const to = getElement(elementsByKey, otherId);
        return { key: id, from, to, direction, source: element.frame };
      }),
    );
  });
}

function createEdges(
  points: LayoutPoint[],
  elementsByKey: ElementsByKey,
  lanes: readonly (Lane | null)[],
): MapEdge[] {
  const elements = [...elementsByKey.values()];
  const trunkEdges = points.flatMap(({ data, children = [] }) =>
    createTrunkEdges(
      getElement(elementsByKey, data.node.key).frame,
      children
        .filter((child) => !isAnchoredToSibling(child))
        .map(({ data: { node } }) => ({
          key: node.key,
          frame: getElement(elementsByKey, node.key).frame,
          linkDirection: node.anchor?.direction,
        })),
    ),
  );
  const linkEdges = getRoutedLinks(points, elementsByKey).map((link, index) => {
    const leadingRoutes = link.source ? [createVerticalRoute(link.source, link.from.frame)] : [];
    const route = createRoute(link, lanes[index] ?? null, elements);
    return createLinkEdge(link.key, { leadingRoutes, route }, link.direction);
  });
  return [...trunkEdges, ...linkEdges];
}

/** Lays the tree out from left to right. Each node reserves the space that its labels need. */
export function computeMapLayout(topNode: MapNode): MapLayout {
  const points = createLayoutPoints(topNode);
  // Lanes depend on vertical positions only. The second pass widens the gaps to hold them.
  const draftElements = positionElements(points, []);
  const lanes = assignLanes(getRoutedLinks(points, draftElements), [...draftElements.values()]);
  const elementsByKey = positionElements(points, lanes);

  const getFrame = (key: string) => getElement(elementsByKey, key).frame;
  const getRight = (frame: Frame) => frame.x + frame.width;
  const frames = Array.from(elementsByKey.values(), (element) => element.frame);
  const edges = createEdges(points, elementsByKey, lanes);
  return {
    nodes: points.map(({ data: { node } }) => ({ node, frame: getFrame(node.key) })),
    labels: points.flatMap(({ data }) =>
      data.labels.map((label) => ({ ...label, frame: getFrame(label.key) })),
    ),
    edges,
    topCenter: getCenter(getFrame(topNode.key)),
    width: Math.max(
      ...frames.map((frame) => getRight(frame) + MAP_MARGIN),
      ...edges.map(({ frame }) => getRight(frame)),
    ),
    height: Math.max(...frames.map((frame) => frame.y + frame.height)) + MAP_MARGIN,
  };
}
