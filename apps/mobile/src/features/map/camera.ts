import type { Point, Size } from './geometry';

/** The map point `p` is drawn at `p * scale + (x, y)` in the viewport. */
export interface Camera extends Point {
  scale: number;
}

export const MAX_SCALE = 2.5;
const MAX_FIT_SCALE = 1.1;
const MIN_READABLE_SCALE = 0.76;
/** This much of the map stays in the viewport however far it is dragged. */
const MIN_VISIBLE_LENGTH = 120;

export function getFitScale(map: Size, viewport: Size): number {
  'worklet';
  return Math.min(viewport.width / map.width, viewport.height / map.height);
}

function getCenteredCamera(map: Size, viewport: Size, scale: number): Camera {
  return {
    x: (viewport.width - map.width * scale) / 2,
    y: (viewport.height - map.height * scale) / 2,
    scale,
  };
}

export function getFitCamera(map: Size, viewport: Size, fontScale: number): Camera {
  const scale = Math.min(getFitScale(map, viewport), MAX_FIT_SCALE * fontScale, MAX_SCALE);
  return getCenteredCamera(map, viewport, scale);
}

/** Fits the map if its text stays readable, and otherwise starts at the top item. */
export function getInitialCamera(
  map: Size & { topCenter: Point },
  viewport: Size,
  fontScale: number,
): Camera {
  const fitCamera = getFitCamera(map, viewport, fontScale);
  const minScale = Math.min(MIN_READABLE_SCALE * fontScale, MAX_SCALE);
  if (fitCamera.scale >= minScale) return fitCamera;

  const scale = Math.max(Math.min(viewport.width / map.width, 1), minScale);
  const { x, y } = getCenteredCamera(map, viewport, scale);
  const topCenteredY = viewport.height / 2 - map.topCenter.y * scale;
  return {
    x: Math.max(x, 0),
    y: y >= 0 ? y : Math.min(Math.max(topCenteredY, 2 * y), 0),
    scale,
  };
}

/** Returns the least and the greatest offset along one axis. */
export function getOffsetRange(mapLength: number, viewportLength: number): [number, number] {
  'worklet';
  const visibleLength = Math.min(MIN_VISIBLE_LENGTH, mapLength, viewportLength);
  return [visibleLength - mapLength, viewportLength - visibleLength];
}

/** Returns the camera at `scale` that keeps the same map point under `focalPoint`. */
export function zoomCamera(camera: Camera, focalPoint: Point, scale: number): Camera {
  'worklet';
  const ratio = scale / camera.scale;
  return {
    x: focalPoint.x - (focalPoint.x - camera.x) * ratio,
    y: focalPoint.y - (focalPoint.y - camera.y) * ratio,
    scale,
  };
}
