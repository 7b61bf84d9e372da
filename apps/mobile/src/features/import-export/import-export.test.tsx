import { getLists } from '@planner/client/queries/lists';
import { MAX_IMPORT_FILE_BYTES } from '@planner/core/limits';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestList, getChildTitles } from '../../../../../test/support/list-builder';
import { failStatements, pressAsUser } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import type { SharedFile } from '../../services/types';

const app = setUpScreenTest();

const PARTS_CSV = 'Level,Item,Code,Qty\n1,Shelf,A-1,2\n2,Screw,B-2,4\n,TOTAL,,6';

async function pickFile(name: string, text: string, sizeBytes = text.length): Promise<void> {
  const readBytes = async () => new TextEncoder().encode(text);
  jest.mocked(app.services.files.pickFile).mockResolvedValue({ name, sizeBytes, readBytes });
  await pressAsUser('import.file');
}

async function previewFile(name: string, text: string, path = '/sheets/import'): Promise<void> {
  await app.renderSignedIn(path);
  await pickFile(name, text);
}

async function getListTitles(): Promise<string[]> {
  return (await getLists(app.device.database)).map((list) => list.title);
}

async function waitForSharedFile(): Promise<SharedFile | undefined> {
  const shareFile = jest.mocked(app.services.files.shareFile);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.calls[0]?.[0];
}

describe('the import preview', () => {
  test('shows the item count and the tree', async () => {
    await previewFile('Parts.csv', PARTS_CSV);

    expect(await screen.findByTestId('import.summary')).toHaveTextContent('2 items · 2 levels');
    expect(screen.getByLabelText('Screw, level 2, 4')).toBeOnTheScreen();
  });

  test('lists a skipped row', async () => {
    await previewFile('Parts.csv', PARTS_CSV);

    expect(await screen.findByText('Row 4: “TOTAL, 6” is a total')).toBeOnTheScreen();
  });

  test('applies a changed column role', async () => {
    await previewFile('Parts.csv', PARTS_CSV);

    await pressAsUser('import.column.Code');
    await pressAsUser('import.role.title');

    expect(await screen.findByTestId('import.item.B-2')).toBeOnTheScreen();
  });

  test('disables Import without a title column', async () => {
    await previewFile('Parts.csv', PARTS_CSV);

    await pressAsUser('import.column.Item');
    await pressAsUser('import.role.skip');

    await screen.findByText(/No column holds the titles/);
    expect(screen.getByTestId('import.confirm')).toBeDisabled();
  });

  test('applies the answer about an ambiguous number', async () => {
    await previewFile('Parts.csv', 'Item,Qty\nRope,"1,500"');

    await pressAsUser('import.question.decimalSeparator.,');

    expect(await screen.findByLabelText('Rope, level 1, 1.5')).toBeOnTheScreen();
  });

  test('shows an inline error for a blank list title', async () => {
    await previewFile('Parts.csv', PARTS_CSV);

    await userEvent.clear(await screen.findByTestId('import.title'));

    expect(await screen.findByTestId('import.title.error')).toHaveTextContent('Enter a title.');
  });
});

describe('an import', () => {
  test('creates and opens a list while offline', async () => {
    await previewFile('Parts.csv', PARTS_CSV);
    app.network.setOnline(false);

    await pressAsUser('import.confirm');

    await screen.findByText('Imported 2 items');
    await waitFor(() => expect(screen.queryByTestId('import')).toBeNull());
    expect(await screen.findByText('Shelf')).toBeOnTheScreen();
  });

  test('appends the clipboard to the children of parentId', async () => {
    const { rootId } = await createTestList(app.device, { items: ['Bread'] });
    jest.mocked(app.services.clipboard.getText).mockResolvedValue('Dairy\n  Milk');
    await app.renderSignedIn(`/sheets/import?parentId=${rootId}`);

    await pressAsUser('import.clipboard');
    await pressAsUser('import.confirm');

    await waitFor(async () =>
      expect(await getChildTitles(app.device, rootId)).toEqual(['Bread', 'Dairy']),
    );
  });

  test('creates a new list if that is chosen in place of parentId', async () => {
    const { rootId } = await createTestList(app.device);
    await previewFile('Parts.csv', PARTS_CSV, `/sheets/import?parentId=${rootId}`);

    await pressAsUser('import.destination.new-list');
    await waitFor(() => expect(screen.getByTestId('import.confirm')).toBeEnabled());
    await pressAsUser('import.confirm');

    await waitFor(async () => expect(await getListTitles()).toContain('Parts'));
  });

  test('is undone by the action of its toast', async () => {
    await previewFile('Parts.csv', PARTS_CSV);
    await pressAsUser('import.confirm');

    await pressAsUser('toast.action');

    expect(await screen.findByTestId('home.empty')).toBeOnTheScreen();
  });

  test('names the cause for a truncated file', async () => {
    await previewFile('Trip.opml', '<opml><body><outline text="Tent">');

    expect(await screen.findByTestId('import.error')).toHaveTextContent(/cut off/);
  });

  test('names the limit for a file that is too large', async () => {
    await app.renderSignedIn('/sheets/import');

    await pickFile('Parts.csv', PARTS_CSV, MAX_IMPORT_FILE_BYTES + 1);

    expect(await screen.findByTestId('import.error')).toHaveTextContent(/up to 20 MB/);
  });
});

