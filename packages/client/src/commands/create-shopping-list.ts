import { getTemplateAttributeDefs } from '@planner/core/model/templates';
import { MAX_LIST_TITLE_LENGTH } from '@planner/core/limits';
import type { Rejection } from '@planner/core/operations/outcome';
import { createShoppingContent } from '@planner/core/rollup/shopping-content';
import type { Rollup } from '@planner/core/rollup/types';
import { takeCodePoints } from '@planner/core/text/truncate-text';
import type { PlannerClient } from '../types';
import { createListWithContent } from './create-list';
import type { InsertedContent } from './insert-content';
import { trackInsertion } from './unfinished-insertions';

// Any id that is not among the items makes them top-level.
const TOP_LEVEL_PARENT_ID = 'root';

/** Creates a Shopping list of the parts that `rollup` still needs. A long title is truncated. */
export async function createShoppingList(
  client: PlannerClient,
  { title, rollup, currencyCode }: { title: string; rollup: Rollup; currencyCode: string },
): Promise<InsertedContent | Rejection> {
  const content = await createShoppingContent(rollup, TOP_LEVEL_PARENT_ID);
  const defs = [...getTemplateAttributeDefs('shopping', currencyCode), ...content.attributeDefs];
  const attributeDefs = [...new Map(defs.map((def) => [def.id, def])).values()];
  return trackInsertion(client.database, 'shop', (beforeInsert) =>
    createListWithContent(client, {
      title: takeCodePoints(title, MAX_LIST_TITLE_LENGTH),
      template: 'shopping',
      content: { ...content, attributeDefs },
      beforeInsert,
    }),
  );
}
