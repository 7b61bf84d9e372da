import {
  type Frame,
  getBoundingFrame,
  getCenter,
  getSidePoint,
  isOverlapping,
  type Point,
} from './geometry';
import { MIN_COLUMN_GAP, type Route, TRUNK_WIDTH } from './map-edges';

/** The distance from a column to the nearest lane, which leaves room for an arrowhead. */
const FIRST_LANE_OFFSET = 15;
const LANE_PITCH = 6;
/** More lanes would push the columns off a phone's screen, so further links share the last one. */
const MAX_LANE_COUNT = 5;
/** Keeps a link apart from the nesting edges, which meet the middle of a side. */
const ANCHOR_OFFSET = 10;
const MIN_PARALLEL_DISTANCE = 4;

/** A node or a label. */
export interface MapElement {
  frame: Frame;
  columnIndex: number;
  isLabel: boolean;
}

/** The two ends of a link, in the same column or in adjacent ones. */
export interface Connection {
  from: MapElement;
  to: MapElement;
}

/** A vertical track for links. Gap `n` is to the right of column `n`, beyond its trunks. */
export interface Lane {
  gapIndex: number;
  laneIndex: number;
}

export function createVerticalRoute(from: Frame, to: Frame): Route {
  const { x } = getCenter(from);
  return to.y < from.y
    ? { start: { x, y: from.y }, end: { x, y: to.y + to.height } }
    : { start: { x, y: from.y + from.height }, end: { x, y: to.y } };
}

function needsLane({ from, to }: Connection, elements: readonly MapElement[]): boolean {
  if (from.columnIndex !== to.columnIndex) return true;
  const { start, end } = createVerticalRoute(from.frame, to.frame);
  const routeFrame = getBoundingFrame([start, end]);
  return elements.some(
    (element) => element !== from && element !== to && isOverlapping(element.frame, routeFrame),
  );
}

function getLastColumnIndex(elements: readonly MapElement[]): number {
  return Math.max(...elements.map((element) => element.columnIndex));
}

/** A link within the last column runs outside it, where it crosses nothing. */
function getGapIndex({ from, to }: Connection, lastColumnIndex: number): number {
  const isOutside = from.columnIndex === lastColumnIndex && to.columnIndex === lastColumnIndex;
  return isOutside ? lastColumnIndex : Math.max(from.columnIndex, to.columnIndex) - 1;
}

/** Returns the lane of each connection, or null if it is straight. Short ones get inner lanes. */
export function assignLanes(
  connections: readonly Connection[],
  elements: readonly MapElement[],
): (Lane | null)[] {
  const lastColumnIndex = getLastColumnIndex(elements);
  const spans = connections
    .filter((connection) => needsLane(connection, elements))
    .map((connection) => {
      const ys = [connection.from, connection.to].map(({ frame }) => getCenter(frame).y);
      const gapIndex = getGapIndex(connection, lastColumnIndex);
      return { connection, gapIndex, top: Math.min(...ys), bottom: Math.max(...ys) };
    })
    .sort((first, second) => first.bottom - first.top - (second.bottom - second.top));

  const lanes = new Map<Connection, Lane>();
  for (const { connection, gapIndex, top, bottom } of spans) {
    const takenIndexes = spans
      .filter((other) => other.gapIndex === gapIndex && other.top <= bottom && top <= other.bottom)
      .map((other) => lanes.get(other.connection)?.laneIndex);
    let laneIndex = 0;
    while (laneIndex < MAX_LANE_COUNT - 1 && takenIndexes.includes(laneIndex)) laneIndex += 1;
    lanes.set(connection, { gapIndex, laneIndex });
  }
  return connections.map((connection) => lanes.get(connection) ?? null);
}

function getLaneOffset({ laneIndex }: Lane): number {
  return FIRST_LANE_OFFSET + laneIndex * LANE_PITCH;
}

/** Returns the width that gap `gapIndex` needs for its trunks and lanes. */
export function getGapWidth(gapIndex: number, lanes: readonly (Lane | null)[]): number {
  const widths = lanes.map((lane) =>
    lane?.gapIndex === gapIndex ? TRUNK_WIDTH + getLaneOffset(lane) : 0,
  );
  return Math.max(MIN_COLUMN_GAP, ...widths);
}

/** Returns where a link meets `element`, moved off the branches at `branchYs` that it would lie on. */
function getAnchor(element: MapElement, lanePoint: Point, branchYs: readonly number[]): Point {
  const side = lanePoint.x < element.frame.x ? 'left' : 'right';
  const { x, y: centerY } = getSidePoint(element.frame, side);
  const offset = element.isLabel ? 0 : ANCHOR_OFFSET;
  const y = lanePoint.y < centerY ? centerY - offset : centerY + offset;
  const branchY = branchYs.find((otherY) => Math.abs(otherY - y) < MIN_PARALLEL_DISTANCE);
  if (branchY === undefined) return { x, y };
  return { x, y: y < branchY ? branchY - MIN_PARALLEL_DISTANCE : branchY + MIN_PARALLEL_DISTANCE };
}

export function createRoute(
  { from, to }: Connection,
  lane: Lane | null,
  elements: readonly MapElement[],
): Route {
  if (!lane) return createVerticalRoute(from.frame, to.frame);
  const nextFrames = elements
    .filter((element) => element.columnIndex === lane.gapIndex + 1 && !element.isLabel)
    .map((element) => element.frame);
  const laneX = nextFrames[0]
    ? nextFrames[0].x - getLaneOffset(lane)
    : to.frame.x + to.frame.width + getLaneOffset(lane);
  const branchYs = nextFrames.map((frame) => getCenter(frame).y);
  return {
    start: getAnchor(from, { x: laneX, y: getCenter(to.frame).y }, branchYs),
    end: getAnchor(to, { x: laneX, y: getCenter(from.frame).y }, branchYs),
    laneX,
  };
}
