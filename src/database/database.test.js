import { buildCafe, buildShift, buildWorkplace } from '../../test/builders';
import { openTestConnection } from '../../test/testConnection';
import { createDatabase } from './database';
import { upsertShifts } from './shiftRepository';
import { listWorkplaces, upsertWorkplaces } from './workplaceRepository';

function createTestDatabase(connection = openTestConnection()) {
  return createDatabase(async () => connection);
}

function listTables(connection) {
  return connection.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'");
}

async function insertThenFail(connection) {
  await upsertWorkplaces(connection, [buildWorkplace()]);
  throw new Error('injected failure');
}

describe('createDatabase', () => {
  it('enforces foreign keys', async () => {
    const insertion = createTestDatabase().runTransaction((connection) =>
      upsertShifts(connection, [buildShift()]),
    );

    await expect(insertion).rejects.toThrow('FOREIGN KEY');
  });

  it('stores SQL syntax in a name as text', async () => {
    const database = createTestDatabase();
    const workplace = buildWorkplace({ name: "'); DROP TABLE shifts; --" });

    await database.runTransaction((connection) => upsertWorkplaces(connection, [workplace]));

    expect(await database.runQuery(listWorkplaces)).toEqual([workplace]);
  });

  it('isolates concurrent tasks from a failing transaction', async () => {
    const database = createTestDatabase();

    const results = await Promise.allSettled([
      database.runTransaction(insertThenFail),
      database.runTransaction((connection) => upsertWorkplaces(connection, [buildCafe()])),
      database.runQuery(listWorkplaces),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
      { value: [buildCafe()] },
    ]);
  });

  it('opens again after a failure to open', async () => {
    const openDatabase = jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'))
      .mockResolvedValue(openTestConnection());
    const database = createDatabase(openDatabase);

    await expect(database.runQuery(listWorkplaces)).rejects.toThrow('SQLITE_BUSY');
    expect(await database.runQuery(listWorkplaces)).toEqual([]);
  });

  it('refuses a database from a newer version without changing it', async () => {
    const connection = openTestConnection();
    await connection.execAsync('PRAGMA user_version = 99');

    await expect(createTestDatabase(connection).runQuery(listWorkplaces)).rejects.toMatchObject({
      code: 'databaseTooNew',
    });
    expect(await listTables(connection)).toEqual([]);
  });

  it('rolls back a migration that fails halfway', async () => {
    const connection = openTestConnection();
    await connection.execAsync('CREATE TABLE payslips (id)');

    await expect(createTestDatabase(connection).runQuery(listWorkplaces)).rejects.toThrow(
      'already exists',
    );
    expect(await listTables(connection)).toEqual([{ name: 'payslips' }]);
  });
});
