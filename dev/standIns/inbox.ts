import escapeHtml from 'escape-html';
import { Router } from 'express';
import type { MailMessage } from '../../server/src/mail/mailer.ts';
import { extractSignInCode, startSmtpServer } from '../../server/test/support/smtpServer.ts';
import { renderPage } from './page.ts';

const MAX_DISPLAYED_MESSAGE_COUNT = 30;

function renderMessage(message: MailMessage): string {
  const { to, subject, text } = message;
  return `<article><h2>${escapeHtml(to)}</h2><code>${extractSignInCode(message) ?? ''}</code>
    <details><summary>${escapeHtml(subject)}</summary><pre>${escapeHtml(text)}</pre></details></article>`;
}

function renderInbox(messages: MailMessage[]): string {
  const messagesHtml = messages.slice(-MAX_DISPLAYED_MESSAGE_COUNT).reverse().map(renderMessage).join('');
  return renderPage(
    'Inbox',
    `<p>Every e-mail that the development server sends arrives here, newest first.</p>
    ${messagesHtml || '<article>No messages yet. Ask for a sign-in code in the app.</article>'}
    <script>
      setInterval(async () => {
        const messages = await (await fetch('/messages')).json();
        if (messages.length !== ${messages.length}) location.reload();
      }, 1500);
    </script>`,
  );
}

/** Starts a local SMTP server that prints sign-in codes. `router` serves its messages as a page and as JSON. */
export async function startInbox() {
  const smtpServer = await startSmtpServer({
    onMessage: (message) => console.log(`Sign-in code for ${message.to}: ${extractSignInCode(message)}`),
  });
  const router = Router()
    .get('/', (_request, response) => response.send(renderInbox(smtpServer.messages)))
    .get('/messages', (_request, response) => response.json(smtpServer.messages));
  return { smtpUrl: smtpServer.url, router, stop: smtpServer.stop };
}
