import type { ImportedList } from '@planner/core/import/types';
import { formatCount } from '@planner/core/text/format-count';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { Card, CardRow } from '../../ui/card';
import { TemplateIcon } from '../../ui/template-icon';
import { useRowLimit } from '../../ui/use-row-limit';
import { countItems } from './count-items';

const INITIAL_LIST_COUNT = 12;

export function BackupListsCard({ lists }: { lists: ImportedList[] }): ReactNode {
  const { languageTag } = useServices().locale;
  const { rowLimit, moreRow } = useRowLimit(lists.length, INITIAL_LIST_COUNT, 'import.lists.more');
  const format = (count: number, noun: string) => formatCount(count, noun, languageTag);
  return (
    <Card
      title={`${format(lists.length, 'list')} · ${format(countItems(lists), 'item')}`}
      footer="These are added as new lists that only you can see. The lists you have stay as they are."
      testID="import.lists"
    >
      {lists.slice(0, rowLimit).map(({ id, title, template, content: { items, links } }) => (
        <CardRow
          key={id}
          leading={<TemplateIcon template={template} size={32} />}
          title={title}
          subtitle={
            format(items.length, 'item') +
            (links.length > 0 ? ` · ${format(links.length, 'link')}` : '')
          }
        />
      ))}
      {moreRow}
    </Card>
  );
}
