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

/** Holds the row of `defId` at `pointerY` until the list has stopped scrolling. */
async function dragRowToEdge(defId: string, pointerY: number): Promise<void> {
  const { page } = app;
  const start = await pressDown(page, page.getByTestId(`attributes.row.${defId}.handle`));
  // The gesture counts its translation from the move that activates it.
  await page.mouse.move(start.x, start.y + Math.sign(pointerY - start.y) * ACTIVATION_DISTANCE);
  await page.mouse.move(start.x, pointerY, { steps: 8 });
  await app.waitUntilIdle();
  await page.mouse.up();
}

async function getRowIndex(defId: string): Promise<number> {
  const rows = await app.page.getByTestId(/^attributes\.row\.def-\d+$/).all();
  const testIds = await Promise.all(rows.map((row) => row.getAttribute('data-testid')));
  return testIds.indexOf(`attributes.row.${defId}`);
}

test.each([
  { edge: 'bottom', defId: 'def-0', pointerY: 835, expectedIndex: DEF_COUNT - 1 },
  { edge: 'top', defId: `def-${DEF_COUNT - 1}`, pointerY: 110, expectedIndex: 0 },
])('a drag to the $edge edge scrolls to that end', async ({ defId, pointerY, expectedIndex }) => {
  await openAttributes();
  const initialIndex = await getRowIndex(defId);

  await dragRowToEdge(defId, pointerY);

  await waitUntil('the row to move', async () => (await getRowIndex(defId)) !== initialIndex);
  expect(await getRowIndex(defId)).toBe(expectedIndex);
});
