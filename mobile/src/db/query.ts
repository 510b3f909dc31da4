import type { RecordType } from '@evenstep/core';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';

/** What a query can depend on: the table of one record type, or one local setting. */
export type DataSource = RecordType | `setting:${string}`;

/** Primitive, so that a hook can compare arguments between renders. */
export type QueryArgument = string | number | boolean | null | undefined;

export interface Query<Arguments extends QueryArgument[], Result> {
  sources: readonly DataSource[];
  loadResult: (database: Database, ...queryArguments: Arguments) => Result;
}

/** Pairs a loader with every source that it reads, so that `useQuery` knows when to run it again. */
export function defineQuery<Arguments extends QueryArgument[], Result>(
  sources: readonly DataSource[],
  loadResult: (database: Database, ...queryArguments: Arguments) => Result,
): Query<Arguments, Result> {
  return { sources, loadResult };
}
