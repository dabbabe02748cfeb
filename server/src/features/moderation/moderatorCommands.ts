import { handleSchema } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { listModerators, setModeratorFlag } from './repository.ts';

const USAGE = 'Usage: npm run moderator -- grant <handle> | revoke <handle> | list';

async function changeModeratorRole(database: Database, handle: string, isModerator: boolean): Promise<string> {
  const validHandle = handleSchema.safeParse(handle).data;
  const member = validHandle && (await setModeratorFlag(database, validHandle, isModerator));
  if (!member) throw new Error(`No member has the handle "${handle}"`);
  return `@${member.handle} is ${isModerator ? 'a moderator' : 'not a moderator'}`;
}

async function formatModeratorList(database: Database): Promise<string> {
  return (await listModerators(database)).map(({ handle }) => `@${handle}`).join('\n') || 'No moderators';
}

/** Returns a function that runs the command and resolves to its output. Throws the usage text for invalid arguments. */
export function parseModeratorCommand(commandArguments: string[]): (database: Database) => Promise<string> {
  const [name, handle] = commandArguments;
  if (name === 'list' && commandArguments.length === 1) return formatModeratorList;
  if ((name === 'grant' || name === 'revoke') && handle && commandArguments.length === 2) {
    return (database) => changeModeratorRole(database, handle, name === 'grant');
  }
  throw new Error(USAGE);
}
