import { getItemLinks, type ItemLink } from '@planner/client/queries/links';
import type { LinkKind } from '@planner/core/model/types';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Card, CardRow } from '../../ui/card';
import { useRowLimit } from '../../ui/use-row-limit';
import { isDependency, LinkRow } from './link-row';

const INITIAL_LINK_COUNT = 20;

interface LinksPanelProps {
  rootId: string;
  itemId: string;
  canEdit: boolean;
}

interface LinkCardProps extends LinksPanelProps {
  title: string;
  links: ItemLink[];
  addLabel: string;
  initialKind: LinkKind;
  testID: string;
}

function useRemoveLink(): (link: ItemLink) => Promise<void> {
  const { executeOperations, offerUndo } = useExecute();
  return async ({ id, rootId, fromId, toId, toRootId, kind, otherTitle }) => {
    const result = await executeOperations(rootId, [{ name: 'deleteLink', args: { linkId: id } }]);
    if (!result) return;
    offerUndo(`Removed the link to ${quoteTitle(otherTitle)}`, rootId, [
      { name: 'createLink', args: { fromId, toId, toRootId, kind } },
    ]);
  };
}

function LinkCard({
  rootId,
  itemId,
  canEdit,
  title,
  links,
  addLabel,
  initialKind,
  testID,
}: LinkCardProps) {
  const router = useRouter();
  const { openItem } = useAppNavigation();
  const removeLink = useRemoveLink();
  const { rowLimit, moreRow } = useRowLimit(links.length, INITIAL_LINK_COUNT, `${testID}.showMore`);
  return (
    <Card title={title} testID={testID}>
      {links.slice(0, rowLimit).map((link) => (
        <LinkRow
          key={link.id}
          link={link}
          rootId={rootId}
          onOpen={openItem}
          onRemove={() => void removeLink(link)}
        />
      ))}
      {moreRow}
      <CardRow
        icon={Plus}
        title={addLabel}
        titleColor="tint"
        disabled={!canEdit}
        onPress={() =>
          router.navigate({
            pathname: '/sheets/add-link/[itemId]',
            params: { itemId, kind: initialKind },
          })
        }
        testID={`${testID}.add`}
      />
    </Card>
  );
}

/** The "Depends on" and "Links" cards of an item's details. */
export function LinksPanel(props: LinksPanelProps): ReactNode {
  // No rootId: the other end of a link can change in any list.
  const { data: links } = useLocalQuery({
    queryKey: ['itemLinks', props.itemId],
    queryFn: (database) => getItemLinks(database, [props.itemId]),
  });
  if (!links) return null;
  return (
    <>
      <LinkCard
        {...props}
        title="Depends on"
        links={links.filter(isDependency)}
        addLabel="Add dependency"
        initialKind="dependsOn"
        testID="links.dependencies"
      />
      <LinkCard
        {...props}
        title="Links"
        links={links.filter((link) => !isDependency(link))}
        addLabel="Add link"
        initialKind="uses"
        testID="links.others"
      />
    </>
  );
}
