import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListTree from 'lucide-react-native/icons/list-tree';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Card, CardRow } from '../../ui/card';
import { IconTile } from './icon-tile';

interface SourcePickerProps {
  errorMessage: string | null;
  onPickFile: () => void;
  onPaste: () => void;
}

export function SourcePicker({ errorMessage, onPickFile, onPaste }: SourcePickerProps): ReactNode {
  return (
    <>
      {errorMessage !== null && (
        <Banner
          color="danger"
          icon={CircleAlert}
          title="Nothing was imported"
          message={errorMessage}
          testID="import.error"
        />
      )}
      <Card footer="You'll see a preview before anything is added.">
        <CardRow
          leading={<IconTile icon={FolderOpen} />}
          title="Choose a file"
          subtitle="From this phone or a cloud drive"
          hasChevron
          onPress={onPickFile}
          testID="import.file"
        />
        <CardRow
          leading={<IconTile icon={ClipboardPaste} />}
          title="Paste from clipboard"
          subtitle="Copied lines or spreadsheet cells"
          hasChevron
          onPress={onPaste}
          testID="import.clipboard"
        />
      </Card>
      <Card title="What you can bring">
        <CardRow
          icon={Table}
          title="CSV or TSV"
          subtitle="Excel, Sheets, Todoist, CAD parts lists"
        />
        <CardRow icon={ListTree} title="OPML" subtitle="Workflowy, Dynalist, OmniOutliner" />
        <CardRow
          icon={FileText}
          title="Markdown or text"
          subtitle="Indented lines become nested items"
        />
        <CardRow
          icon={DatabaseBackup}
          title="A backup"
          subtitle="The file from “Export all my data”"
        />
      </Card>
    </>
  );
}
