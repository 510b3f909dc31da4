import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';

/**
 * Returns a getter that prepares a statement once for each database. Building the SQL of a small
 * query takes Drizzle longer than SQLite takes to run it.
 */
export function cacheStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
