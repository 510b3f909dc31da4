import {
  findWeightBaseline,
  formatWeight,
  getWeightEntryWrites,
  isStartWeightEntry,
  toStartWeightWrite,
  type RecordWrite,
  type WeightEntry,
  type WeightEntryInput,
} from '@evenstep/core';
import { getProfile } from '../../db/profiles.ts';
import { listRecords } from '../../db/records.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useProfile, useSession, useWriteRecords } from '../session/index.ts';
import { useWeightConfirmation } from './useWeightConfirmation.ts';
import { manualWeightQuery } from './weightQueries.ts';

/** Returns a function that asks the questions that an entry raises, and then saves it. */
export function useWeightSubmission(
  editedEntry: WeightEntry | null,
): (input: WeightEntryInput) => Promise<boolean> {
  const { database } = useSession();
  const profile = useProfile();
  const dialogs = useDialogs();
  const confirmWeight = useWeightConfirmation();
  const writeRecords = useWriteRecords();

  async function confirmUnusualWeight(input: WeightEntryInput): Promise<boolean> {
    const weightEntries = listRecords(database, 'weightEntry').filter(
      ({ id }) => id !== editedEntry?.id,
    );
    const baseline = findWeightBaseline({ profile, weightEntries });
    return confirmWeight({ ...input, weightEntries, baseline, unitSystem: profile.unitSystem });
  }

  /** Asks when `input` edits or replaces the start weight's entry. Resolves to null on Cancel. */
  async function requestStartWeightWrites(input: WeightEntryInput): Promise<RecordWrite[] | null> {
    const startEntry = [editedEntry, manualWeightQuery.loadResult(database, input.date)].find(
      (entry) => entry && isStartWeightEntry(entry, profile),
    );
    if (!startEntry || isStartWeightEntry(input, profile)) return [];

    const answer = await dialogs.requestChoice({
      title: 'Change your start weight too?',
      message: `Your progress is measured from the ${formatWeight(startEntry.weightKg, profile.unitSystem)} that this replaces.`,
      choices: [
        { label: 'Cancel', value: null, style: 'cancel' },
        { label: 'Keep start weight', value: 'keep' },
        { label: 'Change it', value: 'change' },
      ],
    });
    if (answer === null) return null;
    return answer === 'keep' ? [] : [toStartWeightWrite(getProfile(database), input)];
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
