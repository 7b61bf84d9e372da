import { createTransport } from 'nodemailer';
import type { RenderedMail } from './render-mail';

// A sign-in request waits for the SMTP server, and the app gives that request 10 seconds.
const CONNECTION_TIMEOUT_MS = 3_000;
const RESPONSE_TIMEOUT_MS = 5_000;

export interface Mailer {
  /** Resolves when the SMTP server has accepted the mail. */
  sendMail(recipientEmail: string, mail: RenderedMail): Promise<void>;
  close(): void;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: RESPONSE_TIMEOUT_MS,
  });
  return {
    async sendMail(recipientEmail, mail) {
      await transport.sendMail({
        from,
        // The object form is never parsed as a list of addresses.
        to: { name: '', address: recipientEmail },
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...mail,
      });
    },
    close: () => transport.close(),
  };
}

/** Whether the SMTP server refused the recipient with a 5xx reply, so that a retry cannot succeed. */
export function isRecipientRefused(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
