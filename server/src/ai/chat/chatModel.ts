import OpenAI from 'openai';
import { z } from 'zod';
import type { ChatSettings } from './settings.ts';

interface JsonRequest<Schema extends z.ZodType> {
  instructions: string;
  content: string | OpenAI.ChatCompletionContentPart[];
  responseSchema: Schema;
  signal: AbortSignal;
}

export interface ChatModel {
  /** Rejects unless the model's reply is JSON that matches `responseSchema`. */
  requestJson<Schema extends z.ZodType>(request: JsonRequest<Schema>): Promise<z.output<Schema>>;
}

/** Includes the tokens that a reasoning model generates before its reply. */
const MAX_RESPONSE_TOKEN_COUNT = 2000;

/** Returns `undefined` when no chat model is configured. */
export function createChatModel({ chatModelUrl, chatModelName, chatModelApiKey }: ChatSettings): ChatModel | undefined {
  if (!chatModelUrl || !chatModelName) return undefined;
  // The client requires a key; servers without authentication ignore its value.
  const client = new OpenAI({ baseURL: chatModelUrl, apiKey: chatModelApiKey ?? 'none', maxRetries: 0 });
  return {
    async requestJson({ instructions, content, responseSchema, signal }) {
      const completion = await client.chat.completions.create(
        {
          model: chatModelName,
          max_completion_tokens: MAX_RESPONSE_TOKEN_COUNT,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'response', strict: true, schema: z.toJSONSchema(responseSchema) },
          },
        },
        { signal },
      );
      return responseSchema.parse(JSON.parse(completion.choices[0]?.message.content ?? ''));
    },
  };
}
