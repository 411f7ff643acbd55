// Runs random sequences of user operations on real SQLite.
import * as fc from 'fast-check';
import { injectWriteFailure } from '../../dev/writeFailure';
import { createDateArbitrary, createShiftArbitrary } from '../../test/arbitraries';
import {
  buildBackup,
  buildCafe,
  buildRotation,
  buildTemplate,
  buildWorkplace,
  CAFE_ID,
} from '../../test/builders';
import { createTestContext, listStoredShifts } from '../../test/testAdapters';
import { getAllRecords, replaceAllRecords } from '../database/backupRepository';
import { sortBy } from '../domain/collections';
import { offsetDate } from '../domain/date';
import { applyRotation } from './planningService';
import { commitShiftChanges } from './shiftChangeService';
import { deleteShifts, saveShift } from './shiftService';
import { deleteWorkplace } from './workplaceService';

const templates = [
  buildTemplate({ start: '06:00', end: '14:00' }),
  buildTemplate({ start: '22:00', end: '07:00' }),
  buildTemplate({ start: '12:00', end: '23:00', workplaceId: CAFE_ID }),
];
const initialRecords = buildBackup({ workplaces: [buildWorkplace(), buildCafe()], templates });

// Independent of the domain's overlap functions, which are part of what is being tested.
const OVERLAP_QUERY = `
  WITH intervals AS (
    SELECT id, workplaceId, unixepoch(date || ' ' || start) AS startTime,
           unixepoch(date || ' ' || "end") + 86400 * ("end" <= start) AS endTime
    FROM shifts
  )
  SELECT first.id, second.id FROM intervals AS first JOIN intervals AS second
  ON first.workplaceId = second.workplaceId AND first.id < second.id
  AND first.startTime < second.endTime AND second.startTime < first.endTime`;

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.oneof(
      { weight: 15, arbitrary: fc.constantFrom('add', 'edit', 'delete', 'rotation', 'undo') },
      { weight: 1, arbitrary: fc.constant('deleteWorkplace') },
    ),
    recordIndex: fc.nat(),
    shift: createShiftArbitrary({ date: createDateArbitrary('2027-05-01', 6) }),
    days: fc.array(fc.constantFrom(null, ...templates.map(({ id }) => id)), {
      minLength: 1,
      maxLength: 4,
    }),
    conflictPolicy: fc.constantFrom('skip', 'overwrite'),
    removesOtherShifts: fc.boolean(),
    failingStatementIndex: fc.nat(3),
  }),
  { minLength: 10, maxLength: 20 },
);

/** Resolves to the service's result, or undefined when the operation has no record to act on. */
async function callService(context, operation, lastResult) {
  const { shifts, workplaces } = await getAllRecords(context.connection);
  const storedShift = shifts[operation.recordIndex % shifts.length];
  const workplace = workplaces[operation.recordIndex % workplaces.length];
  const shift = { ...operation.shift, workplaceId: workplace?.id };
  const range = { startDate: shift.date, endDate: offsetDate(shift.date, 5) };

  switch (operation.type) {
    case 'add':
      return workplace && saveShift(context, shift);
    case 'edit':
      return storedShift && saveShift(context, { ...shift, id: storedShift.id });
    case 'delete':
      return storedShift && deleteShifts(context, [storedShift]);
    case 'rotation':
      return applyRotation(context, {
        ...operation,
        rotation: buildRotation({ days: operation.days }),
        range,
        workplaceId: null,
      });
    case 'undo':
      return lastResult && commitShiftChanges(context, lastResult.inverseChanges);
    default:
      return workplace && deleteWorkplace(context, workplace.id);
  }
}

function ignoreConflict(error) {
  if (error.code !== 'shiftConflict') throw error;
}

/** Calls `checkStep(runOperation, operation)` for each operation of many random sequences. */
function checkSequences(context, checkStep) {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    await replaceAllRecords(context.connection, initialRecords);
    let lastResult;
    for (const operation of operations) {
      lastResult = await checkStep(
        () => callService(context, operation, lastResult).catch(ignoreConflict),
        operation,
      );
    }
  });
  return fc.assert(property, { numRuns: 50 });
}

async function listShiftsById(context) {
  return sortBy(await listStoredShifts(context), ({ id }) => id);
}

it('never stores two overlapping shifts at one workplace', async () => {
  const context = await createTestContext();

  await checkSequences(context, async (runOperation) => {
    const result = await runOperation();
    expect(await context.connection.getAllAsync(OVERLAP_QUERY)).toEqual([]);
    return result;
  });
});

it('restores the previous shifts on Undo', async () => {
  expect.hasAssertions();
  const context = await createTestContext();

  await checkSequences(context, async (runOperation) => {
    const expected = await listShiftsById(context);
    const result = await runOperation();
    if (!result) return undefined;
    const undoResult = await commitShiftChanges(context, result.inverseChanges);
    expect(await listShiftsById(context)).toEqual(expected);
    // Redoes the operation, so that the sequence accumulates shifts.
    return commitShiftChanges(context, undoResult.inverseChanges);
  });
});

it('changes nothing when a write fails', async () => {
  expect.hasAssertions();
  const context = await createTestContext();
  let pendingFailures = [];
  injectWriteFailure(context.connection, () => pendingFailures.shift());

  await checkSequences(context, async (runOperation, { failingStatementIndex }) => {
    const expected = await getAllRecords(context.connection);
    pendingFailures = [...Array(failingStatementIndex).fill(false), true];
    const result = await runOperation().catch(async (error) => {
      expect(error.message).toContain('SQLITE_FULL');
      expect(await getAllRecords(context.connection)).toEqual(expected);
    });
    pendingFailures = [];
    return result;
  });
});
