import type { Locator, Page } from 'playwright-core';

const ROW_TEST_ID = /^outline\.row\.[\w-]+$/;
const LINE_TEST_ID = /^outline\.(row\.[\w-]+\.title|group\.[^.]+)$/;
const TOP_LEVEL_TITLE_LEFT = 54;
const INDENT = 28;

export function getRow(page: Page, title: string): Locator {
  const titleText = page.getByTestId(/\.title$/).and(page.getByText(title, { exact: true }));
  return page.getByTestId(ROW_TEST_ID).filter({ has: titleText, visible: true });
}

export function getRowControl(
  page: Page,
  title: string,
  control: 'open' | 'checkbox' | 'expand' | 'quantity',
): Locator {
  return getRow(page, title).getByTestId(new RegExp(`\\.${control}$`));
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator.toString()} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the pointer on `locator` and keeps it down. Returns the pointer's position. */
export async function pressDown(page: Page, locator: Locator): Promise<{ x: number; y: number }> {
  await locator.hover();
  const center = await getCenter(locator);
  await page.mouse.down();
  return center;
}

/** Holds `locator` until it lifts and moves the pointer by the offset. The pointer stays down. */
export async function dragBy(page: Page, locator: Locator, { x = 0, y = 0 }): Promise<void> {
  const start = await pressDown(page, locator);
  await page.getByTestId('outline.lifted-row').waitFor();
  await page.mouse.move(start.x + x, start.y + y, { steps: 8 });
}

export async function longPressRow(page: Page, title: string): Promise<void> {
  await dragBy(page, getRowControl(page, title, 'open'), {});
  await page.mouse.up();
}

/** Starts a swipe on a row. The pointer stays down. */
export async function swipeRow(page: Page, title: string, distance: number): Promise<void> {
  const start = await pressDown(page, getRowControl(page, title, 'open'));
  // The first move is long enough to cancel the long press on a slow machine.
  await page.mouse.move(start.x + Math.sign(distance) * 30, start.y);
  await page.mouse.move(start.x + Math.sign(distance) * 30 + distance, start.y, { steps: 4 });
}

/** Lists the rendered rows from the top: `[key]` for a group, one dash per level before a title. */
export async function readOutlineLines(page: Page): Promise<string[]> {
  const elements = page.getByTestId(LINE_TEST_ID).filter({ visible: true });
  const lines = await elements.evaluateAll((nodes) =>
    nodes.map((node) => ({
      top: node.getBoundingClientRect().top,
      left: node.getBoundingClientRect().left,
      testID: node.getAttribute('data-testid') ?? '',
      text: node.textContent ?? '',
    })),
  );
  return lines
    .sort((first, second) => first.top - second.top)
    .map(({ left, testID, text }) =>
      testID.startsWith('outline.group.')
        ? `[${testID.slice('outline.group.'.length)}]`
        : '-'.repeat(Math.round((left - TOP_LEVEL_TITLE_LEFT) / INDENT)) + text,
    );
}
