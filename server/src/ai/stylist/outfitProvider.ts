import { MAX_SUGGESTED_OUTFIT_COUNT } from '@hemlore/contract';
import type { VisionProvider } from '../visionProvider.ts';
import type { ChatModel } from '../chat/chatModel.ts';
import { CHAT_SHORTLIST_OUTFIT_COUNT, requestChatOutfits } from '../chat/chatOutfits.ts';
import { createOccasionResolver } from './occasionResolver.ts';
import { describeOutfit } from './outfitDescription.ts';
import type { OutfitProvider } from './outfitRequest.ts';
import { searchOutfits } from './outfitSearch.ts';
import { buildStyleTarget } from './pieceScoring.ts';

/** Uses `chatModel` only for callers who have consented, and the built-in generator for all others. */
export function createOutfitProvider(
  visionProvider: Pick<VisionProvider, 'embedTexts'>,
  chatModel?: ChatModel,
): OutfitProvider {
  const resolveOccasion = createOccasionResolver(visionProvider);
  return {
    async generateOutfits(request) {
      const target = buildStyleTarget(request, await resolveOccasion(request.occasion, request.signal));
      const usesChatModel = chatModel !== undefined && request.hasAiConsent;
      const maxCount = usesChatModel ? CHAT_SHORTLIST_OUTFIT_COUNT : MAX_SUGGESTED_OUTFIT_COUNT;
      const combinations = await searchOutfits(request, target, maxCount);
      const outfits = combinations.map((pieces, index) => describeOutfit(pieces, target, index));
      return usesChatModel && outfits.length > 0 ? requestChatOutfits(chatModel, request, outfits) : outfits;
    },
  };
}
