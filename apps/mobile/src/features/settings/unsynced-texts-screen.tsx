import type { UnsyncedTextRow } from '@planner/client/database/schema';
import { deleteUnsyncedText } from '@planner/client/queries/unsynced-texts';
import { REJECTION_MESSAGES } from '@planner/core/operations/outcome';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { FormPage } from '../../navigation/form-page';
import { useUnsyncedTexts } from '../sync-status/use-unsynced-texts';

const MAX_PREVIEW_LINE_COUNT = 8;

export function UnsyncedTextsScreen(): ReactNode {
  const { clipboard } = useServices();
  const { executeCommand } = useExecute();
  const { data: unsyncedTexts, refetch } = useUnsyncedTexts();

  async function copyText({ text }: UnsyncedTextRow): Promise<void> {
    const message = await clipboard.setText(text).then(
      () => 'Copied',
      () => "Couldn't copy. Press and hold the text to select it.",
    );
    showToast({ message });
  }

  async function dismissText(unsyncedText: UnsyncedTextRow): Promise<void> {
    const result = await executeCommand(({ database }) =>
      deleteUnsyncedText(database, unsyncedText.id),
    );
    if (result === null) return;
    await refetch();
    showToast({
      message: 'Dismissed',
      action: { label: 'Copy it', onPress: () => void copyText(unsyncedText) },
    });
  }

  return (
    <FormPage title="Couldn't sync" testID="unsynced">
      {unsyncedTexts?.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title="Nothing left behind"
          message="If a change of yours is ever refused, its text waits here."
          testID="unsynced.empty"
        />
      ) : (
        <Text variant="label" color="secondaryText" style={styles.introduction}>
          These changes were refused. Their text stays on this phone until you dismiss it.
        </Text>
      )}
      {unsyncedTexts?.map((unsyncedText, index) => (
        <UnsyncedTextCard
          key={unsyncedText.id}
          unsyncedText={unsyncedText}
          onCopy={() => void copyText(unsyncedText)}
          onDismiss={() => void dismissText(unsyncedText)}
          testID={`unsynced.${index}`}
        />
      ))}
    </FormPage>
  );
}

interface UnsyncedTextCardProps {
  unsyncedText: UnsyncedTextRow;
  onCopy: () => void;
  onDismiss: () => void;
  testID: string;
}

function UnsyncedTextCard({
  unsyncedText,
  onCopy,
  onDismiss,
  testID,
}: UnsyncedTextCardProps): ReactNode {
  const { code, listTitle, text } = unsyncedText;
  return (
    <Card testID={testID}>
      <View style={styles.texts}>
        <Text selectable numberOfLines={MAX_PREVIEW_LINE_COUNT}>
          {text}
        </Text>
        <Text variant="caption" color="secondaryText">
          {listTitle} · {REJECTION_MESSAGES[code]}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="plain"
          isCompact
          icon={Copy}
          label="Copy"
          onPress={onCopy}
          testID={`${testID}.copy`}
        />
        <Button
          variant="plain"
          isCompact
          label="Dismiss"
          onPress={onDismiss}
          testID={`${testID}.dismiss`}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
