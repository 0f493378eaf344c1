import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  headerLines: string[];
  receivedAt: Date;
}

export interface SmtpMailbox {
  smtpUrl: string;
  port: number;
  /** Oldest first. */
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps every mail in memory. */
export async function startSmtpMailbox(port = 0): Promise<SmtpMailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      simpleParser(stream, { skipTextToHtml: true }).then((mail) => {
        mails.push({
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          headerLines: mail.headerLines.map(({ line }) => line),
          receivedAt: new Date(),
        });
        callback();
      }, callback);
    },
  });
  // A client that disconnects in the middle of a mail must not crash the mailbox.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${address.port}`,
    port: address.port,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
