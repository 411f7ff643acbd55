import { Database } from 'node-sqlite3-wasm';

/**
 * Opens SQLite, in memory without `filePath`, behind the subset of expo-sqlite's API that the app
 * calls.
 */
export function openTestConnection(filePath) {
  const sqlite = new Database(filePath);
  // expo-sqlite's default, so that a missing pragma in the app fails a test.
  sqlite.exec('PRAGMA foreign_keys = OFF');

  return {
    closeAsync: async () => sqlite.close(),
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    getAllAsync: async (sql, parameters) => sqlite.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => sqlite.get(sql, parameters),
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
