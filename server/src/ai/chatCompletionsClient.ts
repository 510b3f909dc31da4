import { z } from 'zod';
import type { AiClient, AiRequest } from './AiClient.ts';
import { AiError } from './AiError.ts';
import { postToProvider, type ProviderEndpoint } from './postToProvider.ts';

interface ChatCompletionsOptions extends ProviderEndpoint {
  model: string;
  tokenLimitField: 'max_completion_tokens' | 'max_tokens';
  maxOutputTokens: number;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
type Choice = z.output<typeof choiceSchema>;

const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function createUserContent({ userText, jpegImage }: AiRequest): string | object[] {
  if (!jpegImage) return userText;
  const url = `data:image/jpeg;base64,${jpegImage.toString('base64')}`;
  return [
    { type: 'text', text: userText },
    { type: 'image_url', image_url: { url } },
  ];
}

async function requestChoice(
  options: ChatCompletionsOptions,
  request: AiRequest,
  tokenLimit: number,
): Promise<Choice> {
  const { $schema, ...schema } = z.toJSONSchema(request.outputSchema);
  // Some providers do not enforce response_format, so the prompt states the schema too.
  const instructions = `${request.instructions}\n\nAnswer with one JSON object and no Markdown. Its JSON Schema is:\n${JSON.stringify(schema)}`;
  const body = {
    model: options.model,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: createUserContent(request) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: request.schemaName, strict: true, schema },
    },
    [options.tokenLimitField]: tokenLimit,
  };

  const completion = completionSchema.safeParse(
    await postToProvider(options, body, request.signal),
  );
  if (!completion.success) throw new AiError('ai_unavailable', completion.error);
  return completion.data.choices[0];
}

function parseChoice({ finish_reason: finishReason, message }: Choice): unknown {
  if (message.refusal || finishReason === 'content_filter') throw new AiError('ai_refused');
  if (!message.content || finishReason === 'length') throw new AiError('ai_invalid_output');
  try {
    return JSON.parse(message.content);
  } catch (error) {
    throw new AiError('ai_invalid_output', error);
  }
}

/** Returns a client of an OpenAI-compatible chat completions endpoint. */
export function createChatCompletionsClient(options: ChatCompletionsOptions): AiClient {
  return {
    async generateJson(request) {
      const choice = await requestChoice(options, request, options.maxOutputTokens);
      if (choice.finish_reason !== 'length') return parseChoice(choice);
      return parseChoice(await requestChoice(options, request, options.maxOutputTokens * 2));
    },
  };
}
