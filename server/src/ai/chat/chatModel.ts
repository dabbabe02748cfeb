import OpenAI from 'openai';
import { z } from 'zod';

export interface ChatModelSettings {
  /** The base URL of an OpenAI-compatible API, such as `http://localhost:11434/v1`. */
  url: string;
  name: string;
  apiKey: string | undefined;
}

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

const MAX_RESPONSE_TOKEN_COUNT = 700;

export function createChatModel({ url, name, apiKey }: ChatModelSettings): ChatModel {
  // The client requires a key; servers without authentication ignore its value.
  const client = new OpenAI({ baseURL: url, apiKey: apiKey ?? 'none', maxRetries: 0 });
  return {
    async requestJson({ instructions, content, responseSchema, signal }) {
      const completion = await client.chat.completions.create(
        {
          model: name,
          max_tokens: MAX_RESPONSE_TOKEN_COUNT,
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
