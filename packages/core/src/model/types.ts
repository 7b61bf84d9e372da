export const TEMPLATES = ['blank', 'shopping', 'travel', 'brain', 'bom'] as const;
export type Template = (typeof TEMPLATES)[number];

export const ATTRIBUTE_TYPES = ['text', 'number', 'currency', 'choice', 'date', 'boolean'] as const;
export type AttributeType = (typeof ATTRIBUTE_TYPES)[number];

export const SEMANTIC_TYPES = ['quantity', 'unit', 'price', 'packSize'] as const;
export type SemanticType = (typeof SEMANTIC_TYPES)[number];

export const LINK_KINDS = ['uses', 'needs', 'partOf', 'related', 'dependsOn'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export const SHARE_ROLES = ['view', 'edit'] as const;
export type ShareRole = (typeof SHARE_ROLES)[number];
export type Role = ShareRole | 'owner';

/** A date is a `YYYY-MM-DD` string without a time zone. */
export type Value = string | number | boolean;

/** Maps an attribute definition's id to its value on one item. */
export type ValuesByDefId = Record<string, Value>;

export interface User {
  id: string;
  email: string;
  displayName: string;
}

/** A list is its root item: `id` equals `rootId` and `parentId` is null. Timestamps are ISO 8601. */
export interface Item {
  id: string;
  rootId: string;
  parentId: string | null;
  /** The owner of the list. */
  ownerId: string;
  title: string;
  notes: string;
  checked: boolean;
  checkedQuantity: number;
  template: Template | null;
  sortKey: string;
  deleted: boolean;
  deletedAt: string | null;
  /** The id of the operation that deleted the item. Restoring selects items by it. */
  deletionId: string | null;
  createdAt: string;
  updatedAt: string;
  updatedBy: string;
}

/** `id` is unique within the list only. */
export interface AttributeDef {
  id: string;
  rootId: string;
  name: string;
  type: AttributeType;
  semanticType: SemanticType | null;
  options: string[];
  currencyCode: string | null;
  /** Group keys in the order that "Group by" shows them. Unlisted groups follow. */
  groupOrder: string[];
  position: number;
  deleted: boolean;
}

export interface AttributeValue {
  itemId: string;
  defId: string;
  rootId: string;
  /** SQL NULL is the tombstone of a cleared value. */
  value: Value | null;
}

/** A link belongs to the list of `fromId`. It is active while neither it nor either end is deleted. */
export interface Link {
  id: string;
  rootId: string;
  fromId: string;
  toId: string;
  toRootId: string;
  kind: LinkKind;
  deleted: boolean;
  createdBy: string;
  createdAt: string;
}
