import type { Item } from '@planner/core/model/types';
import { formatCount } from '@planner/core/text/format-count';
import { truncateText } from '@planner/core/text/truncate-text';
import { useLocalSearchParams } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import ListTree from 'lucide-react-native/icons/list-tree';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAvailableItemPage } from '../../data/use-available-item-page';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, CardRow } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { TintProvider } from '../../ui/theme';
import { UnavailableItemState } from '../item-page/unavailable-item-state';
import { size } from '../../ui/tokens';
import { createItemFile, type ExportFormat } from './create-export-file';
import { IconTile } from './icon-tile';
import { useShareFile } from './use-share-file';

const MAX_SHOWN_TITLE_LENGTH = 80;

const FORMATS = [
  { format: 'md', icon: FileText, title: 'Markdown', subtitle: 'A checklist for notes apps' },
  { format: 'opml', icon: ListTree, title: 'OPML', subtitle: 'For other outliners' },
  {
    format: 'csv',
    icon: Table,
    title: 'CSV',
    subtitle: 'A spreadsheet with levels',
  },
  {
    format: 'totals',
    icon: Calculator,
    title: 'Totals as CSV',
    subtitle: 'Parts, quantities and costs',
  },
] as const;

interface ExportFormProps {
  item: Item;
  initialFormat: ExportFormat;
  buildCount: number;
}

function ExportForm({ item, initialFormat, buildCount }: ExportFormProps): ReactNode {
  const { haptics, locale } = useServices();
  const { isBusy, shareFile } = useShareFile();
  const [selectedFormat, setSelectedFormat] = useState(initialFormat);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function selectFormat(format: ExportFormat): void {
    haptics.playEffect('selection');
    setSelectedFormat(format);
    setErrorMessage(null);
  }

  async function shareItem(): Promise<void> {
    const options = { format: selectedFormat, buildCount };
    setErrorMessage(await shareFile((database) => createItemFile(database, item, options)));
  }

  const footer =
    selectedFormat === 'totals'
      ? `Quantities and costs are for ${formatCount(buildCount, 'build', locale.languageTag)}.`
      : 'Includes notes, ticks and attributes. To keep links too, use “Export all my data” in Settings.';
  return (
    <>
      <Card
        title={truncateText(item.title, MAX_SHOWN_TITLE_LENGTH)}
        footer={footer}
        testID="export.formats"
      >
        {FORMATS.map(({ format, icon, title, subtitle }) => (
          <CardRow
            key={format}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={subtitle}
            trailing={format !== selectedFormat && <View style={styles.checkMarkSpace} />}
            isSelected={format === selectedFormat}
            onPress={() => selectFormat(format)}
            testID={`export.format.${format}`}
          />
        ))}
      </Card>
      {errorMessage !== null && (
        <Banner color="danger" icon={CircleAlert} message={errorMessage} testID="export.error" />
      )}
      <Button
        label="Share file"
        icon={Share}
        isLoading={isBusy}
        onPress={() => void shareItem()}
        style={styles.button}
        testID="export.share"
      />
    </>
  );
}

export function ExportSheet(): ReactNode {
  const params = useLocalSearchParams<{ itemId: string; format?: string; buildCount?: string }>();
  const { goBack } = useAppNavigation();
  const page = useAvailableItemPage(params.itemId);
  const buildCount = Number(params.buildCount);
  return (
    <TintProvider template={page?.list.template}>
      <Sheet title="Export" confirm={{ label: 'Done', onPress: goBack }} testID="export">
        {page && (
          <ExportForm
            item={page.item}
            initialFormat={params.format === 'totals' ? 'totals' : 'md'}
            buildCount={Number.isFinite(buildCount) && buildCount > 0 ? buildCount : 1}
          />
        )}
        {page === null && <UnavailableItemState testID="export.unavailable" />}
      </Sheet>
    </TintProvider>
  );
}

const styles = StyleSheet.create({
  // Keeps a row's text from wrapping differently once it is selected.
  checkMarkSpace: { width: size.icon },
  button: { marginTop: 'auto' },
});
