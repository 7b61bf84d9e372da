import { getFitCamera, getInitialCamera, zoomCamera } from './camera';

const viewport = { width: 400, height: 600 };
const tallMap = { width: 400, height: 3000, topCenter: { x: 50, y: 1500 } };

test('fit centres the whole map in the viewport', () => {
  expect(getFitCamera(tallMap, viewport, 1)).toEqual({ x: 160, y: 0, scale: 0.2 });
});

test('a map too large to read when fitted starts at its top item', () => {
  expect(getInitialCamera(tallMap, viewport, 1)).toEqual({ x: 0, y: -1200, scale: 1 });
});

test('a larger font scale starts with a larger zoom', () => {
  expect(getInitialCamera(tallMap, viewport, 2).scale).toBeGreaterThan(1.5);
});

test('zooming keeps the map point under the focal point', () => {
  const camera = zoomCamera({ x: 10, y: 20, scale: 1 }, { x: 110, y: 220 }, 2);
  expect(camera).toEqual({ x: -90, y: -180, scale: 2 });
});
