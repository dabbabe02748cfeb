import { DEMO_HANDLES, getDemoEmail } from '../demoData/members.ts';
import type { DevSettings } from './settings.ts';

export function formatSummary({ appUrl, apiUrl, inboxUrl, expoGoUrl, isLan }: DevSettings, databaseName: string) {
  const otherHandles = DEMO_HANDLES.filter((handle) => handle !== 'maya' && handle !== 'noor');
  return `
Hemlore is running. Ctrl-C stops it.

  App        ${appUrl}
  Phone      ${isLan ? `${expoGoUrl} in Expo Go` : 'run "npm run dev -- --lan" and scan the QR code with Expo Go'}
  Inbox      ${inboxUrl}
  API        ${apiUrl}
  Database   ${databaseName}

Test logins. The sign-in code appears here and in the inbox.

  ${getDemoEmail('maya')}   a full closet with wears, a rotation and outfits
  ${getDemoEmail('noor')}   the moderator
  ${otherHandles.map(getDemoEmail).join(', ')}
  Any other address creates an empty account.
`;
}
