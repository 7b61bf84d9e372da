import { getAttributeDefs } from '@planner/client/queries/attribute-defs';
import { getItem } from '@planner/client/queries/items';
import type { PlannerClient } from '@planner/client/types';
import type { OperationArgs, OperationName } from '@planner/core/operations/operation';
import {
  createTestList,
  executeOperation,
  getChildTitles,
  type TestListOptions,
} from '../support/list-builder';
import { createOfflineClient } from '../support/offline-client';

/** A list on real SQLite, with shorthands that address its items by title. */
export async function createListFixture(
  options: TestListOptions = {},
  existingClient?: PlannerClient,
) {
  const client = existingClient ?? (await createOfflineClient());
  const { rootId, ids } = await createTestList(client, options);

  function runOperation<Name extends OperationName>(name: Name, args: OperationArgs<Name>) {
    return executeOperation(client, rootId, name, args);
  }

  return {
    client,
    rootId,
    ids,
    runOperation,
    getTitles: (parentId = rootId) => getChildTitles(client, parentId),
    getItemByTitle: (title: string) => getItem(client.database, ids[title]),
    getDefs: () => getAttributeDefs(client.database, rootId),
    getLinks: () =>
      client.database.selectFrom('link').selectAll().where('deleted', '=', false).execute(),
    addDependency: (fromTitle: string, toTitle: string) =>
      runOperation('createLink', {
        fromId: ids[fromTitle],
        toId: ids[toTitle],
        toRootId: rootId,
        kind: 'dependsOn',
      }),
    /** Returns the arguments that restore the item. */
    async deleteItem(title: string) {
      const itemIds = [ids[title]];
      const result = await runOperation('deleteItems', { itemIds });
      return { itemIds, deletionId: result.operationIds[0] };
    },
  };
}
