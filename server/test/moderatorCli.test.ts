import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { parseModeratorCommand } from '../src/features/moderation/moderatorCommands.ts';
import { setUpTestServer } from './support/testServer.ts';

const SCRIPT_PATH = fileURLToPath(new URL('../src/moderatorCli.ts', import.meta.url));

const server = setUpTestServer();

const runCommand = async (...commandArguments: string[]) => parseModeratorCommand(commandArguments)(server.pool);
const runScript = (databaseUrl: string, ...commandArguments: string[]) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', SCRIPT_PATH, ...commandArguments], {
    env: { DATABASE_URL: databaseUrl },
  });

test('grant and revoke apply to an existing session', async () => {
  const member = await server.createMember({ handle: 'Noor' });
  await member.patch('/account', { isModerator: true }).expect(200);
  await member.get('/moderation/reports').expect(403);

  expect((await runScript(server.config.databaseUrl, 'grant', '@noor')).stdout).toBe('@Noor is a moderator\n');
  await member.get('/moderation/reports').expect(200);
  expect(await runCommand('list')).toBe('@Noor');

  expect(await runCommand('revoke', 'NOOR')).toBe('@Noor is not a moderator');
  await member.get('/moderation/reports').expect(403);
});

test('names an unknown handle, invalid arguments and a missing DATABASE_URL', async () => {
  await expect(runCommand('grant', 'no such member')).rejects.toThrow('No member has the handle "no such member"');
  await expect(runCommand('grant')).rejects.toThrow('Usage:');
  await expect(runScript('', 'list')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('DATABASE_URL is required'),
  });
});
