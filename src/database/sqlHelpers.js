import { splitIntoChunks } from '../domain/collections';

// Each statement costs several native calls, and SQLite binds at most 32,766 variables.
const BATCH_SIZE = 500;

function toSqlValue(value) {
  return typeof value === 'boolean' ? Number(value) : value;
}

/**
 * Inserts `rows` in batches. A row whose primary key exists has only `columns` updated, so other
 * columns and dependent rows are preserved. `table` and `columns` must not come from user input.
 */
export async function upsertRows(connection, table, columns, rows) {
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const assignments = columns.map((column) => `"${column}" = excluded."${column}"`).join(', ');
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;

  for (const batch of splitIntoChunks(rows, BATCH_SIZE)) {
    await connection.runAsync(
      `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => rowPlaceholder).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
  }
}

/** Reads a table of `key` and JSON `value` columns into an object. */
export async function getKeyValues(connection, table) {
  const rows = await connection.getAllAsync(`SELECT key, value FROM ${table}`);
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function upsertKeyValues(connection, table, values) {
  const rows = Object.entries(values).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  return upsertRows(connection, table, ['key', 'value'], rows);
}

/** Returns the number of rows that `connection` has written since it was opened. */
export async function getTotalChangeCount(connection) {
  const row = await connection.getFirstAsync('SELECT total_changes() AS changeCount');
  return row.changeCount;
}
