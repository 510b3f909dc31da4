import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { UserStore } from './UserStore.ts';
import { userTable } from './userTable.ts';

export function createPostgresUserStore(database: Database): UserStore {
  return {
    async insertUser(user) {
      const { rowCount } = await database.insert(userTable).values(user).onConflictDoNothing();
      return rowCount === 1;
    },

    async findUser(field, value) {
      const [user] = await database.select().from(userTable).where(eq(userTable[field], value));
      return user ?? null;
    },

    async updateUser(userId, update) {
      await database.update(userTable).set(update).where(eq(userTable.id, userId));
    },

    async incrementVersion(userId, count) {
      const [user] = await database
        .update(userTable)
        .set({ latestVersion: sql`${userTable.latestVersion} + ${count}` })
        .where(eq(userTable.id, userId))
        .returning({ latestVersion: userTable.latestVersion });
      return user?.latestVersion ?? null;
    },

    async deleteUser(userId) {
      await database.delete(userTable).where(eq(userTable.id, userId));
    },
  };
}
