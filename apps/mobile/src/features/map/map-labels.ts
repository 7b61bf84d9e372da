import type { ItemLink } from '@planner/client/queries/links';
import { groupByKey } from '@planner/core/collections';
import { getRelationText } from '../links/link-wording';
import type { MapNode } from './map-nodes';

/** A target that is more nodes away than this is unlikely to be on screen with its source. */
const MAX_UNNAMED_TARGET_DISTANCE = 10;

/** The label of the links of one kind that leave a node on one side. */
export interface LinkLabel {
  key: string;
  side: 'above' | 'below';
  text: string;
  /** A second line that names the targets, if one of them is far away. */
  targetText?: string;
  links: ItemLink[];
}

export function getLinkLabels(node: MapNode, preorderKeys: readonly string[]): LinkLabel[] {
  const nodeIndex = preorderKeys.indexOf(node.key);
  const getOffset = (link: ItemLink) => preorderKeys.indexOf(link.otherId) - nodeIndex;
  const isDistant = (link: ItemLink) => Math.abs(getOffset(link)) > MAX_UNNAMED_TARGET_DISTANCE;
  const linksBySide = groupByKey(node.internalLinks, (link): LinkLabel['side'] =>
    getOffset(link) < 0 ? 'above' : 'below',
  );
  return [...linksBySide].flatMap(([side, sideLinks]) =>
    Array.from(
      groupByKey(sideLinks, (link) => getRelationText(link).toLowerCase()),
      ([text, links]) => ({
        key: `${node.key}.${side}.${text}`,
        side,
        text,
        targetText: links.some(isDistant)
          ? links.map((link) => link.otherTitle).join(', ')
          : undefined,
        links,
      }),
    ),
  );
}
