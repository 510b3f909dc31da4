import {
  MAX_MEAL_PHOTO_BASE64_LENGTH,
  mealPhotoRequestSchema,
  mealTextRequestSchema,
  planRequestSchema,
} from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireAiConsent, requirePro } from '../account/guards.ts';
import { limitByUser } from '../rateLimits/rateLimits.ts';
import type { AiClient } from './AiClient.ts';
import { AiError } from './AiError.ts';
import { generatePlan } from './generatePlan.ts';
import { recognizeMeal } from './recognizeMeal.ts';
import { sanitizePhoto } from './sanitizePhoto.ts';

const MEAL_LIMIT = { name: 'ai_meal', maxCount: 30, windowMinutes: 60 };
const PLAN_LIMIT = { name: 'ai_plan', maxCount: 10, windowMinutes: 60 };

const JSON_ENVELOPE_BYTES = 1024;

export const aiRoutes: FastifyPluginAsyncZod = async (app) => {
  function getAiClient(): AiClient {
    if (!app.dependencies.aiClient) throw new AiError('ai_not_configured');
    return app.dependencies.aiClient;
  }

  app.addHook('onRequest', requirePro);
  app.addHook('onRequest', requireAiConsent);

  app.post(
    '/ai/meal-photo',
    {
      onRequest: limitByUser(MEAL_LIMIT),
      bodyLimit: MAX_MEAL_PHOTO_BASE64_LENGTH + JSON_ENVELOPE_BYTES,
      schema: { body: mealPhotoRequestSchema },
    },
    async ({ body }) =>
      recognizeMeal(getAiClient(), {
        userText: 'This is my meal.',
        jpegImage: await sanitizePhoto(Buffer.from(body.jpegBase64, 'base64')),
      }),
  );

  app.post(
    '/ai/meal-text',
    { onRequest: limitByUser(MEAL_LIMIT), schema: { body: mealTextRequestSchema } },
    ({ body }) => recognizeMeal(getAiClient(), { userText: body.description }),
  );

  app.post(
    '/ai/plan',
    { onRequest: limitByUser(PLAN_LIMIT), schema: { body: planRequestSchema } },
    ({ body }) => generatePlan(getAiClient(), body),
  );
};
