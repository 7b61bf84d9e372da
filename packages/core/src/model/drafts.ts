import type { AttributeDef, LinkKind, ValuesByDefId } from './types';

export type AttributeDefDraft = Pick<AttributeDef, 'id' | 'name' | 'type'> &
  Partial<Pick<AttributeDef, 'semanticType' | 'options' | 'currencyCode' | 'groupOrder'>>;

export interface ItemDraft {
  id: string;
  parentId: string;
  title: string;
  notes?: string;
  checked?: boolean;
  checkedQuantity?: number;
  values?: ValuesByDefId;
}

export interface LinkDraft {
  fromId: string;
  toId: string;
  toRootId: string;
  kind: LinkKind;
}

/** A subtree outside the database, as duplicate, copy, import and export exchange it. */
export interface ListContent {
  attributeDefs: AttributeDefDraft[];
  /** In preorder. An item whose `parentId` is not in `items` is a top-level item. */
  items: ItemDraft[];
  links: LinkDraft[];
}
