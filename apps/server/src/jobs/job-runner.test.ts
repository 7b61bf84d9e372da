import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { sql } from 'kysely';
import { buildDelete } from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { generateEmail } from '../../../../test/support/test-apis';
import { REFUSED_DOMAIN } from '../../../../test/support/test-mailbox';
import { waitUntil } from '../../../../test/support/wait-until';

const PAST_TIMESTAMP = '2020-01-01T00:00:00.000Z';

const fixture = setUpProtocolFixture();

/** Returns the id of the new share. */
async function inviteEmail(email: string): Promise<string> {
  const { owner, rootId } = fixture;
  const request = { email, role: 'view' } as const;
  const { shares } = await fixture.api.createShare(owner.session.token, rootId, request);
  return shares[0]?.id ?? '';
}

async function getJobs(): Promise<{ lastError: string | null }[]> {
  const query = sql<{ lastError: string | null }>`select last_error from graphile_worker.jobs`;
  return (await query.execute(fixture.server.database)).rows;
}

async function waitUntilQueueIsEmpty(): Promise<void> {
  await waitUntil('an empty job queue', async () => (await getJobs()).length === 0);
}

describe('an invite mail', () => {
  async function inviteDuringOutage(email: string): Promise<string> {
    fixture.server.mailbox.setAvailable(false);
    const shareId = await inviteEmail(email);
    await waitUntil('a failed job', async () => (await getJobs()).some((job) => job.lastError));
    return shareId;
  }

  test('is retried after an SMTP outage', async () => {
    const email = generateEmail();
    await inviteDuringOutage(email);

    fixture.server.mailbox.setAvailable(true);

    expect((await fixture.server.mailbox.takeMail(email)).text).toContain(`sign up as ${email}`);
  });

  test('is not sent after its share was revoked', async () => {
    const { server, owner, rootId } = fixture;
    const email = generateEmail();
    const shareId = await inviteDuringOutage(email);
    await fixture.api.revokeShare(owner.session.token, rootId, shareId);

    server.mailbox.setAvailable(true);
    await waitUntilQueueIsEmpty();

    expect(server.mailbox.getMails(email)).toEqual([]);
  });

  test('is not retried for a refused recipient', async () => {
    await inviteEmail(`pat@${REFUSED_DOMAIN}`);

    await expect(waitUntilQueueIsEmpty()).resolves.toBeUndefined();
  });

  test('is sent after the database connections were lost', async () => {
    const { server } = fixture;
    const email = generateEmail();
    await server.testDatabase.terminateConnections();
    await waitUntil('a healthy server', async () => (await fetch(`${server.url}/health`)).ok);

    await inviteEmail(email);

    expect((await server.mailbox.takeMail(email)).subject).toContain('Weekly');
  });
});

describe('the daily maintenance', () => {
  async function runMaintenanceJob(): Promise<void> {
    await sql`select graphile_worker.add_job('runDailyMaintenance')`.execute(
      fixture.server.database,
    );
    await waitUntilQueueIsEmpty();
  }

  test.each(['session', 'authAttempt', 'quotaCounter'] as const)(
    'deletes expired rows of %s',
    async (table) => {
      const { database } = fixture.server;
      await fixture.api.requestMagicLink(generateEmail());
      await database.updateTable(table).set({ expiresAt: PAST_TIMESTAMP }).execute();

      await runMaintenanceJob();

      expect(await database.selectFrom(table).select('expiresAt').execute()).toEqual([]);
    },
  );

  test('keeps an unexpired session', async () => {
    await runMaintenanceJob();

    expect(await fixture.owner.getLists()).toHaveLength(1);
  });

  test('purges an item deleted more than TRASH_RETENTION_DAYS ago', async () => {
    const { server, owner, rootId, itemId } = fixture;
    await owner.push(rootId, buildDelete(itemId));
    await server.database
      .updateTable('item')
      .set({ deletedAt: sql`now() - make_interval(days => ${TRASH_RETENTION_DAYS + 1})` })
      .where('id', '=', itemId)
      .execute();

    await runMaintenanceJob();

    expect(
      await server.database.selectFrom('item').select('id').where('id', '=', itemId).execute(),
    ).toEqual([]);
  });
});
