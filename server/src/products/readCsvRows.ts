import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { ImportError } from './ImportError.ts';

type CsvRow<Column extends string> = Record<Column, string>;

interface CsvOptions<Column extends string> {
  path: string;
  columns: readonly Column[];
  onRow: (row: CsvRow<Column>) => void;
  onProgress: (message: string) => void;
}

const PROGRESS_ROW_INTERVAL = 250_000;
// Bounds the memory that an unclosed quote can take.
const MAX_ROW_LENGTH = 1_000_000;

/** Returns csv-parse's column list, in which false drops a column. */
function selectColumns(header: string[], columns: readonly string[]): (string | false)[] {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingColumns = columns.filter((column) => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new ImportError(`the comma-separated header has no column ${missingColumns.join(', ')}`);
  }
  return names.map((name) => columns.includes(name) && name);
}

/** Streams the named columns of each row to `onRow`. An error names the file and the line. */
export async function readCsvRows<const Column extends string>({
  path,
  columns,
  onRow,
  onProgress,
}: CsvOptions<Column>): Promise<void> {
  let rowCount = 0;
  const reportProgress = (): void =>
    onProgress(`${basename(path)}: ${rowCount.toLocaleString('en-US')} rows read`);

  const parser = parse<CsvRow<string>>({
    bom: true,
    trim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_ROW_LENGTH,
    columns: (header: string[]) => selectColumns(header, columns),
    on_record(row) {
      onRow(row);
      if (++rowCount % PROGRESS_ROW_INTERVAL === 0) reportProgress();
      return null;
    },
  });

  try {
    await pipeline(createReadStream(path), parser);
  } catch (cause) {
    if (!(cause instanceof ImportError || cause instanceof CsvError)) throw cause;
    const prefix = cause instanceof CsvError ? 'expected complete comma-separated rows. ' : '';
    const message = `${basename(path)}, line ${parser.info.lines}: ${prefix}${cause.message}`;
    throw new ImportError(message, { cause });
  }
  if (rowCount === 0) throw new ImportError(`${basename(path)} has no rows`);
  reportProgress();
}
