import { addDays, toSaveWrite, type RecordWrite } from '@evenstep/core';
import { createDoseLog, createWeightEntry } from '@evenstep/core/test';
import * as fc from 'fast-check';
import { NETWORK_FAULTS } from './simulatedNetwork.ts';

const PHONE_COUNT = 3;

const STEP_COUNT = 150;

export type SimulationStep =
  | { action: 'write'; phoneIndex: number; write: RecordWrite }
  | { action: 'requestSync' | 'restartApp' | 'clearAsyncStorage'; phoneIndex: number }
  | {
      action: 'advanceExchange';
      exchangeIndex: number;
      fault: (typeof NETWORK_FAULTS)[number] | null;
    };

const phoneIndex = fc.nat(PHONE_COUNT - 1);

// Few weight dates, so that phones conflict; many dose ids, so that most doses have one writer.
const saveWrite = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.nat(24), fc.nat())
      .map(([index, value]) =>
        toSaveWrite('doseLog', createDoseLog({ id: `dose-${index}`, note: `Note ${value}` })),
      ),
  },
  {
    weight: 1,
    arbitrary: fc
      .tuple(fc.nat(2), fc.nat(400))
      .map(([index, value]) =>
        toSaveWrite(
          'weightEntry',
          createWeightEntry({ date: addDays('2027-01-01', index), weightKg: 60 + value }),
        ),
      ),
  },
);

const write = fc.oneof(
  { weight: 5, arbitrary: saveWrite },
  { weight: 1, arbitrary: saveWrite.map((save) => ({ ...save, fields: null })) },
);

const step: fc.Arbitrary<SimulationStep> = fc.oneof(
  { weight: 4, arbitrary: fc.record({ action: fc.constant('write'), phoneIndex, write }) },
  {
    weight: 3,
    arbitrary: fc.record({
      action: fc.constantFrom('requestSync', 'restartApp', 'clearAsyncStorage'),
      phoneIndex,
    }),
  },
  {
    weight: 9,
    arbitrary: fc.record({
      action: fc.constant('advanceExchange'),
      // Index -1 is the newest exchange; favouring it makes the older ones arrive late.
      exchangeIndex: fc.oneof(fc.constant(-1), fc.nat(20)),
      fault: fc.oneof(
        { weight: 3, arbitrary: fc.constant(null) },
        { weight: 1, arbitrary: fc.constantFrom(...NETWORK_FAULTS) },
      ),
    }),
  },
);

export function generateSteps(seed: number): Promise<SimulationStep[]> {
  return fc.sample(fc.noBias(step), { seed, numRuns: STEP_COUNT });
}
