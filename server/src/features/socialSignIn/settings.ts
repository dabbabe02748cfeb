import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

/** Parses a P-256 key in PEM format, whose line breaks may be written as `\n`. */
function parseSigningKey(pem: string): KeyObject | undefined {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : undefined;
  } catch {
    return undefined;
  }
}

export const socialSignInSettingsSchema = z.object({
  appRedirectUris: z
    .string()
    .transform((text) => text.split(',').map((uri) => uri.trim()))
    .refine((uris) => uris.every((uri) => URL.canParse(uri)), 'must be a comma-separated list of URLs')
    .default(['hemlore://sign-in']),
  googleClientId: z.string().optional(),
  googleClientSecret: z.string().optional(),
  appleClientId: z.string().optional(),
  appleTeamId: z.string().optional(),
  appleKeyId: z.string().optional(),
  applePrivateKey: z
    .string()
    .transform(parseSigningKey)
    .refine(Boolean, { error: 'must be the text of a .p8 file', abort: true })
    .optional(),
});
export type SocialSignInSettings = z.output<typeof socialSignInSettingsSchema>;

const PROVIDER_SETTING_GROUPS = [
  ['googleClientId', 'googleClientSecret'],
  ['appleClientId', 'appleTeamId', 'appleKeyId', 'applePrivateKey'],
] as const;

/** Reports each missing setting of a provider that is partly configured. */
export function checkProviderSettings(settings: SocialSignInSettings, context: z.RefinementCtx): void {
  for (const settingNames of PROVIDER_SETTING_GROUPS) {
    const missingNames = settingNames.filter((name) => settings[name] === undefined);
    if (missingNames.length === settingNames.length) continue;
    for (const name of missingNames) context.addIssue({ code: 'custom', path: [name], message: 'is required' });
  }
}
