import Papa from 'papaparse';
import type { Account } from '../api/index.ts';
import { getDeviceDate } from '../dates/index.ts';
import type { AccountRecords } from '../records/index.ts';
import {
  CSV_TABLE_BUILDERS,
  type CsvTable,
  type CsvTableName,
  type RecordReader,
} from './csvTables.ts';

export interface ExportFile {
  fileName: string;
  type: 'csv' | 'json';
  text: string;
}

const JSON_FORMAT_VERSION = 1;

// Without it, Excel decodes the file with the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet can also start a cell after a semicolon, a tab or a line break, depending on its
// locale. papaparse's `escapeFormulae` covers only the start of the text.
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=[=+\-@＝＋－＠])/g;
const OTHER_DELIMITER_PATTERN = /[;\t]/;

function formatCsv({ header, rows }: CsvTable): string {
  const escapedRows = rows.map((row) =>
    row.map((cell) =>
      typeof cell === 'string' ? cell.replace(FORMULA_START_PATTERN, "$1'") : cell,
    ),
  );
  return Papa.unparse([header, ...escapedRows], {
    quotes: (cell: unknown) => OTHER_DELIMITER_PATTERN.test(String(cell)),
  });
}

export function createCsvExport(input: {
  tableName: CsvTableName;
  listRecords: RecordReader;
  now: Date;
}): ExportFile & { rowCount: number } {
  const table = CSV_TABLE_BUILDERS[input.tableName](input.listRecords);
  return {
    fileName: `evenstep-${input.tableName}-${getDeviceDate(input.now)}.csv`,
    type: 'csv',
    text: BYTE_ORDER_MARK + formatCsv(table),
    rowCount: table.rows.length,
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
