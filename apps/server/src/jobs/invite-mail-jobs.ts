import { sql } from 'kysely';
import { OPEN_APP_PATH } from '../auth/link-page';
import { consumeQuota } from '../auth/quotas';
import type { ServerConfig } from '../config';
import type { ServerDatabase } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { renderGroupInviteMail, renderListInviteMail } from '../mail/invite-mails';
import { MailError, type Mailer } from '../mail/mailer';
import type { RenderedMail } from '../mail/render-mail';

// A payload holds an id only. The job reads the current rows, so it skips a withdrawn invite, and
// the queue stores no address or title.
export type InviteMailJob =
  | { task: 'sendListInvite'; payload: { shareId: string } }
  | { task: 'sendGroupInvite'; payload: { memberId: string } };

/** Queues `job` with the transaction. Throws a 429 `HttpError` past `config.invitesPerDay`. */
export async function enqueueInviteMail(
  transaction: ServerDatabase,
  config: ServerConfig,
  inviterId: string,
  job: InviteMailJob,
): Promise<void> {
  const inviter = await transaction
    .selectFrom('userAccount')
    .select('email')
    .where('id', '=', inviterId)
    .executeTakeFirstOrThrow();
  const quota = {
    name: 'invites',
    limit: config.invitesPerDay,
    windowMinutes: 24 * 60,
    message: `You can invite up to ${config.invitesPerDay} people a day. Try again tomorrow.`,
  };
  await consumeQuota(transaction, quota, inviter.email);
  await sql`select graphile_worker.add_job(${job.task}, ${JSON.stringify(job.payload)})`.execute(
    transaction,
  );
}

export async function sendListInvite(
  { config, database }: ServerDependencies,
  mailer: Mailer,
  shareId: string,
): Promise<void> {
  const invite = await database
    .selectFrom('share')
    .innerJoin('item as root', 'root.id', 'share.rootId')
    .innerJoin('userAccount as inviter', 'inviter.id', 'root.ownerId')
    .leftJoin('userAccount as grantee', 'grantee.id', 'share.granteeUserId')
    .select([
      'root.title',
      'share.role',
      'inviter.displayName as inviterName',
      'inviter.email as inviterEmail',
      sql<string>`coalesce(grantee.email, share.invite_email)`.as('recipientEmail'),
      sql<boolean>`grantee.id is not null`.as('hasAccount'),
    ])
    .where('share.id', '=', shareId)
    .where('share.status', '<>', 'revoked')
    .where('root.deleted', '=', false)
    .executeTakeFirst();
  if (!invite) return;

  const invitation = { ...invite, appUrl: `${config.publicUrl}${OPEN_APP_PATH}` };
  const mail = renderListInviteMail(invitation, invite.title, invite.role);
  await sendUnlessRefused(mailer, invite.recipientEmail, mail);
}

export async function sendGroupInvite(
  { config, database }: ServerDependencies,
  mailer: Mailer,
  memberId: string,
): Promise<void> {
  const invite = await database
    .selectFrom('groupMember')
    .innerJoin('userGroup', 'userGroup.id', 'groupMember.groupId')
    .innerJoin('userAccount as inviter', 'inviter.id', 'userGroup.ownerId')
    .leftJoin('userAccount as member', 'member.id', 'groupMember.userId')
    .select([
      'userGroup.name',
      'inviter.displayName as inviterName',
      'inviter.email as inviterEmail',
      sql<string>`coalesce(member.email, group_member.invite_email)`.as('recipientEmail'),
      sql<boolean>`member.id is not null`.as('hasAccount'),
    ])
    .where('groupMember.id', '=', memberId)
    .executeTakeFirst();
  if (!invite) return;

  const invitation = { ...invite, appUrl: `${config.publicUrl}${OPEN_APP_PATH}` };
  const mail = renderGroupInviteMail(invitation, invite.name);
  await sendUnlessRefused(mailer, invite.recipientEmail, mail);
}

/** Rejects, so that the job is retried, unless the SMTP server refused the recipient permanently. */
async function sendUnlessRefused(mailer: Mailer, email: string, mail: RenderedMail): Promise<void> {
  try {
    await mailer.sendMail(email, mail);
  } catch (error) {
    if (!(error instanceof MailError && error.isRecipientRefused)) throw error;
  }
}
