import type { AppDriver } from '../../dev/driver/app-driver';
import { pressDown } from '../../dev/driver/outline-driver';
import { startPreviewHarness, type PreviewHarness } from '../../dev/driver/preview-harness';
import { waitUntil } from '../support/wait-until';

/** For building the bundle on a cold Metro cache. */
const START_TIMEOUT_MS = 400_000;
const ACTIVATION_DISTANCE = 5;
const DEF_COUNT = 20;

let harness: PreviewHarness;
let app: AppDriver;

beforeAll(async () => {
  harness = await startPreviewHarness();
  app = await harness.openApp({ account: 'kim' });
}, START_TIMEOUT_MS);

afterEach(async () => {
  await app.page.getByTestId('attributes.confirm').click();
  expect(app.errors.splice(0)).toEqual([]);
});

afterAll(() => harness.close());

async function openAttributes(): Promise<void> {
  const { rootId } = await app.backend.addList('kim', {
    title: expect.getState().currentTestName!,
    template: 'blank',
    items: [],
    extraAttributeDefs: Array.from({ length: DEF_COUNT }, (_, index) => ({
      id: `def-${index}`,
      name: `Attribute ${index}`,
      type: 'text',
    })),
  });
  await app.openPath(`/sheets/attributes/${rootId}`);
  await app.page.getByTestId('attributes.list').waitFor();
}

/** Drags the row of `defId` to `pointerY`. The pointer stays down. */
async function dragRowTo(defId: string, pointerY: number): Promise<void> {
  const { page } = app;
  const handle = page.getByTestId(`attributes.row.${defId}.handle`);
  await handle.scrollIntoViewIfNeeded();
  await app.waitUntilIdle();
  const start = await pressDown(page, handle);
  // The gesture counts its translation from the move that activates it.
  await page.mouse.move(start.x, start.y + Math.sign(pointerY - start.y) * ACTIVATION_DISTANCE);
  await page.mouse.move(start.x, pointerY, { steps: 8 });
}

/** Returns the row's index in the document, and its index from the top as it is drawn. */
async function getRowIndexes(defId: string): Promise<{ stored: number; drawn: number }> {
  const rows = await app.page.getByTestId(/^attributes\.row\.def-\d+$/).evaluateAll((nodes) =>
    nodes.map((node) => ({
      testID: node.getAttribute('data-testid'),
      top: node.getBoundingClientRect().top,
    })),
  );
  const testID = `attributes.row.${defId}`;
  return {
    stored: rows.findIndex((row) => row.testID === testID),
    drawn: rows
      .sort((first, second) => first.top - second.top)
      .findIndex((row) => row.testID === testID),
  };
}

test.each([
  { edge: 'bottom', defId: 'def-0', pointerY: 835, expectedIndex: DEF_COUNT - 1 },
  { edge: 'top', defId: `def-${DEF_COUNT - 1}`, pointerY: 110, expectedIndex: 0 },
])('a drag to the $edge edge scrolls to that end', async ({ defId, pointerY, expectedIndex }) => {
  await openAttributes();
  const initialIndex = (await getRowIndexes(defId)).stored;

  await dragRowTo(defId, pointerY);
  await waitUntil(
    'the row to pass all other rows',
    async () => (await getRowIndexes(defId)).drawn === expectedIndex,
  );
  await app.page.mouse.up();

  await waitUntil('the drop', async () => (await getRowIndexes(defId)).stored !== initialIndex);
  expect((await getRowIndexes(defId)).stored).toBe(expectedIndex);
});
