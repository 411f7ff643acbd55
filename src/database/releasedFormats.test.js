// The fixtures are files of released formats. They are never edited or regenerated.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openTestConnection } from '../../test/testConnection';
import { parseBackup } from '../domain/backup';
import { getAllRecords } from './backupRepository';
import { createDatabase } from './database';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures');
const backupText = fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.json'), 'utf8');
const { schemaVersion, exportedAt, ...expectedRecords } = JSON.parse(backupText);

it('reads every field of a version 1 backup', () => {
  const { adsRemoved, lastBackupAt, ...settings } = expectedRecords.settings;

  expect(parseBackup(backupText)).toMatchObject({ ...expectedRecords, settings });
});

it('reads every field of a version 1 database', async () => {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'shimebi-'));
  const databasePath = path.join(temporaryDirectory, 'shimebi.db');
  fs.copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.db'), databasePath);
  const connection = openTestConnection(databasePath);

  const records = await createDatabase(async () => connection).runQuery(getAllRecords);
  await connection.closeAsync();
  fs.rmSync(temporaryDirectory, { recursive: true });

  expect(records).toMatchObject(expectedRecords);
});
