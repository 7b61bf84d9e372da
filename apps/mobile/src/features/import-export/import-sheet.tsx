import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAvailableItemPage } from '../../data/use-available-item-page';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Sheet } from '../../ui/sheet';
import { TintProvider } from '../../ui/theme';
import { ReadingIndicator } from './import-progress';
import { PreviewSheet } from './preview-sheet';
import { SourcePicker } from './source-picker';
import { useImportCommand } from './use-import-command';
import { useImportPreview } from './use-import-preview';

export function ImportSheet(): ReactNode {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  const { goBack } = useAppNavigation();
  const page = useAvailableItemPage(parentId);
  const parent = page?.canEdit ? page.item : null;
  const previewState = useImportPreview(parent?.rootId ?? null);
  const { progress, startImport } = useImportCommand();
  const { loadedImport, isBusy } = previewState;
  const isNewList = loadedImport?.choices.targetRootId === null;
  const newList =
    isNewList && loadedImport.preview.lists.length === 1 ? loadedImport.preview.lists[0] : null;

  return (
    <TintProvider template={newList?.template ?? page?.list.template}>
      {loadedImport ? (
        <PreviewSheet
          loadedImport={loadedImport}
          parent={parent}
          isBusy={isBusy}
          progress={progress}
          onChangeChoices={previewState.changeChoices}
          onImport={(lists, target) => void startImport(lists, target)}
          onBack={previewState.clear}
          onHide={goBack}
        />
      ) : (
        <Sheet title="Import" onCancel={goBack} testID="import">
          {isBusy ? (
            <ReadingIndicator />
          ) : (
            <SourcePicker
              errorMessage={previewState.errorMessage}
              onPickFile={previewState.loadFile}
              onPaste={previewState.loadClipboard}
            />
          )}
        </Sheet>
      )}
    </TintProvider>
  );
}
