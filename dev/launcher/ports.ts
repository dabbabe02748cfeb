import { once } from 'node:events';
import { createServer } from 'node:net';

/** Throws an error that names the setting to change if any of `portsBySetting` cannot be bound on `host`. */
export async function assertPortsAvailable(host: string, portsBySetting: Record<string, number>): Promise<void> {
  for (const [settingName, port] of Object.entries(portsBySetting)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      const problem = code === 'EADDRINUSE' ? 'is in use by another program' : `cannot be opened (${code})`;
      throw new Error(`Port ${port} ${problem}. Set ${settingName} to a free port, in the environment or in .env.`);
    }
    await once(server.close(), 'close');
  }
}
