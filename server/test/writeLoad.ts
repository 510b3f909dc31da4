import { setTimeout } from 'node:timers/promises';
import { syncResponseSchema } from '@evenstep/core';
import { createDoseLog } from '@evenstep/core/test';
import { onTestFinished, vi } from 'vitest';
import { WAIT_OPTIONS, type ServerInstance } from './productionServer.ts';

const WRITER_COUNT = 6;
const MAX_WRITE_COUNT = 400;
const FAILURE_DELAY_MS = 250;

/** The production server reads the real clock, and rejects a dose in its future. */
export function createPastDoseLog() {
  return createDoseLog({ takenAt: '2025-01-06T09:00:00.000Z' });
}

export async function pullRecordIds(
  instance: ServerInstance,
  token: string,
  cursor = 0,
): Promise<string[]> {
  const response = await instance.postJson('/sync', { cursor, changes: [] }, token);
  const page = syncResponseSchema.parse(await response.json());
  const hasMorePages = page.cursor < page.latestVersion;
  const laterIds = hasMorePages ? await pullRecordIds(instance, token, page.cursor) : [];
  return [...page.changes.map(({ id }) => id), ...laterIds];
}

/** Posts doses from concurrent writers. A failed write is not sent again. */
export function startWriteLoad(getInstance: () => ServerInstance, token: string) {
  const acknowledgedIds: string[] = [];
  const failures: unknown[] = [];
  let isRunning = true;

  async function runWriter() {
    while (isRunning && acknowledgedIds.length < MAX_WRITE_COUNT) {
      const dose = createPastDoseLog();
      try {
        const response = await getInstance().postJson('/doses', dose, token);
        if (response.status !== 201) throw new Error(`POST /doses returned ${response.status}`);
        acknowledgedIds.push(dose.id);
      } catch (error) {
        failures.push(error);
        await setTimeout(FAILURE_DELAY_MS);
      }
    }
  }
  const writers = Array.from({ length: WRITER_COUNT }, runWriter);

  async function waitForWrites(count: number) {
    const expectedCount = acknowledgedIds.length + count;
    await vi.waitUntil(() => acknowledgedIds.length >= expectedCount, WAIT_OPTIONS);
  }

  async function stopLoad() {
    isRunning = false;
    await Promise.all(writers);
  }
  onTestFinished(stopLoad);

  return { acknowledgedIds, failures, waitForWrites, stopLoad };
}
