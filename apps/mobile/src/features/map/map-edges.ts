import type { LinkDirection } from '@planner/client/queries/links';
import { type Frame, getBoundingFrame, getCenter, getSidePoint, type Point } from './geometry';

const ARROW_LENGTH = 7;
const ARROW_HALF_WIDTH = 4;
const EDGE_MARGIN = 6;
const LANE_CORNER_RADIUS = 6;
const TRUNK_CORNER_RADIUS = 10;
const STEM_LENGTH = 4;

/** The width beside a parent that its trunk takes up, with both corners. */
export const TRUNK_WIDTH = STEM_LENGTH + 2 * TRUNK_CORNER_RADIUS;
export const MIN_COLUMN_GAP = TRUNK_WIDTH + ARROW_LENGTH + 1;

export interface MapEdge {
  key: string;
  kind: 'nesting' | 'link';
  /** SVG path data in map coordinates. */
  path: string;
  arrowPath?: string;
  frame: Frame;
}

interface PathCommand {
  type: 'M' | 'L' | 'Q' | 'C';
  points: Point[];
}

/** A vertical line, or with `laneX` a route that leaves and arrives horizontally. */
export interface Route {
  start: Point;
  end: Point;
  laneX?: number;
}

function createCommand(type: PathCommand['type'], ...points: Point[]): PathCommand {
  return { type, points };
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** `heading` is the unit vector in which the line arrives at `end`. */
function createArrowPath(end: Point, heading: Point, direction: LinkDirection): string {
  const getPoint = (distance: number, offset: number): Point => ({
    x: end.x - heading.x * distance + heading.y * offset,
    y: end.y - heading.y * distance + heading.x * offset,
  });
  const [tipDistance, baseDistance] =
    direction === 'outgoing' ? [0, ARROW_LENGTH] : [ARROW_LENGTH + 2, 2];
  const corners = [ARROW_HALF_WIDTH, -ARROW_HALF_WIDTH].map((offset) =>
    getPoint(baseDistance, offset),
  );
  return `M${formatPoints([getPoint(tipDistance, 0), ...corners])}Z`;
}

/** An edge with an arrowhead is a link. */
function createEdge(key: string, commands: PathCommand[], arrowPath?: string): MapEdge {
  const points = commands.flatMap((command) => command.points);
  return {
    key,
    kind: arrowPath === undefined ? 'nesting' : 'link',
    path: commands.map((command) => command.type + formatPoints(command.points)).join(''),
    arrowPath,
    frame: getBoundingFrame(points, EDGE_MARGIN),
  };
}

function getRouteCommands({ start, end, laneX }: Route): PathCommand[] {
  if (laneX === undefined) return [createCommand('M', start), createCommand('L', end)];
  const radius = Math.min(LANE_CORNER_RADIUS, Math.abs(end.y - start.y) / 2);
  const dy = Math.sign(end.y - start.y) * radius;
  const getCornerEnd = ({ x, y }: Point) => ({ x: laneX + Math.sign(x - laneX) * radius, y });
  return [
    createCommand('M', start),
    createCommand('L', getCornerEnd(start)),
    createCommand('Q', { x: laneX, y: start.y }, { x: laneX, y: start.y + dy }),
    createCommand('L', { x: laneX, y: end.y - dy }),
    createCommand('Q', { x: laneX, y: end.y }, getCornerEnd(end)),
    createCommand('L', end),
  ];
}

/** Draws `leadingRoutes`, then `route` with the arrowhead at its end. */
export function createLinkEdge(
  key: string,
  { leadingRoutes, route }: { leadingRoutes: Route[]; route: Route },
  direction: LinkDirection,
): MapEdge {
  const { start, end, laneX } = route;
  const heading =
    laneX === undefined
      ? { x: 0, y: Math.sign(end.y - start.y) }
      : { x: Math.sign(end.x - laneX), y: 0 };
  const commands = [...leadingRoutes, route].flatMap(getRouteCommands);
  return createEdge(key, commands, createArrowPath(end, heading, direction));
}

export interface TrunkChild {
  key: string;
  frame: Frame;
  /** Set if the child is a linked item. */
  linkDirection?: LinkDirection;
}

/**
 * Joins a parent with its children along one vertical trunk. Each edge draws only what no earlier
 * edge has drawn, and nesting edges come first, so a dashed link never lies on a solid line.
 */
export function createTrunkEdges(parent: Frame, children: readonly TrunkChild[]): MapEdge[] {
  const start = getSidePoint(parent, 'right');
  const stemEnd = { x: start.x + STEM_LENGTH, y: start.y };
  const trunkX = stemEnd.x + TRUNK_CORNER_RADIUS;
  const branchX = trunkX + TRUNK_CORNER_RADIUS;
  // The length of the trunk so far, above (-1) and below (1) the parent.
  const lengthsBySign = new Map<number, number>();

  function getTrunkCommands(y: number): PathCommand[] {
    const sign = Math.sign(y - start.y);
    const length = Math.abs(y - start.y) - TRUNK_CORNER_RADIUS;
    const getTrunkPoint = (distance: number) => ({ x: trunkX, y: start.y + sign * distance });
    const branchStart = { x: branchX, y };
    if (length < TRUNK_CORNER_RADIUS) {
      const curve = createCommand('C', getTrunkPoint(0), { x: trunkX, y }, branchStart);
      return [createCommand('M', stemEnd), curve];
    }
    const drawnLength = lengthsBySign.get(sign);
    lengthsBySign.set(sign, Math.max(length, drawnLength ?? 0));
    const leadingCommands =
      drawnLength === undefined
        ? [
            createCommand('M', stemEnd),
            createCommand('Q', getTrunkPoint(0), getTrunkPoint(TRUNK_CORNER_RADIUS)),
          ]
        : [createCommand('M', getTrunkPoint(Math.min(drawnLength, length)))];
    return [
      ...leadingCommands,
      createCommand('L', getTrunkPoint(length)),
      createCommand('Q', { x: trunkX, y }, branchStart),
    ];
  }

  const getDistance = ({ frame }: TrunkChild) => Math.abs(getCenter(frame).y - start.y);
  const getRank = ({ linkDirection }: TrunkChild) => (linkDirection ? 1 : 0);
  return [...children]
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || getDistance(first) - getDistance(second),
    )
    .map(({ key, frame, linkDirection }, index) => {
      const end = getSidePoint(frame, 'left');
      const stem = index === 0 ? [createCommand('M', start), createCommand('L', stemEnd)] : [];
      const commands = [...stem, ...getTrunkCommands(end.y), createCommand('L', end)];
      const arrowPath = linkDirection && createArrowPath(end, { x: 1, y: 0 }, linkDirection);
      return createEdge(key, commands, arrowPath);
    });
}
