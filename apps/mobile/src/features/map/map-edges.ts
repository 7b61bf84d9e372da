import {
  type Frame,
  getBoundingFrame,
  getCenter,
  getSidePoint,
  isOverlapping,
  type Point,
} from './geometry';

export const COLUMN_GAP = 30;

const ARROW_LENGTH = 7;
const ARROW_HALF_WIDTH = 4;
const EDGE_MARGIN = 6;
/** Keeps a link's arrowhead apart from the nesting edges, which meet the middle of a side. */
const LINK_ANCHOR_OFFSET = 10;
const DETOUR_WIDTH = COLUMN_GAP - 6;

export interface MapEdge {
  key: string;
  kind: 'nesting' | 'link';
  /** SVG path data in map coordinates. */
  path: string;
  arrowPath?: string;
  frame: Frame;
}

/** A cubic Bézier curve. */
type Curve = [start: Point, firstControl: Point, secondControl: Point, end: Point];

function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function createLine(start: Point, end: Point): Curve {
  return [start, start, start, end];
}

/** Leaves `start` and reaches `end` horizontally, by way of the vertical line at `controlX`. */
function createCurve(start: Point, end: Point, controlX = (start.x + end.x) / 2): Curve {
  return [start, { x: controlX, y: start.y }, { x: controlX, y: end.y }, end];
}

/** Every curve ends horizontally or vertically. */
function createArrowPath([, , control, tip]: Curve): string {
  const dx = Math.sign(tip.x - control.x);
  const dy = Math.sign(tip.y - control.y);
  const base = { x: tip.x - dx * ARROW_LENGTH, y: tip.y - dy * ARROW_LENGTH };
  const corners = [ARROW_HALF_WIDTH, -ARROW_HALF_WIDTH].map((offset) => ({
    x: base.x + dy * offset,
    y: base.y + dx * offset,
  }));
  return `M${formatPoints([tip, ...corners])}Z`;
}

function createEdge(
  key: string,
  kind: MapEdge['kind'],
  curves: Curve[],
  arrowCurve?: Curve,
): MapEdge {
  return {
    key,
    kind,
    path: curves
      .map(([start, ...points]) => `M${formatPoints([start])}C${formatPoints(points)}`)
      .join(''),
    arrowPath: arrowCurve && createArrowPath(arrowCurve),
    frame: getBoundingFrame(curves.flat(), EDGE_MARGIN),
  };
}

export function createNestingEdge(key: string, parent: Frame, child: Frame): MapEdge {
  const curve = createCurve(getSidePoint(parent, 'right'), getSidePoint(child, 'left'));
  return createEdge(key, 'nesting', [curve]);
}

function offsetAnchor(anchor: Point, towards: Point): Point {
  return { x: anchor.x, y: anchor.y + Math.sign(towards.y - anchor.y) * LINK_ANCHOR_OFFSET };
}

/** Joins an item with the node of an item outside the tree, which is in the next column. */
export function createExternalLinkEdge(
  key: string,
  item: Frame,
  linkNode: Frame,
  isOutgoing: boolean,
): MapEdge {
  const linkAnchor = getSidePoint(linkNode, 'left');
  const itemAnchor = offsetAnchor(getSidePoint(item, 'right'), linkAnchor);
  const [start, end] = isOutgoing ? [itemAnchor, linkAnchor] : [linkAnchor, itemAnchor];
  // The curve turns early, which leaves a straight run for the arrowhead.
  const curve = createCurve(start, end, start.x + (end.x - start.x) / 4);
  return createEdge(key, 'link', [curve], curve);
}

function getVerticalAnchor(frame: Frame, towards: Frame): Point {
  return { x: getCenter(frame).x, y: towards.y < frame.y ? frame.y : frame.y + frame.height };
}

function routeFromLabel(label: Frame, target: Frame, obstacles: readonly Frame[]): Curve {
  const horizontalDistance = Math.round(getCenter(target).x - getCenter(label).x);
  if (horizontalDistance !== 0) {
    const isRightward = horizontalDistance > 0;
    const start = getSidePoint(label, isRightward ? 'right' : 'left');
    const end = offsetAnchor(getSidePoint(target, isRightward ? 'left' : 'right'), start);
    return createCurve(start, end, end.x + (isRightward ? -DETOUR_WIDTH : DETOUR_WIDTH));
  }

  const line = createLine(getVerticalAnchor(label, target), getVerticalAnchor(target, label));
  const lineFrame = getBoundingFrame(line);
  if (!obstacles.some((obstacle) => isOverlapping(obstacle, lineFrame))) return line;

  const start = getSidePoint(label, 'right');
  const end = offsetAnchor(getSidePoint(target, 'right'), start);
  return createCurve(start, end, end.x + DETOUR_WIDTH);
}

/** Joins two items of the tree by way of the link's label, which is above or below `source`. */
export function createInternalLinkEdge(
  key: string,
  { source, label, target }: Record<'source' | 'label' | 'target', Frame>,
  obstacles: readonly Frame[],
): MapEdge {
  const stem = createLine(getVerticalAnchor(source, label), getVerticalAnchor(label, source));
  const curve = routeFromLabel(label, target, obstacles);
  return createEdge(key, 'link', [stem, curve], curve);
}
