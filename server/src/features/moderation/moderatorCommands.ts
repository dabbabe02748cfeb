import { handleSchema } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { queryOptionalRow, queryRows } from '../../database/queries.ts';

const USAGE = 'Usage: npm run moderator -- grant <handle> | revoke <handle> | list';

async function setModeratorFlag(database: Database, handle: string, isModerator: boolean): Promise<string> {
  const member = await queryOptionalRow<{ handle: string }>(
    database,
    'UPDATE users SET is_moderator = $2 WHERE lower(handle) = $1 RETURNING handle',
    [handleSchema.safeParse(handle).data?.toLowerCase(), isModerator],
  );
  if (!member) throw new Error(`No member has the handle "${handle}"`);
  return `@${member.handle} is ${isModerator ? 'a moderator' : 'not a moderator'}`;
}

async function listModerators(database: Database): Promise<string> {
  const members = await queryRows<{ handle: string }>(
    database,
    'SELECT handle FROM users WHERE is_moderator ORDER BY lower(handle)',
  );
  return members.map(({ handle }) => `@${handle}`).join('\n') || 'No moderators';
}

/** Returns a function that runs the command and resolves to its output. Throws the usage text for invalid arguments. */
export function parseModeratorCommand(commandArguments: string[]): (database: Database) => Promise<string> {
  const [name, handle] = commandArguments;
  if (name === 'list' && commandArguments.length === 1) return listModerators;
  if ((name === 'grant' || name === 'revoke') && handle && commandArguments.length === 2) {
    return (database) => setModeratorFlag(database, handle, name === 'grant');
  }
  throw new Error(USAGE);
}
