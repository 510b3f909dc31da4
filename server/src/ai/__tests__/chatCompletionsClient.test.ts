import { EQUIPMENT_TYPES, mealDraftSchema } from '@evenstep/core';
import { describe, expect, it } from 'vitest';
import {
  createCompletionResponder,
  createErrorResponder,
  startAiProviderServer,
} from '../../../test/aiProviderServer.ts';
import { createAiClient } from '../createAiClient.ts';
import { createPlanPrompt } from '../planPrompt.ts';

const SUCCESS = createCompletionResponder({ content: '{"items":[]}' });
const TRUNCATION = createCompletionResponder({ content: '{"items":[' }, 'length');

const createRateLimitResponder = (retryAfter) =>
  createErrorResponder(429, { code: 'rate_limit_exceeded' }, { 'retry-after': retryAfter });

function createRequest(overrides = {}) {
  return {
    instructions: 'Estimate the meal.',
    userText: 'Two eggs',
    schemaName: 'meal_draft',
    outputSchema: mealDraftSchema,
    signal: new AbortController().signal,
    ...overrides,
  };
}

async function captureRequest(overrides = {}, environment = {}) {
  const { aiClient, requests } = await startAiProviderServer([SUCCESS], environment);
  await aiClient.generateJson(createRequest(overrides));
  return requests[0];
}

describe('createAiClient', () => {
  it('returns null without variables', () => {
    expect(createAiClient({})).toBeNull();
  });

  it.each([
    [{ AI_MODEL: 'model', AI_API_KEY: 'key' }, 'Missing environment variable AI_BASE_URL'],
    [{ AI_BASE_URL: 'http://127.0.0.1/v1' }, 'Missing environment variable AI_MODEL'],
    [
      { AI_BASE_URL: 'localhost:11434', AI_MODEL: 'model' },
      'Invalid environment variable AI_BASE_URL',
    ],
  ])('rejects %j', (environment, expectedMessage) => {
    expect(() => createAiClient(environment)).toThrow(expectedMessage);
  });
});

describe('the request', () => {
  it('has a strict schema, and neither a temperature nor a key by default', async () => {
    const { headers, body } = await captureRequest();

    expect(headers.authorization).toBeUndefined();
    expect(body).toEqual({
      model: 'test-model',
      max_completion_tokens: 8000,
      messages: [
        { role: 'system', content: expect.stringMatching(/^Estimate the meal\..*"proteinG"/s) },
        { role: 'user', content: 'Two eggs' },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'meal_draft',
          strict: true,
          schema: expect.objectContaining({ required: ['items'], additionalProperties: false }),
        },
      },
    });
  });

  it('has the configured key and token limit', async () => {
    const environment = {
      AI_API_KEY: 'key-1',
      AI_TOKEN_LIMIT_FIELD: 'max_tokens',
      AI_MAX_OUTPUT_TOKENS: '2000',
    };

    expect(await captureRequest({}, environment)).toMatchObject({
      headers: { authorization: 'Bearer key-1' },
      body: { max_tokens: 2000 },
    });
  });

  it('has a photo as a JPEG data URI', async () => {
    const { body } = await captureRequest({ jpegImage: Buffer.from('abc') });

    expect(body.messages[1].content[1]).toEqual({
      type: 'image_url',
      image_url: { url: 'data:image/jpeg;base64,YWJj' },
    });
  });

  it.each([
    ['a meal', {}],
    [
      'a plan',
      createPlanPrompt({ fitnessLevel: 'advanced', location: 'gym', equipment: EQUIPMENT_TYPES }),
    ],
  ])('for %s has no numeric or length limit in its schema', async (_title, overrides) => {
    const { body } = await captureRequest(overrides);

    expect(JSON.stringify(body.response_format)).not.toMatch(/"(min|max)(imum|Items|Length)"/);
  });
});

describe('a retry', () => {
  it('doubles the token limit after truncated output', async () => {
    const { aiClient, requests } = await startAiProviderServer([TRUNCATION, SUCCESS]);

    expect(await aiClient.generateJson(createRequest())).toEqual({ items: [] });
    expect(requests.map(({ body }) => body.max_completion_tokens)).toEqual([8000, 16_000]);
  });

  it('follows a rate limit that has no Retry-After', async () => {
    const { aiClient } = await startAiProviderServer([createErrorResponder(429), SUCCESS]);

    expect(await aiClient.generateJson(createRequest())).toEqual({ items: [] });
  });
});

describe('a failure', () => {
  it.each([
    ['a refusal', createCompletionResponder({ refusal: 'No.' }), 'ai_refused', 1],
    ['a content filter', createCompletionResponder({}, 'content_filter'), 'ai_refused', 1],
    ['empty content', createCompletionResponder({ content: '' }), 'ai_invalid_output', 1],
    ['prose', createCompletionResponder({ content: 'Eggs!' }), 'ai_invalid_output', 1],
    ['repeated truncation', TRUNCATION, 'ai_invalid_output', 2],
    ['a repeated rate limit', createRateLimitResponder('0'), 'ai_busy', 3],
    ['a long Retry-After', createRateLimitResponder('120'), 'ai_busy', 1],
    [
      'a quota code',
      createErrorResponder(429, { code: 'insufficient_quota' }),
      'ai_unavailable',
      1,
    ],
    [
      'a quota type',
      createErrorResponder(429, { type: 'insufficient_quota' }),
      'ai_unavailable',
      1,
    ],
    ['a 401', createErrorResponder(401), 'ai_unavailable', 1],
    ['a 500', createErrorResponder(500), 'ai_unavailable', 1],
    ['a redirect', (reply) => reply.redirect('/v1/chat/completions', 307), 'ai_unavailable', 1],
    ['an HTML page', (reply) => reply.send('<html>'), 'ai_unavailable', 1],
    ['no choice', (reply) => reply.send({ choices: [] }), 'ai_unavailable', 1],
    ['a connection reset', (reply) => reply.raw.destroy(), 'ai_unavailable', 1],
  ])('from %s is reported', async (_title, responder, code, expectedRequestCount) => {
    const { aiClient, requests } = await startAiProviderServer([responder]);

    await expect(aiClient.generateJson(createRequest())).rejects.toMatchObject({ code });
    expect(requests).toHaveLength(expectedRequestCount);
  });

  it.each([
    ['the headers', () => undefined],
    ['the body', (reply) => reply.raw.write('{')],
    ['a retry', createRateLimitResponder('9')],
  ])('is a timeout when the deadline passes before %s', async (_title, responder) => {
    const { aiClient } = await startAiProviderServer([responder]);

    const output = aiClient.generateJson(createRequest({ signal: AbortSignal.timeout(200) }));

    await expect(output).rejects.toMatchObject({ statusCode: 503, code: 'ai_timeout' });
  });
});
