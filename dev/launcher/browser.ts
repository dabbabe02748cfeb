import { spawn } from 'node:child_process';

const OPEN_COMMANDS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'open', win32: 'explorer' };

/** Opens `url` with `BROWSER` or the default browser. Does nothing outside a terminal, or if `BROWSER` is `none`. */
export function openInBrowser(url: string): void {
  const command = process.env.BROWSER || (OPEN_COMMANDS[process.platform] ?? 'xdg-open');
  if (command === 'none' || !process.stdout.isTTY) return;
  spawn(command, [url], { detached: true, stdio: 'ignore' })
    .on('error', () => console.log(`Open ${url} in a browser.`))
    .unref();
}
