import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../../src/mail/mailer.ts';

interface SmtpServerOptions {
  port?: number;
  onMessage?: (message: MailMessage) => void;
}

export function extractSignInCode(message: MailMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}

/** Starts an SMTP server on the loopback interface that keeps each message in memory. */
export async function startSmtpServer({ port = 0, onMessage }: SmtpServerOptions = {}) {
  const messages: MailMessage[] = [];
  let isFailing = false;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) =>
      callback(isFailing ? Object.assign(new Error(`cannot deliver to ${address}`), { responseCode: 451 }) : null),
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text, html: html || '' };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects abruptly is reported as a server error; listen errors reject below.
  smtpServer.on('error', () => undefined);
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    getLatestCode(email: string): string {
      const message = messages.findLast(({ to }) => to === email.trim().toLowerCase());
      const code = message && extractSignInCode(message);
      if (!code) throw new Error(`no sign-in code was sent to ${email}`);
      return code;
    },
    setFailing(shouldFail: boolean): void {
      isFailing = shouldFail;
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
