import type { AttributeDefDraft, ItemDraft } from '@planner/core/model/drafts';
import type { LinkKind, Template } from '@planner/core/model/types';

export interface DemoItem extends Omit<ItemDraft, 'id' | 'parentId'> {
  /** A string is an item that has only a title. */
  children?: (DemoItem | string)[];
}

/** Names both ends by title. The first item with that title is meant. */
export interface DemoLink {
  from: string;
  kind: LinkKind;
  to: string;
  /** The title of the target's list, which must be written earlier. Defaults to the same list. */
  toList?: string;
}

export interface DemoList {
  title: string;
  template: Template;
  notes?: string;
  /** Added after the template's definitions. A BOM's price is `price-EUR`. */
  extraAttributeDefs?: AttributeDefDraft[];
  items: (DemoItem | string)[];
  links?: DemoLink[];
  /** How long ago the list appears to have been edited. */
  ageMinutes?: number;
}
