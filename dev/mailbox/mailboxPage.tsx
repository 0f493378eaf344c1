import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { ReceivedMail } from './smtpMailbox';

const SHOWN_MAIL_COUNT = 100;
const REFRESH_SECONDS = 5;
const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 15px/20px system-ui, sans-serif }
  main { max-width: 600px; margin: 0 auto; padding: 16px }
  article { border-top: 1px solid #8b98a566; padding: 12px 0 }
  h1 { font-size: 20px } h2 { font-size: 18px; margin: 4px 0 }
  p { white-space: pre-wrap; overflow-wrap: anywhere }`;

function MailboxPage({ mails }: { mails: ReceivedMail[] }): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <meta httpEquiv="refresh" content={String(REFRESH_SECONDS)} />
        <title>Quadside dev mailbox</title>
        <style>{STYLE_SHEET}</style>
      </head>
      <body>
        <main>
          <h1>Dev mailbox</h1>
          {mails.length === 0 && <p>No mail yet. Sign up in the app and your code appears here.</p>}
          {mails.map((mail, index) => (
            <article key={index}>
              <small>
                To {mail.recipients.join(', ')} · {mail.receivedAt.toLocaleTimeString()}
              </small>
              <h2>{mail.subject}</h2>
              <p>{mail.text}</p>
            </article>
          ))}
        </main>
      </body>
    </html>
  );
}

/** Serves the newest of `mails` as a web page on loopback. */
export async function startMailboxPage(mails: ReceivedMail[], port: number): Promise<Server> {
  const server = createServer((_request, response) => {
    const newestMails = mails.slice(-SHOWN_MAIL_COUNT).reverse();
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(`<!doctype html>${renderToStaticMarkup(<MailboxPage mails={newestMails} />)}`);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
