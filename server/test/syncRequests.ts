import { syncResponseSchema } from '@evenstep/core';
import type { TestUser } from './testApp.ts';

/** Sends `POST /sync` and parses the response with the client's schema. */
export async function sendSync(user: TestUser, changes: unknown[] = [], cursor = 0) {
  const response = await user.sendRequest('POST', '/sync', { cursor, changes });
  return syncResponseSchema.parse(response.json());
}
