import { expect, test } from '@playwright/test';
import { startApiServer, type ApiServer } from '../support/apiServer.ts';
import { runSimulation, type SimulationResult } from './runSimulation.ts';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);

const clock = { nowMs: Date.parse('2027-01-10T12:00:00Z') };
const results: SimulationResult[] = [];
let server: ApiServer;

function listWrittenRecords() {
  return results.flatMap(({ writesByKey, serverRecords }, seed) =>
    [...writesByKey].map(([key, writes]) => ({
      label: `seed ${seed}, ${key}`,
      writes,
      storedFields: serverRecords[key]?.fields ?? null,
    })),
  );
}

test.beforeAll(async () => {
  test.setTimeout(60_000 + SEED_COUNT * 10_000);
  server = await startApiServer(() => new Date(clock.nowMs));
  for (let seed = 0; seed < SEED_COUNT; seed++) {
    const fetchToken = () => server.fetchToken(`seed-${seed}@example.com`);
    results.push(await runSimulation({ seed, serverUrl: server.url, fetchToken, clock }));
  }
});

test.afterAll(() => server.close());

test('every phone converges on the records of the server', () => {
  for (const [seed, { recordsByPhone, serverRecords }] of results.entries()) {
    expect(recordsByPhone, `seed ${seed}`).toEqual([serverRecords, serverRecords, serverRecords]);
  }
});

test('no change stays pending or rejected', () => {
  expect(results.flatMap(({ unsyncedChanges }) => unsyncedChanges)).toEqual([]);
});

test('no fault causes an unexpected error', () => {
  expect(results.flatMap(({ recordedErrors }) => recordedErrors)).toEqual([]);
});

test('no record disappears unless it was deleted', () => {
  const undeletedRecords = listWrittenRecords().filter(({ writes }) =>
    writes.every(({ write }) => write.fields),
  );

  expect(undeletedRecords.length).toBeGreaterThan(SEED_COUNT);
  expect(undeletedRecords.filter(({ storedFields }) => storedFields === null)).toEqual([]);
});

test('a record that one phone wrote ends as its last write', () => {
  const singleWriterRecords = listWrittenRecords().filter(({ writes }) =>
    writes.every(({ phoneIndex }) => phoneIndex === writes[0].phoneIndex),
  );

  expect(singleWriterRecords.length).toBeGreaterThan(SEED_COUNT);
  expect(singleWriterRecords.map(({ label, storedFields }) => [label, storedFields])).toEqual(
    singleWriterRecords.map(({ label, writes }) => [label, writes.at(-1).write.fields]),
  );
});
