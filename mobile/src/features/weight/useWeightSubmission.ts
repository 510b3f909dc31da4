import {
  findWeightBaseline,
  formatWeight,
  getWeightEntryWrites,
  isStartWeightEntry,
  toSaveWrite,
  type RecordWrite,
  type WeightEntry,
  type WeightEntryInput,
} from '@evenstep/core';
import { getProfile } from '../../db/profiles.ts';
import { listRecords } from '../../db/records.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useProfile, useSession, useWriteRecords } from '../session/index.ts';
import { useWeightConfirmation } from './useWeightConfirmation.ts';

/** Returns a function that asks the questions that an entry raises, and then saves it. */
export function useWeightSubmission(
  editedEntry: WeightEntry | null,
): (input: WeightEntryInput) => Promise<boolean> {
  const { database } = useSession();
  const profile = useProfile();
  const dialogs = useDialogs();
  const confirmWeight = useWeightConfirmation();
  const writeRecords = useWriteRecords();
  const formatKg = (weightKg: number): string => formatWeight(weightKg, profile.unitSystem);

  async function confirmUnusualWeight(input: WeightEntryInput): Promise<boolean> {
    const weightEntries = listRecords(database, 'weightEntry').filter(
      ({ id }) => id !== editedEntry?.id,
    );
    const baseline = findWeightBaseline({ profile, weightEntries });
    return confirmWeight({ ...input, weightEntries, baseline, unitSystem: profile.unitSystem });
  }

  /** Resolves to null when the user cancels. */
  async function requestStartWeightWrites(input: WeightEntryInput): Promise<RecordWrite[] | null> {
    if (!editedEntry || !isStartWeightEntry(editedEntry, profile)) return [];
    const answer = await dialogs.requestChoice({
      title: 'Change your start weight too?',
      message: `Your progress is measured from this entry, ${formatKg(editedEntry.weightKg)}.`,
      choices: [
        { label: 'Cancel', value: null, style: 'cancel' },
        { label: 'Keep start weight', value: 'keep' },
        { label: 'Change it', value: 'change' },
      ],
    });
    if (answer === null) return null;
    if (answer === 'keep') return [];

    const startWeight = { startWeightKg: input.weightKg, startWeightDate: input.date };
    return [toSaveWrite('profile', { ...getProfile(database), ...startWeight })];
  }

  return async (input) => {
    // An untouched health-store entry keeps its source.
    if (input.date === editedEntry?.date && input.weightKg === editedEntry.weightKg) return true;
    if (!(await confirmUnusualWeight(input))) return false;

    const profileWrites = await requestStartWeightWrites(input);
    return (
      profileWrites !== null &&
      writeRecords([...getWeightEntryWrites(input, editedEntry), ...profileWrites])
    );
  };
}
