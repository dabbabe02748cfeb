import { compactText, garmentFieldsSchema } from '@hemlore/contract';
import { z } from 'zod';
import type { ChatModel } from './chatModel.ts';

/** Leaves time to return the other suggestions within the autofill timeout. */
const LABEL_TIMEOUT_MS = 8000;

const INSTRUCTIONS =
  'Transcribe the text on any label or logo of the garment in the photo as labelText, and give the brand that this text names. Use empty strings when no text is legible. Never guess a brand from the style.';
const labelSchema = z.object({ labelText: z.string(), brand: garmentFieldsSchema.shape.brand.unwrap() });

/** Returns the brand on the garment's label, or `null` unless the transcribed label contains it. */
export async function readBrandLabel(chatModel: ChatModel, photo: Buffer, signal: AbortSignal): Promise<string | null> {
  const { labelText, brand } = await chatModel.requestJson({
    instructions: INSTRUCTIONS,
    content: [{ type: 'image_url', image_url: { url: `data:image/jpeg;base64,${photo.toString('base64')}` } }],
    responseSchema: labelSchema,
    signal: AbortSignal.any([signal, AbortSignal.timeout(LABEL_TIMEOUT_MS)]),
  });
  const brandKey = compactText(brand);
  return brandKey !== '' && compactText(labelText).includes(brandKey) ? brand : null;
}
