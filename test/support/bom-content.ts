import { createSemanticDefDraft } from '@planner/core/attributes/semantic-defs';
import type { ItemDraft, ListContent } from '@planner/core/model/drafts';
import { generateId } from '@planner/core/model/ids';
import type { Value, ValuesByDefId } from '@planner/core/model/types';
import { STORE_DEF } from '@planner/core/rollup/rollup-defs';

export interface BomNode {
  title: string;
  quantity?: number;
  unit?: string;
  euros?: number;
  dollars?: number;
  packSize?: number;
  store?: string;
  checked?: boolean;
  checkedQuantity?: number;
  children?: BomNode[];
}

const DEFS_BY_FIELD = {
  quantity: createSemanticDefDraft('quantity', 'EUR'),
  unit: createSemanticDefDraft('unit', 'EUR'),
  euros: createSemanticDefDraft('price', 'EUR'),
  dollars: createSemanticDefDraft('price', 'USD'),
  packSize: createSemanticDefDraft('packSize', 'EUR'),
  store: STORE_DEF,
};

function getValues(node: BomNode): ValuesByDefId {
  const values: ValuesByDefId = {};
  for (const [field, def] of Object.entries(DEFS_BY_FIELD)) {
    const value: Value | undefined = node[field as keyof typeof DEFS_BY_FIELD];
    if (value !== undefined) values[def.id] = value;
  }
  return values;
}

/** Flattens `nodes` into the content of a bill of materials, as the children of `parentId`. */
export function createBomContent(nodes: BomNode[], parentId = generateId()): ListContent {
  const items: ItemDraft[] = [];
  const stack = nodes.map((node) => ({ node, parentId })).reverse();
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { title, checked, checkedQuantity, children = [] } = entry.node;
    const id = generateId();
    const values = getValues(entry.node);
    items.push({ id, parentId: entry.parentId, title, checked, checkedQuantity, values });
    for (const node of [...children].reverse()) stack.push({ node, parentId: id });
  }
  return { attributeDefs: Object.values(DEFS_BY_FIELD), items, links: [] };
}

/** Returns `leaf` below `depth` nested assemblies that each have `quantity`. */
export function createBomChain(depth: number, quantity: number, leaf: BomNode): BomNode {
  let node = leaf;
  for (let level = depth; level > 0; level -= 1) {
    node = { title: `Level ${level}`, quantity, children: [node] };
  }
  return node;
}
