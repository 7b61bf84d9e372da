import { countItems } from '@planner/core/import/count-items';
import type { ImportedList } from '@planner/core/import/types';
import { formatCount } from '@planner/core/text/format-count';
import { joinDetails } from '@planner/core/text/join-details';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { Card, CardRow } from '../../ui/card';
import { TemplateIcon } from '../../ui/template-icon';
import { useRowLimit } from '../../ui/use-row-limit';

const INITIAL_LIST_COUNT = 12;

export function BackupListsCard({ lists }: { lists: ImportedList[] }): ReactNode {
  const { languageTag } = useServices().locale;
  const { rowLimit, moreRow } = useRowLimit(lists.length, INITIAL_LIST_COUNT, 'import.lists.more');
  return (
    <Card
      title={joinDetails([
        formatCount(lists.length, 'list', languageTag),
        formatCount(countItems(lists), 'item', languageTag),
      ])}
      footer="These are added as new lists that only you can see. The lists you have stay as they are."
      testID="import.lists"
    >
      {lists.slice(0, rowLimit).map(({ id, title, template, content: { items, links } }) => (
        <CardRow
          key={id}
          leading={<TemplateIcon template={template} size={32} />}
          title={title}
          subtitle={joinDetails([
            formatCount(items.length, 'item', languageTag),
            links.length > 0 && formatCount(links.length, 'link', languageTag),
          ])}
        />
      ))}
      {moreRow}
    </Card>
  );
}
