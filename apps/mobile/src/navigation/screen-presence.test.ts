import { getScreenPresence, MAX_COVERED_SCREEN_COUNT } from './screen-presence';

const HOME = { key: 'home', name: 'index' };
const SHEET = { key: 'sheet', name: 'sheets/new-list' };

function createItemRoutes(routeCount: number) {
  return Array.from({ length: routeCount }, (_, index) => ({
    key: `item-${index}`,
    name: 'items/[itemId]',
  }));
}

test('a screen behind a sheet is visible', () => {
  expect(getScreenPresence([HOME, SHEET], HOME.key)).toBe('visible');
});

test('a screen behind another screen is covered', () => {
  expect(getScreenPresence([HOME, ...createItemRoutes(1)], HOME.key)).toBe('covered');
});

test('a stack of 100 item routes mounts only Home and the top screens', () => {
  const routes = [HOME, ...createItemRoutes(100)];

  const mountedRoutes = routes.filter(({ key }) => getScreenPresence(routes, key) !== 'unmounted');

  expect(mountedRoutes).toEqual([HOME, ...routes.slice(-MAX_COVERED_SCREEN_COUNT - 1)]);
});
