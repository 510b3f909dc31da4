import type { RecordOfType, RecordType } from '@evenstep/core';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Query, QueryArgument } from '../../db/query.ts';
import { findRecord } from '../../db/records.ts';
import { useSession } from './SessionContext.ts';

/** Returns a query's result, and renders again only when one of its sources changes. */
export function useQuery<Arguments extends QueryArgument[], Result>(
  query: Query<Arguments, Result>,
  ...queryArguments: Arguments
): Result {
  const { database, sourceVersions } = useSession();
  const version = useStore(sourceVersions, (versions) =>
    query.sources.reduce((sum, source) => sum + (versions[source] ?? 0), 0),
  );
  const argumentsKey = JSON.stringify(queryArguments);

  return useMemo(
    () => query.loadResult(database, ...queryArguments),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` stands for the rows, and `argumentsKey` for the arguments.
    [query, database, version, argumentsKey],
  );
}

/**
 * Returns the record that a form edits, or null for a new one. It is read once, so that a sync
 * does not change the form while the user types.
 */
export function useEditedRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): RecordOfType<Type> | null {
  const { database } = useSession();
  const [record] = useState(() => (id ? findRecord(database, type, id) : null));
  return record;
}
