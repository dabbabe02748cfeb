import { z } from 'zod';

export const chatSettingsSchema = z.object({
  /** The base URL of an OpenAI-compatible API, including a path such as `/v1`. */
  chatModelUrl: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  chatModelName: z.string().optional(),
  chatModelApiKey: z.string().optional(),
});
export type ChatSettings = z.output<typeof chatSettingsSchema>;

export function checkChatSettings(settings: ChatSettings, context: z.RefinementCtx): void {
  if (!settings.chatModelUrl && !settings.chatModelName && !settings.chatModelApiKey) return;
  for (const key of ['chatModelUrl', 'chatModelName'] as const) {
    if (!settings[key]) context.addIssue({ code: 'custom', path: [key], message: 'is required' });
  }
}
