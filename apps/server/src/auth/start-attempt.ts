import {
  CODE_LIFETIME_MINUTES,
  type AuthAttempt,
  type SignUpRequest,
} from '@planner/core/protocol/auth';
import { sql } from 'kysely';
import { generateToken, hashToken } from '../access/sessions';
import { findUserByEmail } from '../account/users';
import type { ServerConfig } from '../config';
import type { AuthAttemptRow } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import {
  renderExistingAccountMail,
  renderMagicLinkMail,
  renderSignUpMail,
} from '../mail/auth-mails';
import { MailError, type Mailer } from '../mail/mailer';
import type { RenderedMail } from '../mail/render-mail';
import { getMagicLinkUrl } from './link-page';
import { hashNewPassword } from './passwords';
import { consumeQuota, refundQuota, type Quota } from './quotas';
import { generateCode, hashSecret } from './secrets';

// Both functions do the same work and give the same response whether or not the address has an
// account.

export interface AuthDependencies extends ServerDependencies {
  mailer: Mailer;
}

interface AttemptDraft {
  fields: Pick<AuthAttemptRow, 'email' | 'displayName' | 'passwordHash' | 'linkTokenHash'>;
  mailQuota: Quota;
  renderMail: (code: string) => RenderedMail;
}

/**
 * The mail has a code and no link. A link works without the attempt's secret, so the address's
 * owner could complete a stranger's sign-up, and the stranger would know the password.
 */
export async function startSignUp(
  dependencies: AuthDependencies,
  { email, displayName, password }: SignUpRequest,
): Promise<AuthAttempt> {
  const passwordHash = await hashNewPassword(password, email, 'password');
  const existingUser = await findUserByEmail(dependencies.database, email);
  return startAttempt(dependencies, {
    fields: { email, displayName, passwordHash, linkTokenHash: null },
    mailQuota: createMailQuota('signUpMails', dependencies.config),
    renderMail: existingUser ? renderExistingAccountMail : renderSignUpMail,
  });
}

/** Earlier links stay valid, so a stranger's request cannot cancel the owner's. */
export function startMagicLink(
  dependencies: AuthDependencies,
  email: string,
): Promise<AuthAttempt> {
  const linkToken = generateToken();
  const linkUrl = getMagicLinkUrl(dependencies.config.publicUrl, linkToken);
  return startAttempt(dependencies, {
    fields: { email, displayName: null, passwordHash: null, linkTokenHash: hashToken(linkToken) },
    mailQuota: createMailQuota('magicLinkMails', dependencies.config),
    renderMail: (code) => renderMagicLinkMail(code, linkUrl),
  });
}

async function startAttempt(
  { database, mailer }: AuthDependencies,
  { fields, mailQuota, renderMail }: AttemptDraft,
): Promise<AuthAttempt> {
  await consumeQuota(database, mailQuota, fields.email);
  const attemptSecret = generateToken();
  const code = generateCode();
  await database
    .insertInto('authAttempt')
    .values({
      ...fields,
      secretHash: hashToken(attemptSecret),
      codeHash: await hashSecret(code),
      expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
    })
    .execute();

  try {
    await mailer.sendMail(fields.email, renderMail(code));
  } catch (error) {
    await refundQuota(database, mailQuota, fields.email);
    throw error instanceof MailError ? convertMailError(error) : error;
  }
  return { attemptSecret };
}

function createMailQuota(name: string, config: ServerConfig): Quota {
  return {
    name,
    limit: config.authMailsPerHour,
    windowMinutes: 60,
    message:
      "We've already sent several mails to this address. Check your inbox, or try again in an hour.",
  };
}

function convertMailError(error: MailError): HttpError {
  if (error.isRecipientRefused) {
    return new HttpError(400, {
      code: 'recipientRefused',
      message: "We can't send mail to that address. Check its spelling.",
      field: 'email',
    });
  }
  return new HttpError(503, {
    code: 'mailUnavailable',
    message: "We can't send mail right now. Try again in a few minutes.",
  });
}
