import { countItems } from '@planner/core/import/count-items';
import { getPreviewError } from '@planner/core/import/create-preview';
import { chooseColumnRole } from '@planner/core/import/mapping/resolve-columns';
import type { ImportedList } from '@planner/core/import/types';
import { getValidationError, listTitleSchema } from '@planner/core/model/field-schemas';
import type { Item } from '@planner/core/model/types';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Sheet } from '../../ui/sheet';
import { BackupListsCard } from './backup-lists-card';
import { ColumnsCard } from './columns-card';
import { DestinationCard } from './destination-card';
import { ImportProgress } from './import-progress';
import { ItemsCard } from './items-card';
import { QuestionsCard } from './questions-card';
import type { LoadedImport, PreviewChoices } from './use-import-preview';
import { WarningsCard } from './warnings-card';

/** A smaller import finishes before a progress view could be read. */
const MIN_ITEM_COUNT_FOR_PROGRESS = 300;

interface PreviewSheetProps {
  loadedImport: LoadedImport;
  /** The item that the import can go under. */
  parent: Item | null;
  isBusy: boolean;
  progress: number | null;
  onChangeChoices: (choices: Partial<PreviewChoices>) => void;
  onImport: (lists: ImportedList[], parent: Item | null) => void;
  onBack: () => void;
  onHide: () => void;
}

export function PreviewSheet(props: PreviewSheetProps): ReactNode {
  const { loadedImport, parent, progress, onChangeChoices } = props;
  const { preview, choices } = loadedImport;
  const editableList = preview.format === 'backup' ? undefined : preview.lists[0];
  const [title, setTitle] = useState(editableList?.title ?? '');
  const target = choices.targetRootId === null ? null : parent;
  const titleError =
    editableList && !target ? getValidationError(listTitleSchema, title.trim()) : null;
  const previewError = getPreviewError(preview);
  const itemCount = countItems(preview.lists);

  if (progress !== null && itemCount >= MIN_ITEM_COUNT_FOR_PROGRESS) {
    return (
      <Sheet title="Import" confirm={{ label: 'Hide', onPress: props.onHide }} testID="import">
        <ImportProgress fraction={progress} itemCount={itemCount} />
      </Sheet>
    );
  }

  const lists = editableList ? [{ ...editableList, title: title.trim() }] : preview.lists;
  return (
    <Sheet
      title="Preview"
      cancelLabel="Back"
      onCancel={props.onBack}
      confirm={{
        label: 'Import',
        disabled: props.isBusy || progress !== null || Boolean(titleError ?? previewError),
        onPress: () => props.onImport(lists, target),
      }}
      testID="import"
    >
      {editableList ? (
        <DestinationCard
          list={editableList}
          parent={parent}
          isNewList={target === null}
          onChangeRootId={(targetRootId) => onChangeChoices({ targetRootId })}
          title={title}
          titleError={titleError}
          onChangeTitle={setTitle}
        />
      ) : (
        <BackupListsCard lists={preview.lists} />
      )}
      {previewError !== null && (
        <Banner color="danger" icon={CircleAlert} message={previewError} testID="import.error" />
      )}
      <QuestionsCard
        questions={preview.questions}
        answers={choices.answers}
        onAnswer={(id, value) => onChangeChoices({ answers: { ...choices.answers, [id]: value } })}
      />
      <WarningsCard warnings={preview.warnings} />
      {editableList && <ItemsCard content={editableList.content} />}
      <ColumnsCard
        columns={preview.columns}
        isTable={preview.format === 'csv'}
        onChooseRole={(index, role) =>
          onChangeChoices({
            rolesByColumnIndex: chooseColumnRole(choices.rolesByColumnIndex ?? {}, index, role),
          })
        }
      />
    </Sheet>
  );
}
