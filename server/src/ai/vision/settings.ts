import { homedir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const directorySchema = z.string().transform((directory) => path.resolve(directory));

export const visionSettingsSchema = z.object({
  visionModel: z
    .string()
    .regex(/^[\w.-]+\/[\w.-]+$/, 'must be a huggingface.co repository name')
    .default('Xenova/siglip-base-patch16-224'),
  visionModelRevision: z.string().default('main'),
  /** When set, the model loads from this directory and nothing is downloaded. */
  visionModelDirectory: directorySchema.optional(),
  visionThreadCount: z.coerce.number().int().min(1).default(2),
  modelCacheDirectory: directorySchema.default(() => path.join(homedir(), '.cache', 'hemlore')),
});
export type VisionSettings = z.output<typeof visionSettingsSchema>;
