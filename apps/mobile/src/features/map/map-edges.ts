import {
  type Frame,
  getBoundingFrame,
  getCenter,
  getSidePoint,
  isOverlapping,
  type Point,
} from './geometry';

export const MIN_COLUMN_GAP = 32;

const ARROW_LENGTH = 7;
const ARROW_HALF_WIDTH = 4;
const CORNER_RADIUS = 8;
const EDGE_MARGIN = 6;
/** Keeps a link apart from the nesting edges, which meet the middle of a side. */
const LINK_ANCHOR_OFFSET = 10;
/** The distances from a column at which links run vertically. Each is less than MIN_COLUMN_GAP. */
const EXTERNAL_LANE_OFFSET = 20;
const INTERNAL_LANE_OFFSETS = [14, 19, 24];

export interface MapEdge {
  key: string;
  kind: 'nesting' | 'link';
  /** SVG path data in map coordinates. */
  path: string;
  arrowPath?: string;
  frame: Frame;
}

/** A vertical line, or with `laneX` a route that leaves and arrives horizontally. */
interface Route {
  start: Point;
  end: Point;
  laneX?: number;
}

function formatPoints(...points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function createRoutePath({ start, end, laneX }: Route): string {
  if (laneX === undefined) return `M${formatPoints(start)}L${formatPoints(end)}`;
  const cornerRadius = Math.min(CORNER_RADIUS, Math.abs(end.y - start.y) / 2);
  const dy = Math.sign(end.y - start.y) * cornerRadius;
  const getCornerEnd = ({ x, y }: Point) => ({ x: laneX + Math.sign(x - laneX) * cornerRadius, y });
  return [
    `M${formatPoints(start)}L${formatPoints(getCornerEnd(start))}`,
    `Q${formatPoints({ x: laneX, y: start.y }, { x: laneX, y: start.y + dy })}`,
    `V${end.y - dy}Q${formatPoints({ x: laneX, y: end.y }, getCornerEnd(end))}`,
    `L${formatPoints(end)}`,
  ].join('');
}

/** Draws the arrowhead at the end of `route`. It points back along the route if `isReversed`. */
function createArrowPath({ start, end, laneX }: Route, isReversed: boolean): string {
  const dx = laneX === undefined ? 0 : Math.sign(end.x - laneX);
  const dy = laneX === undefined ? Math.sign(end.y - start.y) : 0;
  const getPoint = (distance: number, offset: number): Point => ({
    x: end.x - dx * distance + dy * offset,
    y: end.y - dy * distance + dx * offset,
  });
  const baseDistance = isReversed ? ARROW_LENGTH / 2 : ARROW_LENGTH;
  const tip = getPoint(isReversed ? baseDistance + ARROW_LENGTH : 0, 0);
  const corners = [ARROW_HALF_WIDTH, -ARROW_HALF_WIDTH].map((offset) =>
    getPoint(baseDistance, offset),
  );
  return `M${formatPoints(tip, ...corners)}Z`;
}

function createLinkEdge(key: string, routes: Route[], arrowPath: string): MapEdge {
  const points = routes.flatMap(({ start, end, laneX = end.x }) => [
    start,
    end,
    { x: laneX, y: end.y },
  ]);
  const path = routes.map(createRoutePath).join('');
  return { key, kind: 'link', path, arrowPath, frame: getBoundingFrame(points, EDGE_MARGIN) };
}

export function createNestingEdge(key: string, parent: Frame, child: Frame): MapEdge {
  const start = getSidePoint(parent, 'right');
  const end = getSidePoint(child, 'left');
  const x = (start.x + end.x) / 2;
  const path = `M${formatPoints(start)}C${formatPoints({ x, y: start.y }, { x, y: end.y }, end)}`;
  return { key, kind: 'nesting', path, frame: getBoundingFrame([start, end], EDGE_MARGIN) };
}

function getLinkAnchor(frame: Frame, side: 'left' | 'right', towards: Point): Point {
  const { x, y } = getSidePoint(frame, side);
  return { x, y: y + Math.sign(towards.y - y) * LINK_ANCHOR_OFFSET };
}

function getColumnDirection(from: Frame, to: Frame): number {
  return Math.sign(Math.round(getCenter(to).x - getCenter(from).x));
}

function createVerticalRoute(from: Frame, to: Frame): Route {
  const { x } = getCenter(from);
  return to.y < from.y
    ? { start: { x, y: from.y }, end: { x, y: to.y + to.height } }
    : { start: { x, y: from.y + from.height }, end: { x, y: to.y } };
}

/** Returns the straight route between two frames of one column, unless an obstacle is between them. */
function findVerticalRoute(from: Frame, to: Frame, obstacles: readonly Frame[]): Route | null {
  if (getColumnDirection(from, to) !== 0) return null;
  const route = createVerticalRoute(from, to);
  const routeFrame = getBoundingFrame([route.start, route.end]);
  const isBlocked = obstacles.some(
    (obstacle) => obstacle !== from && obstacle !== to && isOverlapping(obstacle, routeFrame),
  );
  return isBlocked ? null : route;
}

/**
 * Joins an item with the node of an item outside the tree. The links of one item share a lane, so
 * each has its arrowhead beside its own node.
 */
export function createExternalLinkEdge(
  key: string,
  { item, linkNode, isIncoming }: { item: Frame; linkNode: Frame; isIncoming: boolean },
  obstacles: readonly Frame[],
): MapEdge {
  const isSameColumn = getColumnDirection(item, linkNode) === 0;
  const end = getSidePoint(linkNode, isSameColumn ? 'right' : 'left');
  const route = findVerticalRoute(item, linkNode, obstacles) ?? {
    start: getLinkAnchor(item, 'right', end),
    end,
    laneX: end.x + (isSameColumn ? EXTERNAL_LANE_OFFSET : -EXTERNAL_LANE_OFFSET),
  };
  return createLinkEdge(key, [route], createArrowPath(route, isIncoming));
}

function createLaneRoute(label: Frame, target: Frame, laneIndex: number): Route {
  const direction = getColumnDirection(label, target);
  const laneOffset = INTERNAL_LANE_OFFSETS[laneIndex % INTERNAL_LANE_OFFSETS.length] ?? 0;
  const start = getSidePoint(label, direction > 0 ? 'right' : 'left');
  const end = getLinkAnchor(target, direction < 0 ? 'right' : 'left', start);
  return { start, end, laneX: end.x + (direction < 0 ? laneOffset : -laneOffset) };
}

/** Joins two items of the tree by way of the link's label, which is above or below `source`. */
export function createInternalLinkEdge(
  key: string,
  ends: { source: Frame; label: Frame; target: Frame; laneIndex: number },
  obstacles: readonly Frame[],
): MapEdge {
  const { source, label, target, laneIndex } = ends;
  const route =
    findVerticalRoute(label, target, obstacles) ?? createLaneRoute(label, target, laneIndex);
  return createLinkEdge(
    key,
    [createVerticalRoute(source, label), route],
    createArrowPath(route, false),
  );
}