describe('an import that fails after its list was created', () => {
  async function importWithFailingValues(): Promise<void> {
    await app.renderSignedIn();
    failStatements(app.services, 'insert into attribute_value');
    await app.launch('/sheets/import');
    await pickFile('Parts.csv', PARTS_CSV);
    await pressAsUser('import.confirm');
    await waitFor(() => expect(app.services.dialogs.requestConfirmation).toHaveBeenCalled());
  }

  test('moves the partial list to Trash when the user confirms', async () => {
    jest.mocked(app.services.dialogs.requestConfirmation).mockResolvedValue(true);
    await importWithFailingValues();

    await app.launch('/trash');

    expect(await screen.findByText('Parts')).toBeOnTheScreen();
  });

  test('asks again at the next launch when the app is killed before the answer', async () => {
    const requestConfirmation = jest.mocked(app.services.dialogs.requestConfirmation);
    requestConfirmation.mockReturnValue(new Promise(() => {}));
    await importWithFailingValues();

    await app.launch();

    await waitFor(() => expect(requestConfirmation).toHaveBeenCalledTimes(2));
  });
});

describe('an export', () => {
  async function renderExportSheet(query = ''): Promise<void> {
    const items = [{ title: 'Screw', values: { quantity: 4 } }];
    const { rootId } = await createTestList(app.device, { title: 'Shed', template: 'bom', items });
    await app.renderSignedIn(`/sheets/export/${rootId}${query}`);
  }

  test.each([
    ['md', 'Shed.md', '- [ ] Screw'],
    ['opml', 'Shed.opml', '<outline text="Screw"'],
    ['csv', 'Shed.csv', '1,Screw,no,4'],
  ])('shares the format %s', async (format, name, expectedText) => {
    await renderExportSheet();

    await pressAsUser(`export.format.${format}`);
    await pressAsUser('export.share');

    expect(await waitForSharedFile()).toMatchObject({
      name,
      content: expect.stringContaining(expectedText),
    });
  });

  test('shares the rollup for the format and buildCount of the route', async () => {
    await renderExportSheet('?format=totals&buildCount=3');

    await pressAsUser('export.share');

    expect((await waitForSharedFile())?.content).toContain('Screw,12');
  });

  test('shows an error if the file cannot be written', async () => {
    jest.mocked(app.services.files.shareFile).mockRejectedValue(new Error('ENOSPC'));
    jest.mocked(app.services.crashReporter.reportError).mockImplementation(() => {});
    await renderExportSheet();

    await pressAsUser('export.share');

    expect(await screen.findByTestId('export.error')).toHaveTextContent(/Couldn't export/);
  });

  test('says that an unknown item is unavailable', async () => {
    await app.renderSignedIn('/sheets/export/unknown');

    expect(await screen.findByTestId('export.unavailable')).toBeOnTheScreen();
  });

  test('shares a backup of all lists from Settings', async () => {
    await createTestList(app.device, { title: 'Shed' });
    await app.renderSignedIn('/settings');

    await pressAsUser('settings.export');

    const backup: unknown = JSON.parse(String((await waitForSharedFile())?.content));
    expect(backup).toMatchObject({ lists: [{ title: 'Shed' }] });
  });
});
