import { setImmediate as flushPromises } from 'node:timers/promises';
import { MS_PER_DAY, toRecordChanges, type RecordChange, type RecordWrite } from '@evenstep/core';
import { readAccountRecords } from '../../mobile/src/db/records.ts';
import { getRecordKey } from '../../mobile/src/db/syncState.ts';
import { createSimulatedNetwork } from './simulatedNetwork.ts';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone.ts';
import { generateSteps } from './simulationSteps.ts';

const CLOCK_OFFSETS_MS = [0, -MS_PER_DAY, MS_PER_DAY];

const STEP_DURATION_MS = 1000;

interface PhoneWrite {
  phoneIndex: number;
  write: RecordWrite;
}

type RecordsByKey = Record<string, RecordChange>;

export interface SimulationResult {
  writesByKey: Map<string, PhoneWrite[]>;
  recordsByPhone: RecordsByKey[];
  /** What a new phone pulls after the others have finished. */
  serverRecords: RecordsByKey;
  unsyncedChanges: unknown[];
  recordedErrors: unknown[];
}

interface SimulationOptions {
  seed: number;
  serverUrl: string;
  /** Signs in to the same account on each call. */
  fetchToken: () => Promise<string>;
  /** The server reads the same clock. */
  clock: { nowMs: number };
}

function readRecordsByKey({ database }: SimulatedPhone): RecordsByKey {
  return Object.fromEntries(
    toRecordChanges(readAccountRecords(database)).map((change) => [getRecordKey(change), change]),
  );
}

export async function runSimulation({
  seed,
  serverUrl,
  fetchToken,
  clock,
}: SimulationOptions): Promise<SimulationResult> {
  const network = createSimulatedNetwork(serverUrl);
  const createPhone = async (offsetMs: number): Promise<SimulatedPhone> =>
    createSimulatedPhone({
      httpClient: network.httpClient,
      token: await fetchToken(),
      getNow: () => new Date(clock.nowMs + offsetMs),
    });
  const phones: SimulatedPhone[] = [];
  for (const offsetMs of CLOCK_OFFSETS_MS) phones.push(await createPhone(offsetMs));
  const newPhone = await createPhone(0);
  const steps = await generateSteps(seed);

  for (const step of steps) {
    clock.nowMs += STEP_DURATION_MS;
    if (step.action === 'advanceExchange')
      await network.advanceExchange(step.exchangeIndex, step.fault);
    else if (step.action === 'write') void phones[step.phoneIndex]?.writeRecord(step.write);
    else void phones[step.phoneIndex]?.[step.action]();
    await flushPromises();
  }

  // Without faults, the first round pushes every change and the second pulls every change.
  for (const phone of [...phones, ...phones, newPhone]) {
    void phone.requestSync();
    await flushPromises();
    while (network.countExchanges() > 0) {
      await network.advanceExchange(0, null);
      await flushPromises();
    }
  }
  for (const phone of phones) phone.closeApp();

  return {
    writesByKey: Map.groupBy(
      steps.filter((step) => step.action === 'write'),
      ({ write }) => getRecordKey(write),
    ),
    recordsByPhone: phones.map(readRecordsByKey),
    serverRecords: readRecordsByKey(newPhone),
    unsyncedChanges: phones.flatMap((phone) => phone.getStatus().unsyncedChanges),
    recordedErrors: phones.flatMap((phone) => phone.recordedErrors),
  };
}
