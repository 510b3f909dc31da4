import {
  addDays,
  formatDecimalText,
  type EarlierHistory,
  type EarlierHistoryText,
  type EarlierMedication,
  type LocalDate,
  type MedicationChoice,
} from '@evenstep/core';
import { randomUUID } from 'expo-crypto';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext.ts';

// Only where the date picker of an added level opens.
const INITIAL_OFFSET_DAYS = -28;

interface LevelGroup {
  medication: EarlierMedication;
  /** `index` is the position in `earlierLevels`. */
  rows: { key: string; index: number }[];
}

export interface EarlierLevelList {
  /** One for each medication, the latest first. Only the first can have no rows. */
  groups: LevelGroup[];
  /** The earliest date of any level. */
  firstDate: LocalDate;
  addLevel: (medication: EarlierMedication) => void;
  addMedication: (choice: MedicationChoice) => void;
  removeLevel: (index: number) => void;
}

/** Manages the rows of `earlierLevels`, which go back in time from `lastMedication`. */
export function useEarlierLevelList(
  control: Control<EarlierHistoryText, unknown, EarlierHistory>,
  lastMedication: EarlierMedication,
): EarlierLevelList {
  const { decimalSeparator } = useServices().locale;
  const { fields, insert, remove } = useFieldArray({ control, name: 'earlierLevels' });
  const [lastLevelDate, levels] = useWatch({ control, name: ['lastLevelDate', 'earlierLevels'] });
  const medications = [lastMedication, ...fields.map(({ medication }) => medication)].filter(
    ({ id }, index, list) => id !== list[index - 1]?.id,
  );

  function getFirstDate(rowCount: number): LocalDate {
    return levels
      .slice(0, rowCount)
      .reduce((date, { startDate }) => (startDate < date ? startDate : date), lastLevelDate);
  }

  function insertLevel(index: number, medication: EarlierMedication, amountText: string): void {
    const startDate = addDays(getFirstDate(index), INITIAL_OFFSET_DAYS);
    const level = { medication, amountText, startDate, changeReason: null, note: null };
    insert(index, level, { shouldFocus: false });
  }

  function addMedication({ amountMg, ...product }: MedicationChoice): void {
    const earliest = medications.at(-1) ?? lastMedication;
    const isSameProduct = earliest.name === product.name && earliest.form === product.form;
    const medication = isSameProduct ? earliest : { id: randomUUID(), ...product };
    insertLevel(fields.length, medication, formatDecimalText(amountMg, decimalSeparator));
  }

  return {
    groups: medications.map((medication) => ({
      medication,
      rows: fields.flatMap((field, index) =>
        field.medication.id === medication.id ? { key: field.id, index } : [],
      ),
    })),
    firstDate: getFirstDate(levels.length),
    addLevel: (medication) => {
      const lastIndex = fields.findLastIndex((field) => field.medication.id === medication.id);
      insertLevel(lastIndex + 1, medication, '');
    },
    addMedication,
    removeLevel: remove,
  };
}
