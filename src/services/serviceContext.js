import { createDatabase } from '../database/database';

/** Returns the first argument of every service: the adapters and the `database` queue. */
export function createServiceContext({ openDatabase, ...otherAdapters }) {
  return { ...otherAdapters, database: createDatabase(openDatabase) };
}
