import { join } from 'node:path';
import { readCsvRows } from './readCsvRows.ts';
import {
  parseBarcode,
  parseDateNumber,
  parseFdcId,
  parseName,
  parseServing,
  USDA_FILE_NAMES,
} from './usdaFields.ts';
import type { ProductCandidate, SkipReason } from './validateProduct.ts';

export interface ReadOptions {
  directory: string;
  onProgress: (message: string) => void;
  /** Called once for each row of branded_food.csv that does not become a product. */
  onSkip: (reason: SkipReason) => void;
}

export type CandidatesById = Map<number, ProductCandidate>;

async function readDateNumbersById({
  directory,
  onProgress,
}: ReadOptions): Promise<Map<number, number | null>> {
  const dateNumbersById = new Map<number, number | null>();
  await readCsvRows({
    path: join(directory, USDA_FILE_NAMES.foods),
    columns: ['fdc_id', 'publication_date'],
    onProgress,
    onRow: (row) =>
      dateNumbersById.set(parseFdcId(row.fdc_id), parseDateNumber(row.publication_date)),
  });
  return dateNumbersById;
}

function isLaterRecord(candidate: ProductCandidate, other: ProductCandidate): boolean {
  return candidate.publicationDateNumber === other.publicationDateNumber
    ? candidate.fdcId > other.fdcId
    : candidate.publicationDateNumber > other.publicationDateNumber;
}

/** Returns the latest record of each barcode, without its name and nutrients. */
export async function readLatestRecords(options: ReadOptions): Promise<CandidatesById> {
  const { directory, onProgress, onSkip } = options;
  const dateNumbersById = await readDateNumbersById(options);
  const candidatesByBarcode = new Map<string, ProductCandidate>();
  await readCsvRows({
    path: join(directory, USDA_FILE_NAMES.brandedFoods),
    columns: [
      'fdc_id',
      'gtin_upc',
      'brand_name',
      'brand_owner',
      'serving_size',
      'serving_size_unit',
    ],
    onProgress,
    onRow(row) {
      const fdcId = parseFdcId(row.fdc_id);
      const barcode = parseBarcode(row.gtin_upc);
      if (!barcode) return onSkip('invalid barcode');
      const publicationDateNumber = dateNumbersById.get(fdcId);
      if (!publicationDateNumber) return onSkip('no YYYY-MM-DD publication_date in food.csv');

      const { unit, servingSize } = parseServing(row.serving_size, row.serving_size_unit);
      const candidate = {
        fdcId,
        publicationDateNumber,
        barcode,
        brand: parseName(row.brand_name) ?? parseName(row.brand_owner),
        unit,
        servingSize,
        name: null,
        kcal: null,
        proteinG: null,
        carbsG: null,
        fatG: null,
      };
      const previous = candidatesByBarcode.get(barcode);
      if (previous) onSkip('superseded by a later record of the barcode');
      if (!previous || isLaterRecord(candidate, previous)) {
        candidatesByBarcode.set(barcode, candidate);
      }
    },
  });
  return new Map(
    Array.from(candidatesByBarcode.values(), (candidate) => [candidate.fdcId, candidate]),
  );
}
