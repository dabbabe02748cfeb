import express from 'express';
import supertest from 'supertest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../server/src/mail/mailer.ts';
import { startHttpServer } from '../httpServer.ts';
import { assertPortsAvailable } from '../launcher/ports.ts';
import { startInbox } from '../standIns/inbox.ts';

test('a busy port is reported with the setting that changes it', async () => {
  const server = await startHttpServer(express());
  onTestFinished(server.stop);
  const port = Number(new URL(server.url).port);
  await expect(assertPortsAvailable('127.0.0.1', { DEV_API_PORT: port })).rejects.toThrow(
    `Port ${port} is in use by another program. Set DEV_API_PORT`,
  );
});

test('the inbox prints each code and shows its message as text', async () => {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  const message = { to: 'ana@example.com', subject: 'Your <b>code</b>', text: 'Use 042917.', html: '' };
  await createSmtpMailer(inbox.smtpUrl, 'hello@example.com').send(message);

  const { text: pageHtml } = await supertest(express().use(inbox.router)).get('/');
  expect(log).toHaveBeenCalledWith('Sign-in code for ana@example.com: 042917');
  expect(pageHtml).toContain('<code>042917</code>');
  expect(pageHtml).toContain('Your &lt;b&gt;code&lt;/b&gt;');
});
