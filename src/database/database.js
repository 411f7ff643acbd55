import { createTaskQueue } from '../domain/taskQueue';
import { applyMigrations, readSchemaVersion } from './migrations';

async function openConnection(openDatabase) {
  const connection = await openDatabase();
  const version = await readSchemaVersion(connection);
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await applyMigrations(connection, version);
  return connection;
}

/**
 * Serializes all access to one connection. expo-sqlite includes concurrent queries in an open
 * transaction, and a second BEGIN rolls the first transaction back.
 *
 * The first task opens and migrates the database; after a failure, the next task tries again.
 * A callback must not await `runQuery` or `runTransaction`, which would deadlock the queue.
 */
export function createDatabase(openDatabase) {
  let connection = null;
  const enqueueTask = createTaskQueue();

  function runQuery(callback) {
    return enqueueTask(async () => {
      connection ??= await openConnection(openDatabase);
      return callback(connection);
    });
  }

  function runTransaction(callback) {
    return runQuery(async () => {
      let result;
      await connection.withTransactionAsync(async () => {
        result = await callback(connection);
      });
      return result;
    });
  }

  return { runQuery, runTransaction };
}
