import { applyMigrations, getSupportedVersion } from './migrations';

async function openConnection(openDatabase) {
  const connection = await openDatabase();
  const version = await getSupportedVersion(connection);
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
  let queueTail = Promise.resolve();

  function runQuery(callback) {
    const task = queueTail.then(async () => {
      connection ??= await openConnection(openDatabase);
      return callback(connection);
    });
    // The caller receives the rejection through `task`; the queue continues.
    queueTail = task.catch(() => {});
    return task;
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
