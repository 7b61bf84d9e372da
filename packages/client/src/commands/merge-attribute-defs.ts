import { hasSameSemantics } from '@planner/core/attributes/semantic-defs';
import type { AttributeDefDraft } from '@planner/core/model/drafts';
import { generateId } from '@planner/core/model/ids';
import type { Operation } from '@planner/core/operations/operation';

export interface AttributeDefMerge {
  /** Create the definitions and choice options that the list lacks. */
  operations: Operation[];
  /** Maps each draft's id to the id of its definition in the list. */
  defIdsByDraftId: Map<string, string>;
}

/** Matches `drafts` to a list's definitions by semantic type, or else by name and type. */
export function mergeAttributeDefs(
  listDefs: readonly AttributeDefDraft[],
  drafts: readonly AttributeDefDraft[],
): AttributeDefMerge {
  const operations: Operation[] = [];
  const defIdsByDraftId = new Map<string, string>();
  const unmatchedDefs = new Set(listDefs);

  for (const draft of drafts) {
    const candidates = [...unmatchedDefs].filter((def) => canHoldValues(def, draft));
    const def =
      candidates.find((candidate) => hasSameSemantics(candidate, draft)) ??
      candidates.find((candidate) => candidate.name.toLowerCase() === draft.name.toLowerCase());
    if (!def) {
      const id = listDefs.some((listDef) => listDef.id === draft.id) ? generateId() : draft.id;
      operations.push({ name: 'createAttributeDef', args: { ...draft, id } });
      defIdsByDraftId.set(draft.id, id);
      continue;
    }

    unmatchedDefs.delete(def);
    defIdsByDraftId.set(draft.id, def.id);
    if (def.type !== 'choice') continue;
    for (const newOption of draft.options?.filter((option) => !def.options?.includes(option)) ??
      []) {
      operations.push({
        name: 'changeChoiceOption',
        args: { defId: def.id, oldOption: null, newOption },
      });
    }
  }
  return { operations, defIdsByDraftId };
}

function canHoldValues(def: AttributeDefDraft, draft: AttributeDefDraft): boolean {
  const hasCompatibleType =
    def.type === draft.type || (def.type === 'text' && draft.type === 'choice');
  return (
    hasCompatibleType &&
    (def.currencyCode ?? null) === (draft.currencyCode ?? null) &&
    (def.semanticType ?? null) === (draft.semanticType ?? null)
  );
}
