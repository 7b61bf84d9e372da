import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestList, getChildTitles, type TestListOptions } from './list-builder';
import { enterText } from './screen-actions';
import type { ScreenTest } from './screen-test';

/** Creates a list on the second device, and renders the app at its outline. */
export async function openList(app: ScreenTest, options: TestListOptions) {
  const list = await createTestList(app.device, options);
  await app.renderSignedIn(`/items/${list.rootId}`);
  await screen.findByTestId('outline.list');
  const getRowTestID = (title: string, control: string) =>
    `outline.row.${list.ids[title]}.${control}`;
  return { ...list, getRowTestID };
}

export async function submitQuickAddText(text: string): Promise<void> {
  await enterText('quick-add.input', text);
  await fireEvent(screen.getByTestId('quick-add.input'), 'submitEditing');
}

export function waitForChildTitles(
  app: ScreenTest,
  parentId: string,
  expectedTitles: string[],
): Promise<void> {
  return waitFor(async () =>
    expect(await getChildTitles(app.device, parentId)).toEqual(expectedTitles),
  );
}
