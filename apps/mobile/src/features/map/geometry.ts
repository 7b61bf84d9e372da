export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Frame = Point & Size;

export function getCenter(frame: Frame): Point {
  return { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
}

export function createCenteredFrame(center: Point, { width, height }: Size): Frame {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns the middle of the left or right side. */
export function getSidePoint(frame: Frame, side: 'left' | 'right'): Point {
  return { x: side === 'left' ? frame.x : frame.x + frame.width, y: getCenter(frame).y };
}

export function getBoundingFrame(points: readonly Point[], margin = 0): Frame {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs) - margin;
  const y = Math.min(...ys) - margin;
  return { x, y, width: Math.max(...xs) + margin - x, height: Math.max(...ys) + margin - y };
}

export function isOverlapping(first: Frame, second: Frame): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
