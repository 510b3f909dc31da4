import { z } from 'zod';
import { parseVariableGroup, type Environment } from '../config.ts';
import type { AiClient } from './AiClient.ts';
import { createChatCompletionsClient } from './chatCompletionsClient.ts';

const configSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' }),
  AI_MODEL: z.string(),
  AI_API_KEY: z.string().optional(),
  AI_TOKEN_LIMIT_FIELD: z
    .enum(['max_completion_tokens', 'max_tokens'])
    .default('max_completion_tokens'),
  AI_MAX_OUTPUT_TOKENS: z.coerce.number().int().positive().default(8000),
});

/** Returns null when the environment configures no AI provider. */
export function createAiClient(environment: Environment): AiClient | null {
  const config = parseVariableGroup(configSchema, environment);
  if (!config) return null;

  const url = new URL(config.AI_BASE_URL);
  url.pathname = url.pathname.replace(/\/*$/, '/chat/completions');
  return createChatCompletionsClient({
    url,
    apiKey: config.AI_API_KEY,
    model: config.AI_MODEL,
    tokenLimitField: config.AI_TOKEN_LIMIT_FIELD,
    maxOutputTokens: config.AI_MAX_OUTPUT_TOKENS,
  });
}
