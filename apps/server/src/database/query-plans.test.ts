import { selectSubtreeIds } from '@planner/core/model/tree-queries';
import { sql } from 'kysely';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();

test('finds children by index lookup when all items have the same parent', async () => {
  const { server, owner, rootId } = fixture;
  await owner.createItems(rootId, 2_000);
  await sql`analyze item`.execute(server.database);

  const { rows } = await sql`explain ${selectSubtreeIds([rootId])}`.execute(server.database);

  expect(JSON.stringify(rows)).toContain('Index Cond: (parent_id = subtree');
});
