import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** The mailbox refuses every recipient in this domain, as a mail server refuses an unknown one. */
export const REFUSED_DOMAIN = 'refused.example';

export interface ReceivedMail {
  recipientEmail: string;
  subject: string;
  text: string;
  html: string;
}

export interface TestMailbox {
  smtpUrl: string;
  /** Removes and returns the oldest mail to `recipientEmail`, waiting for one if necessary. */
  takeMail(recipientEmail: string): Promise<ReceivedMail>;
  /** The mails to `recipientEmail` that `takeMail` has not returned. */
  getMails(recipientEmail: string): ReceivedMail[];
  /** While `isAvailable` is false, every connection gets a 421 reply. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. */
export async function startTestMailbox(): Promise<TestMailbox> {
  const mails: ReceivedMail[] = [];
  const events = new EventEmitter();
  let isAvailable = true;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) => callback(isAvailable ? null : createSmtpError(421)),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith(`@${REFUSED_DOMAIN}`) ? createSmtpError(550) : null),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          mails.push({ recipientEmail: address, subject, text, html: html || '' });
        }
        events.emit('mail');
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  function getMails(recipientEmail: string): ReceivedMail[] {
    return mails.filter((mail) => mail.recipientEmail === recipientEmail);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    async takeMail(recipientEmail) {
      for (;;) {
        const [mail] = getMails(recipientEmail);
        if (mail) {
          mails.splice(mails.indexOf(mail), 1);
          return mail;
        }
        await once(events, 'mail');
      }
    },
    getMails,
    setAvailable(value) {
      isAvailable = value;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

export function getMailedCode(mail: ReceivedMail): string {
  return getFirstMatch(mail, /^ +(\d{6})$/m);
}

export function getMailedUrl(mail: ReceivedMail): string {
  return getFirstMatch(mail, /^(https?:\S+)$/m);
}

export function getMailedLinkToken(mail: ReceivedMail): string {
  return getFirstMatch(mail, /#token=(\S+)$/m);
}

function getFirstMatch(mail: ReceivedMail, pattern: RegExp): string {
  const match = pattern.exec(mail.text)?.[1];
  if (match === undefined) throw new Error(`mail "${mail.subject}" has no match for ${pattern}`);
  return match;
}

function createSmtpError(responseCode: number): Error {
  return Object.assign(new Error(`test mailbox replies ${responseCode}`), { responseCode });
}
