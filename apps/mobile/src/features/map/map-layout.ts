import type { ItemLink } from '@planner/client/queries/links';
import { groupByKey } from '@planner/core/collections';
import { hierarchy, type HierarchyPointNode, tree } from 'd3-hierarchy';
import { getRelationText } from '../links/link-wording';
import { createCenteredFrame, type Frame, getCenter, type Point, type Size } from './geometry';
import {
  createExternalLinkEdge,
  createInternalLinkEdge,
  createNestingEdge,
  type MapEdge,
  MIN_COLUMN_GAP,
} from './map-edges';
import { getColumnWidth, getLabelSize, getNodeHeight, LABEL_HEIGHT } from './map-metrics';
import type { MapNode } from './map-nodes';

const SIBLING_GAP = 10;
const COUSIN_GAP = 20;
/** The column gap of a map with two columns, which has width to spare. */
const WIDE_COLUMN_GAP = 64;
const LABEL_GAP = 12;
const LABEL_PITCH = LABEL_HEIGHT + LABEL_GAP;
const MAP_MARGIN = 16;

export interface PositionedNode {
  node: MapNode;
  frame: Frame;
}

export interface PositionedLabel {
  key: string;
  text: string;
  frame: Frame;
}

export interface MapLayout extends Size {
  /** In preorder, which is the order in which a screen reader visits them. */
  nodes: PositionedNode[];
  labels: PositionedLabel[];
  edges: MapEdge[];
  topCenter: Point;
}

/** The links of one kind that leave a node on one side. They share a label. */
interface LinkBundle {
  text: string;
  links: ItemLink[];
}

type LinkBundles = Record<'above' | 'below', LinkBundle[]>;

function getLinkBundles(node: MapNode, preorderKeys: readonly string[]): LinkBundles {
  const isAbove = (link: ItemLink) =>
    preorderKeys.indexOf(link.otherId) < preorderKeys.indexOf(node.key);
  const createBundles = (links: ItemLink[]) =>
    Array.from(
      groupByKey(links, (link) => getRelationText(link).toLowerCase()),
      ([text, bundledLinks]) => ({ text, links: bundledLinks }),
    );
  return {
    above: createBundles(node.internalLinks.filter(isAbove)),
    below: createBundles(node.internalLinks.filter((link) => !isAbove(link))),
  };
}

interface LayoutNode {
  node: MapNode;
  bundles: LinkBundles;
  /** The distance from the node's centre that it and its labels take up, on its taller side. */
  extent: number;
}

function getGap(first: HierarchyPointNode<LayoutNode>, second: HierarchyPointNode<LayoutNode>) {
  const hasArrowBetween = [first, second].some(
    ({ data: { node } }) =>
      node.anchor?.itemId === first.data.node.key || node.anchor?.itemId === second.data.node.key,
  );
  return first.parent === second.parent && !hasArrowBetween ? SIBLING_GAP : COUSIN_GAP;
}

function createLayoutTree(topNode: MapNode): HierarchyPointNode<LayoutNode> {
  const preorderKeys: string[] = [];
  hierarchy(topNode).eachBefore(({ data }) => preorderKeys.push(data.key));

  const createLayoutNode = (node: MapNode): LayoutNode => {
    const bundles = getLinkBundles(node, preorderKeys);
    const labelCount = Math.max(bundles.above.length, bundles.below.length);
    const labelExtent = labelCount === 0 ? 0 : labelCount * LABEL_PITCH + LABEL_GAP / 2;
    return { node, bundles, extent: getNodeHeight(node) / 2 + labelExtent };
  };
  const root = hierarchy(createLayoutNode(topNode), ({ node }) =>
    node.children.map(createLayoutNode),
  );
  // With a node size of 1, the separation is the distance in points between two centres.
  return tree<LayoutNode>()
    .nodeSize([1, 1])
    .separation((first, second) => first.data.extent + second.data.extent + getGap(first, second))(
    root,
  );
}

function positionNodes(points: HierarchyPointNode<LayoutNode>[]): Map<string, Frame> {
  const top = Math.min(...points.map((point) => point.x - point.data.extent));
  const framesByKey = new Map<string, Frame>();
  let columnX = MAP_MARGIN;
  // In preorder, the depths first appear in increasing order.
  const columns = [...groupByKey(points, (point) => point.depth).values()];
  for (const columnPoints of columns) {
    const width = getColumnWidth(columnPoints.map((point) => point.data.node));
    for (const { x, data } of columnPoints) {
      const center = { x: columnX + width / 2, y: x - top + MAP_MARGIN };
      const size = { width, height: getNodeHeight(data.node) };
      framesByKey.set(data.node.key, createCenteredFrame(center, size));
    }
    columnX += width + (columns.length > 2 ? MIN_COLUMN_GAP : WIDE_COLUMN_GAP);
  }
  return framesByKey;
}

function positionLabels({ node, bundles }: LayoutNode, source: Frame) {
  const center = getCenter(source);
  return (['above', 'below'] as const).flatMap((side) =>
    bundles[side].map(({ text, links }, index) => {
      const distance = source.height / 2 + (index + 1) * LABEL_PITCH - LABEL_HEIGHT / 2;
      const y = center.y + (side === 'above' ? -distance : distance);
      const frame = createCenteredFrame({ x: center.x, y }, getLabelSize(text));
      return { key: `${node.key}.${side}.${text}`, text, frame, source, links };
    }),
  );
}

/** Lays the tree out from left to right. Each node reserves the space that its labels need. */
export function computeMapLayout(topNode: MapNode): MapLayout {
  const points: HierarchyPointNode<LayoutNode>[] = [];
  createLayoutTree(topNode).eachBefore((point) => points.push(point));
  const framesByKey = positionNodes(points);
  const getFrame = (key: string): Frame => {
    const frame = framesByKey.get(key);
    if (!frame) throw new Error(`No map node has key "${key}"`);
    return frame;
  };

  const nodes = points.map(({ data: { node } }) => ({ node, frame: getFrame(node.key) }));
  const labels = points.flatMap(({ data }) => positionLabels(data, getFrame(data.node.key)));
  const frames = [...nodes, ...labels].map(({ frame }) => frame);
  const parentEdges = points.flatMap(({ data: { node }, parent }) => {
    if (!parent) return [];
    const { key, anchor } = node;
    if (!anchor) return createNestingEdge(key, getFrame(parent.data.node.key), getFrame(key));
    const ends = { item: getFrame(anchor.itemId), linkNode: getFrame(key) };
    return createExternalLinkEdge(key, { ...ends, isIncoming: anchor.isIncoming }, frames);
  });
  const linkEdges = labels.flatMap(({ source, frame: label, links }, laneIndex) =>
    links.map(({ id, otherId }) =>
      createInternalLinkEdge(id, { source, label, target: getFrame(otherId), laneIndex }, frames),
    ),
  );
  const edges = [...parentEdges, ...linkEdges];
  const getRight = (frame: Frame) => frame.x + frame.width;
  return {
    nodes,
    labels,
    edges,
    topCenter: getCenter(getFrame(topNode.key)),
    width: Math.max(
      ...frames.map((frame) => getRight(frame) + MAP_MARGIN),
      ...edges.map(({ frame }) => getRight(frame)),
    ),
    height: Math.max(...frames.map((frame) => frame.y + frame.height)) + MAP_MARGIN,
  };
}
