import * as fc from 'fast-check';
import { buildSampleBackup } from '../../dev/data/sampleBackup';
import { injectWriteFailure } from '../../dev/writeFailure';
import { recordsArbitrary } from '../../test/backupArbitrary';
import { buildPayslip, buildShift } from '../../test/builders';
import fixtureBackup from '../../test/fixtures/backup-v1.json';
import { createTestContext } from '../../test/testAdapters';
import { getAllRecords, replaceAllRecords } from '../database/backupRepository';
import { parseBackup, serializeBackup } from '../domain/backup';
import { sortBy } from '../domain/collections';
import { DomainError } from '../domain/DomainError';
import { priceShifts } from '../domain/payTotals';
import { formatBackupError } from '../formatters/backup';
import { createI18n } from '../i18n';
import { saveBackup, shareBackup } from './backupService';
import { loadPreferences } from './preferenceService';
import { pickRestoreCandidate, restoreBackup } from './restoreService';

const { t } = createI18n('en');
const sampleBackup = parseBackup(
  JSON.stringify({
    ...buildSampleBackup('en'),
    payslips: [buildPayslip({ workplaceId: buildSampleBackup('en').workplaces[0].id })],
  }),
);

async function restoreText(context, text) {
  context.fileStorage.pickedText = text;
  await restoreBackup(context, await pickRestoreCandidate(context));
}

/** Returns whether `error` is a validation error whose message has no untranslated part. */
function isExplained(error) {
  return (
    error instanceof DomainError &&
    !/restore\.|records\.|undefined|\{\{/.test(formatBackupError(error, t))
  );
}

async function hasValidRecords({ connection }) {
  const { shifts, workplaces } = parseBackup(
    serializeBackup(await getAllRecords(connection), null),
  );
  return priceShifts(shifts, workplaces).every(({ pay }) => Number.isInteger(pay.total));
}

function listPaths(node) {
  if (node === null || typeof node !== 'object') return [];
  return Object.keys(node).flatMap((key) => [
    [key],
    ...listPaths(node[key]).map((path) => [key, ...path]),
  ]);
}

function replaceValue(json, path, value) {
  const copy = structuredClone(json);
  path.slice(0, -1).reduce((node, key) => node[key], copy)[path.at(-1)] = value;
  return JSON.stringify(copy);
}

it('preserves any stored data field for field through backup and restore', async () => {
  const source = await createTestContext();
  const target = await createTestContext();
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      await replaceAllRecords(source.connection, records);
      await saveBackup(source);

      await restoreText(target, source.fileStorage.files.pop().text);

      const shifts = sortBy(records.shifts, ({ date, start }) => date + start);
      expect(await getAllRecords(target.connection)).toMatchObject({ ...records, shifts });
    }),
    { numRuns: 100 },
  );
});

it('either restores a mutated backup or names the cause', async () => {
  const context = await createTestContext();
  const fixtureText = JSON.stringify(fixtureBackup);
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.nat(40),
    fc.constantFrom(
      undefined,
      '09:00',
      '2027-02-30',
      fixtureBackup.shifts[0].id,
      fixtureBackup.shifts[0].date,
    ),
  );
  const textArbitrary = fc.oneof(
    {
      weight: 9,
      arbitrary: fc
        .tuple(fc.constantFrom(...listPaths(fixtureBackup)), valueArbitrary)
        .map(([path, value]) => replaceValue(fixtureBackup, path, value)),
    },
    {
      weight: 1,
      arbitrary: fc
        .nat(fixtureText.length)
        .map((index) => fixtureText.slice(0, index) + fixtureText.slice(index + 1)),
    },
  );

  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const error = await restoreText(context, text).then(
        () => null,
        (rejection) => rejection,
      );

      expect(error ? isExplained(error) : await hasValidRecords(context)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

it('keeps the old data after a failure at any statement', async () => {
  const context = await createTestContext({ shifts: [buildShift()] });
  const expected = await getAllRecords(context.connection);
  const referenceContext = await createTestContext();
  const statementSpy = jest.spyOn(referenceContext.connection, 'runAsync');
  await restoreBackup(referenceContext, { backup: sampleBackup });
  const statementCount = statementSpy.mock.calls.length;
  let remainingCount;
  injectWriteFailure(context.connection, () => (remainingCount -= 1) === 0);

  for (let statementNumber = 1; statementNumber <= statementCount; statementNumber += 1) {
    remainingCount = statementNumber;
    await expect(restoreBackup(context, { backup: sampleBackup })).rejects.toThrow('SQLITE_FULL');
    expect(await getAllRecords(context.connection)).toEqual(expected);
  }
  expect(statementCount).toBeGreaterThan(10);
});

it('refuses a file over 50 MB without reading it', async () => {
  const file = { byteCount: 50_000_001, readText: jest.fn(), deleteCopy() {} };
  const context = await createTestContext({
    adapters: { fileStorage: { pickFile: async () => file } },
  });

  await expect(pickRestoreCandidate(context)).rejects.toMatchObject({ code: 'backupTooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

it('deletes the cached copy of a picked file that it rejects', async () => {
  const file = { byteCount: 1, readText: async () => '{', deleteCopy: jest.fn() };
  const context = await createTestContext({
    adapters: { fileStorage: { pickFile: async () => file } },
  });

  await expect(pickRestoreCandidate(context)).rejects.toThrow();
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

it('keeps this device’s purchase through a restore', async () => {
  const context = await createTestContext({ settings: { adsRemoved: true } });

  await restoreBackup(context, { backup: sampleBackup });

  expect((await loadPreferences(context)).settings.adsRemoved).toBe(true);
});

it.each([
  ['a share', shareBackup],
  ['a cancelled save', saveBackup],
])('does not record %s as a backup', async (description, runBackup) => {
  const context = await createTestContext();
  context.fileStorage.saveToDirectory = async () => false;

  await runBackup(context);

  expect((await loadPreferences(context)).settings.lastBackupAt).toBeNull();
});
