import type { ModelStatus } from '../../server/src/ai/visionProvider.ts';
import type { VisionSettings } from '../../server/src/ai/vision/settings.ts';
import { startVisionProvider } from '../../server/src/ai/vision/startVisionProvider.ts';
import { createLogger } from '../../server/src/logger.ts';
import { createPixelVisionProvider } from './pixelVision.ts';

const STATUS_POLL_INTERVAL_MS = 2000;

function formatStatus(status: ModelStatus): string {
  if (status.state === 'ready') return 'The vision model is ready. Autofill, Stylist and Image Match now use it.';
  const summary =
    status.state === 'loading' ? `loading (${Math.floor(status.progress * 5) * 20}%)` : 'unavailable (see docs/ai.md)';
  return `The vision model is ${summary}. A simple pixel-based stand-in answers meanwhile.`;
}

/** Starts the real model, and routes calls to the pixel stand-in whenever it is not ready. */
export function startVisionWithFallback(settings: VisionSettings): ReturnType<typeof startVisionProvider> {
  const modelProvider = startVisionProvider(settings, createLogger(process.env.LOG_LEVEL ? 'info' : 'error'));
  const pixelProvider = createPixelVisionProvider();
  const selectProvider = () => (modelProvider.getModelStatus().state === 'ready' ? modelProvider : pixelProvider);

  const printedMessages = new Set<string>();
  const statusTimer = setInterval(() => {
    const message = formatStatus(modelProvider.getModelStatus());
    if (!printedMessages.has(message)) console.log(message);
    printedMessages.add(message);
  }, STATUS_POLL_INTERVAL_MS);

  return {
    ...modelProvider,
    getModelStatus: () => selectProvider().getModelStatus(),
    embedImage: (photo, options) => selectProvider().embedImage(photo, options),
    suggestPieceDetails: (request) => selectProvider().suggestPieceDetails(request),
    close() {
      clearInterval(statusTimer);
      return modelProvider.close();
    },
  };
}
