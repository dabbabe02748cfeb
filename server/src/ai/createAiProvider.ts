import type { Logger } from 'pino';
import type { VisionProvider } from './visionProvider.ts';
import type { ChatModel } from './chat/chatModel.ts';
import { readBrandLabel } from './chat/labelReader.ts';
import { createOutfitProvider } from './stylist/outfitProvider.ts';
import type { OutfitProvider } from './stylist/outfitRequest.ts';

export type AiProvider = VisionProvider & OutfitProvider;

/** Combines the vision model, the outfit generator and the operator's optional chat model. */
export function createAiProvider(
  visionProvider: VisionProvider,
  chatModel: ChatModel | undefined,
  logger: Logger,
): AiProvider {
  return {
    ...visionProvider,
    ...createOutfitProvider(visionProvider, chatModel),

    async suggestPieceDetails(request) {
      const suggestion = await visionProvider.suggestPieceDetails(request);
      if (!chatModel || !request.hasAiConsent) return suggestion;
      try {
        return { ...suggestion, brand: await readBrandLabel(chatModel, request.photo, request.signal) };
      } catch (error) {
        logger.warn({ err: error }, 'readBrandLabel failed; returning the suggestion without a brand');
        return suggestion;
      }
    },
  };
}
