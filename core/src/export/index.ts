export * from './exportFiles.ts';
export { CSV_TABLE_NAMES, type CsvTableName } from './csvTables.ts';
