import { accountSchema, errorResponseSchema } from '@evenstep/core';
import type { LightMyRequestResponse } from 'fastify';
import { z } from 'zod';
import type { TestUser } from './testApp.ts';

const errorBodySchema = errorResponseSchema.extend({ field: z.string().optional() }).strict();

/** Returns `200` for a success, and the status with its code for an error: `400 invalid_code`. */
export function formatStatus({ statusCode, json }: LightMyRequestResponse) {
  if (statusCode < 400) return String(statusCode);
  return `${statusCode} ${errorBodySchema.parse(json()).code}`;
}

export async function fetchAccount(user: TestUser) {
  return accountSchema.parse((await user.sendRequest('GET', '/account')).json());
}

export async function fetchEntitlement(user: TestUser) {
  return (await fetchAccount(user)).entitlement;
}
