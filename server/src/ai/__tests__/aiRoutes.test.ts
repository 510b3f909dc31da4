import { planDraftSchema } from '@evenstep/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createErrorResponder, startAiProviderServer } from '../../../test/aiProviderServer.ts';
import { createFakeAiClient, createPlanOutput, MEAL_OUTPUT } from '../../../test/fakeAiClient.ts';
import { formatStatus } from '../../../test/responses.ts';
import { createTestApp } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';
import { AiError } from '../AiError.ts';

const { store } = await createTestStore();

const createImage = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });
const toPhotoBody = (bytes) => ({ jpegBase64: bytes.toString('base64') });

const JPEG = await createImage().jpeg().toBuffer();
const PNG = await createImage().png().toBuffer();

const BODIES = {
  '/ai/meal-photo': toPhotoBody(JPEG),
  '/ai/meal-text': { description: 'Two eggs' },
  '/ai/plan': { fitnessLevel: 'beginner', location: 'home', equipment: [] },
};

async function createFixture(aiClient, userOptions = {}) {
  const { signIn, logLines } = await createTestApp({ store, aiClient });
  const user = await signIn({ isPro: true, hasAiConsent: true, ...userOptions });
  const postBody = (url, body = BODIES[url]) => user.sendRequest('POST', url, body);
  const fetchStatus = async (url, body?) => formatStatus(await postBody(url, body));
  return { postBody, fetchStatus, logLines };
}

describe.each([
  ['/ai/meal-photo', 30],
  ['/ai/meal-text', 30],
  ['/ai/plan', 10],
])('POST %s', (url, hourlyLimit) => {
  it.each([
    [{ isPro: false }, '403 pro_required'],
    [{ hasAiConsent: false }, '403 ai_consent_required'],
  ])('sends nothing to the provider for a user with %j', async (userOptions, expectedStatus) => {
    const aiClient = createFakeAiClient();
    const { fetchStatus } = await createFixture(aiClient, userOptions);

    expect(await fetchStatus(url)).toBe(expectedStatus);
    expect(aiClient.requests).toEqual([]);
  });

  it('is unavailable without a provider', async () => {
    const { fetchStatus } = await createFixture(null);

    expect(await fetchStatus(url)).toBe('503 ai_not_configured');
  });

  it('answers 502 to a 401 from the provider, and logs only its status', async () => {
    const { aiClient } = await startAiProviderServer(
      [createErrorResponder(401, { message: 'Incorrect key: secret-key' })],
      { AI_API_KEY: 'secret-key' },
    );
    const { fetchStatus, logLines } = await createFixture(aiClient);

    expect(await fetchStatus(url)).toBe('502 ai_unavailable');
    expect(logLines.join()).toContain('http_401');
    expect(logLines.join()).not.toMatch(/secret-key|Two eggs/);
  });

  it(`allows ${hourlyLimit} requests an hour`, async () => {
    const { fetchStatus } = await createFixture(createFakeAiClient());

    for (let count = 0; count < hourlyLimit; count++) expect(await fetchStatus(url)).toBe('200');

    expect(await fetchStatus(url)).toBe('429 rate_limited');
  });
});

describe.each(['/ai/meal-photo', '/ai/meal-text'])('the draft of %s', (url) => {
  it('keeps calories that are out of range, for the user to edit', async () => {
    const output = { items: [{ ...MEAL_OUTPUT.items[0], kcal: 4500 }] };
    const { postBody } = await createFixture(createFakeAiClient(output));

    expect((await postBody(url)).json()).toEqual(output);
  });

  it.each([
    [{ items: [] }, '422 no_food_found'],
    [{ items: [{ name: 'Egg' }] }, '502 ai_invalid_output'],
  ])('is refused for the output %j', async (output, expectedStatus) => {
    const { fetchStatus } = await createFixture(createFakeAiClient(output));

    expect(await fetchStatus(url)).toBe(expectedStatus);
  });
});

describe('a photo', () => {
  it('reaches the provider upright, resized and without metadata', async () => {
    const aiClient = createFakeAiClient();
    const { postBody } = await createFixture(aiClient);
    const photo = await createImage(3072, 1024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Patient Name' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

    await postBody('/ai/meal-photo', toPhotoBody(photo));

    const metadata = await sharp(aiClient.requests[0].jpegImage).metadata();
    expect(photo.includes('Patient Name')).toBe(true);
    expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 1536 });
    expect(metadata.exif).toBeUndefined();
  });

  it.each([
    ['3 MB', Buffer.concat([JPEG], 3_000_000), '200'],
    ['3.1 MB', Buffer.concat([JPEG], 3_100_000), '413 body_too_large'],
    ['a PNG', PNG, '400 invalid_photo'],
    ['truncated', JPEG.subarray(0, 100), '400 invalid_photo'],
    ['empty', Buffer.alloc(0), '400 invalid_request'],
  ])('that is %s gets the expected status', async (_title, bytes, expectedStatus) => {
    const { fetchStatus } = await createFixture(createFakeAiClient());

    expect(await fetchStatus('/ai/meal-photo', toPhotoBody(bytes))).toBe(expectedStatus);
  });
});

describe('a plan', () => {
  const BARBELL_OUTPUT = createPlanOutput(['barbell_squat', 'wall_push_up', 'hip_hinge']);

  it('is a draft with names from the catalog', async () => {
    const { postBody } = await createFixture(createFakeAiClient());

    const { days } = planDraftSchema.parse((await postBody('/ai/plan')).json());

    expect(days[0].exercises[0]).toMatchObject({ exerciseId: 'chair_stand', name: 'Chair stand' });
  });

  it('is requested with only the exercises that match the equipment', async () => {
    const aiClient = createFakeAiClient();
    const { postBody } = await createFixture(aiClient);

    await postBody('/ai/plan', {
      fitnessLevel: 'advanced',
      location: 'gym',
      equipment: ['dumbbells'],
    });

    expect(aiClient.requests[0].userText).toMatch(/advanced.*gym.*goblet_squat/s);
    expect(aiClient.requests[0].userText).not.toMatch(/barbell|bench/);
  });

  it('is retried with the rule that it broke', async () => {
    const aiClient = createFakeAiClient(BARBELL_OUTPUT);
    const { fetchStatus } = await createFixture(aiClient);

    expect(await fetchStatus('/ai/plan')).toBe('200');
    expect(aiClient.requests[1].userText).toContain('"barbell_squat" is not an available exercise');
  });

  it.each([
    ['two broken plans', [BARBELL_OUTPUT, BARBELL_OUTPUT], '502 ai_invalid_output', 2],
    ['output that is not JSON', [new AiError('ai_invalid_output')], '200', 2],
    ['a refusal', [new AiError('ai_refused')], '502 ai_refused', 1],
  ])('gets the expected status after %s', async (_title, outputs, expectedStatus, requestCount) => {
    const aiClient = createFakeAiClient(...outputs);
    const { fetchStatus } = await createFixture(aiClient);

    expect(await fetchStatus('/ai/plan')).toBe(expectedStatus);
    expect(aiClient.requests).toHaveLength(requestCount);
  });
});
