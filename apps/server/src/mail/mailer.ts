import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../config';
import type { RenderedMail } from './render-mail';

// A sign-in request waits for the SMTP server, and the app gives that request 10 seconds.
const CONNECTION_TIMEOUT_MS = 3_000;
const RESPONSE_TIMEOUT_MS = 5_000;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Holds codes only, because the text of an SMTP reply can quote the recipient's address. */
export class MailError extends Error {
  /** The SMTP server refused the recipient with a 5xx reply, so a retry cannot succeed. */
  readonly isRecipientRefused: boolean;

  constructor({ code, command, responseCode }: SmtpFailure) {
    super(`SMTP failed with code ${code}, command ${command}, responseCode ${responseCode}`);
    this.name = 'MailError';
    this.isRecipientRefused = command === 'RCPT TO' && (responseCode ?? 0) >= 500;
  }
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted the mail. Rejects with `MailError`. */
  sendMail(recipientEmail: string, mail: RenderedMail): Promise<void>;
  close(): void;
}

export function createMailer({ smtpUrl, mailFrom }: ServerConfig, log: FastifyBaseLogger): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: RESPONSE_TIMEOUT_MS,
  });
  return {
    async sendMail(recipientEmail, mail) {
      try {
        await transport.sendMail({
          from: mailFrom,
          // The object form is never parsed as a list of addresses.
          to: { name: '', address: recipientEmail },
          headers: { 'Auto-Submitted': 'auto-generated' },
          ...mail,
        });
      } catch (error) {
        const mailError = new MailError(error as SmtpFailure);
        log.warn({ err: mailError }, 'A mail was not sent');
        throw mailError;
      }
    },
    close: () => transport.close(),
  };
}
