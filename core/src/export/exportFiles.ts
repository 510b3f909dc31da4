import Papa from 'papaparse';
import type { Account } from '../api/index.ts';
import { getDeviceDate } from '../dates/index.ts';
import type { AccountRecords } from '../records/index.ts';
import { CSV_TABLE_BUILDERS, type CsvTableName, type RecordReader } from './csvTables.ts';

export interface ExportFile {
  fileName: string;
  type: 'csv' | 'json';
  text: string;
}

const JSON_FORMAT_VERSION = 1;

// Without it, Excel decodes the file with the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's default pattern omits the full-width signs, and misses a cell with a line break.
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r\n]/;

export function createCsvExport(input: {
  tableName: CsvTableName;
  listRecords: RecordReader;
  now: Date;
}): ExportFile & { rowCount: number } {
  const { header, rows } = CSV_TABLE_BUILDERS[input.tableName](input.listRecords);
  return {
    fileName: `evenstep-${input.tableName}-${getDeviceDate(input.now)}.csv`,
    type: 'csv',
    text: BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN }),
    rowCount: rows.length,
  };
}

export function createJsonExport(input: {
  account: Account;
  records: AccountRecords;
  now: Date;
}): ExportFile {
  const { account, records, now } = input;
  const content = { formatVersion: JSON_FORMAT_VERSION, exportedAt: now, account, records };
  return {
    fileName: `evenstep-${getDeviceDate(now)}.json`,
    type: 'json',
    text: JSON.stringify(content, null, 2),
  };
}
