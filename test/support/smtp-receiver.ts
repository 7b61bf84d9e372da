import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './wait-until';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  html: string;
}

export interface SmtpReceiver {
  smtpUrl: string;
  /** Every mail received so far, oldest first. */
  mails: ReceivedMail[];
  /** Waits for the oldest mail to `email` that no earlier call returned. */
  waitForMail(email: string): Promise<ReceivedMail>;
  /** While false, connections are refused with a 421 reply. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

export async function startSmtpReceiver(): Promise<SmtpReceiver> {
  const mails: ReceivedMail[] = [];
  const returnedMails = new Set<ReceivedMail>();
  let isAcceptingConnections = true;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      if (isAcceptingConnections) callback();
      else callback(Object.assign(new Error('Service unavailable'), { responseCode: 421 }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address);
        mails.push({ to, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  // A sender that stops mid-transfer resets its connection.
  server.on('error', () => {});
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    async waitForMail(email) {
      const mail = await waitUntil(`a mail to ${email}`, () =>
        mails.find((candidate) => candidate.to.includes(email) && !returnedMails.has(candidate)),
      );
      returnedMails.add(mail);
      return mail;
    },
    setAvailable(isAvailable) {
      isAcceptingConnections = isAvailable;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
