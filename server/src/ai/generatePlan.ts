import { createPlanRulesSchema, type PlanDraft, type PlanRequest } from '@evenstep/core';
import { z } from 'zod';
import type { AiClient } from './AiClient.ts';
import { AiError } from './AiError.ts';
import { createPlanPrompt } from './planPrompt.ts';

const PLAN_TIMEOUT_MS = 110_000;

/** Retries once when the output is not JSON or breaks a plan rule, and tells the model why. */
export async function generatePlan(aiClient: AiClient, request: PlanRequest): Promise<PlanDraft> {
  const prompt = createPlanPrompt(request);
  const rulesSchema = createPlanRulesSchema(request.equipment);
  const signal = AbortSignal.timeout(PLAN_TIMEOUT_MS);

  async function requestDraft(userText: string): Promise<PlanDraft> {
    const draft = rulesSchema.safeParse(
      await aiClient.generateJson({ ...prompt, userText, signal }),
    );
    if (!draft.success) throw new AiError('ai_invalid_output', draft.error);
    return draft.data;
  }

  try {
    return await requestDraft(prompt.userText);
  } catch (error) {
    if (!(error instanceof AiError) || error.code !== 'ai_invalid_output') throw error;
    const reason =
      error.cause instanceof z.ZodError ? z.prettifyError(error.cause) : 'Expected one JSON object';
    return requestDraft(`${prompt.userText}\n\nA previous answer was rejected:\n${reason}`);
  }
}
