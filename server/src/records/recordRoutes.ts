import {
  idSchema,
  instantSchema,
  PROFILE_ID,
  syncRequestSchema,
  type RecordType,
} from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getBearerTokenHash } from '../auth/bearerTokens.ts';
import type { Dependencies } from '../Dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { pushChanges } from './pushChanges.ts';
import { syncChanges } from './syncChanges.ts';

// `pushChanges` validates the remaining fields.
const recordBodySchema = z.looseObject({ id: idSchema, updatedAt: instantSchema });
type RecordBody = z.infer<typeof recordBodySchema>;

function toRecordBody(change: {
  id: string;
  updatedAt: string;
  fields: object | null;
}): RecordBody {
  return { id: change.id, updatedAt: change.updatedAt, ...change.fields };
}

async function saveRecord(
  dependencies: Dependencies,
  userId: string,
  type: RecordType,
  { id, updatedAt, ...fields }: RecordBody,
): Promise<RecordBody> {
  const change = { type, id, updatedAt, fields };
  const [result] = (await pushChanges(dependencies, userId, [change])).results;
  if (result?.status === 'applied') return toRecordBody(result.storedChange ?? change);
  if (result?.status === 'rejected') {
    throw new ApiError(400, 'invalid_record', result.reason, { field: result.field ?? undefined });
  }
  throw new ApiError(409, 'superseded', 'This was changed more recently on another device.');
}

export const recordRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;

  app.post('/sync', { schema: { body: syncRequestSchema } }, (request) =>
    syncChanges(dependencies, request.user, getBearerTokenHash(request), request.body),
  );

  app.post('/doses', { schema: { body: recordBodySchema } }, async ({ user, body }, reply) =>
    reply.code(201).send(await saveRecord(dependencies, user.id, 'doseLog', body)),
  );

  app.put('/profile', { schema: { body: recordBodySchema.omit({ id: true }) } }, ({ user, body }) =>
    saveRecord(dependencies, user.id, 'profile', { ...body, id: PROFILE_ID }),
  );

  app.get('/profile', async ({ user }) => {
    const [change] = await dependencies.store.records.findChanges(user.id, [
      { type: 'profile', id: PROFILE_ID },
    ]);
    if (!change?.fields) throw new ApiError(404, 'profile_not_found', 'There is no profile yet.');
    return toRecordBody(change);
  });
};
