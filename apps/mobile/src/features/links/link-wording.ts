import type { LinkDirection } from '@planner/client/queries/links';
import type { LinkKind } from '@planner/core/model/types';
import { formatNumber } from '@planner/core/numbers/format-number';
import { truncateText } from '@planner/core/text/truncate-text';

export const LINK_KIND_LABELS: Record<LinkKind, string> = {
  uses: 'Uses',
  needs: 'Needs',
  partOf: 'Part of',
  related: 'Related',
  dependsOn: 'Depends on',
};

// Each phrase reads as "<this item> <phrase> <the other item>".
const RELATIONS: Record<LinkDirection, Record<LinkKind, string>> = {
  outgoing: { ...LINK_KIND_LABELS, related: 'Related to' },
  incoming: {
    uses: 'Used by',
    needs: 'Needed by',
    partOf: 'Includes',
    related: 'Related to',
    dependsOn: 'Comes before',
  },
};

export function getRelationText(link: { direction: LinkDirection; kind: LinkKind }): string {
  return RELATIONS[link.direction][link.kind];
}

// Each phrase reads as "<the other item> <phrase>", for a line below the other item's title.
export const INCOMING_LINK_LABELS: Record<LinkKind, string> = {
  uses: 'Uses this',
  needs: 'Needs this',
  partOf: 'Part of this',
  related: 'Related',
  dependsOn: 'Depends on this',
};

const MAX_PROMPT_TITLE_LENGTH = 18;

/** Returns the start of the sentence that a link's target completes, such as "Top depends on…". */
export function getLinkPrompt(sourceTitle: string, kind: LinkKind): string {
  const relation = getRelationText({ direction: 'outgoing', kind }).toLowerCase();
  const verb = kind === 'partOf' || kind === 'related' ? `is ${relation}` : relation;
  return `${truncateText(sourceTitle, MAX_PROMPT_TITLE_LENGTH)} ${verb}…`;
}

const MAX_CHAIN_TITLE_COUNT = 6;

/** `titles` is the existing chain from the new link's target to its source. */
export function describeDependencyCycle(titles: readonly string[], locale: string): string {
  const [firstTitle] = titles;
  const lastTitle = titles.at(-1);
  if (titles.length === 1) return `${firstTitle} can't depend on itself.`;
  if (titles.length === 2) return `${firstTitle} already depends on ${lastTitle}.`;
  const hiddenCount = titles.length - MAX_CHAIN_TITLE_COUNT + 1;
  const chain =
    titles.length > MAX_CHAIN_TITLE_COUNT
      ? [
          ...titles.slice(0, MAX_CHAIN_TITLE_COUNT - 2),
          `${formatNumber(hiddenCount, locale)} more`,
          lastTitle,
        ]
      : titles;
  return `${firstTitle} already depends on ${lastTitle}: ${chain.join(' → ')}.`;
}
