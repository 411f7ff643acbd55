import { SHIFT_FIELDS } from '../domain/schemas/shift';
import { upsertRows } from './sqlHelpers';

const IN_RANGE = 'WHERE date BETWEEN ?1 AND ?2 AND (?3 IS NULL OR workplaceId = ?3)';

function toShift(row) {
  return {
    ...row,
    is24HourShift: row.is24HourShift === 1,
    isHoliday: row.isHoliday === 1,
    transport: row.transport === 1,
  };
}

async function selectShifts(connection, clauses, parameters) {
  const rows = await connection.getAllAsync(`SELECT * FROM shifts ${clauses}`, parameters);
  return rows.map(toShift);
}

/**
 * Returns the shifts that start in the range, at the optional `workplaceId`, in chronological
 * order.
 */
export function listShiftsInRange(connection, { startDate, endDate }, workplaceId = null) {
  return selectShifts(connection, `${IN_RANGE} ORDER BY date, start`, [
    startDate,
    endDate,
    workplaceId,
  ]);
}

export function listShiftsOnDates(connection, dates) {
  return selectShifts(connection, 'WHERE date IN (SELECT value FROM json_each(?))', [
    JSON.stringify(dates),
  ]);
}

export function listShiftsByIds(connection, shiftIds) {
  return selectShifts(connection, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(shiftIds),
  ]);
}

/** Returns the shifts of a workplace that start after `now`, a `{ date, time }`. */
export function listFutureShifts(connection, workplaceId, now) {
  return selectShifts(connection, 'WHERE workplaceId = ? AND (date, start) > (?, ?)', [
    workplaceId,
    now.date,
    now.time,
  ]);
}

/** Returns the first `limit` shifts that start after `time` on `date`. */
export function listNextShifts(connection, { date, time }, limit) {
  return selectShifts(connection, 'WHERE (date, start) > (?, ?) ORDER BY date, start LIMIT ?', [
    date,
    time,
    limit,
  ]);
}

const MOST_RECENTLY_SAVED = `workplaceId NOT IN (SELECT id FROM workplaces WHERE archived)
  ORDER BY updatedAt DESC, rowid DESC LIMIT ?`;

/** Returns the most recently saved shift of an unarchived workplace, or null. */
export async function findLastSavedShift(connection) {
  const [shift] = await selectShifts(connection, `WHERE ${MOST_RECENTLY_SAVED}`, [1]);
  return shift ?? null;
}

/** Returns the most recently saved shifts of unarchived workplaces that came from no template. */
export function listRecentCustomShifts(connection, limit) {
  return selectShifts(connection, `WHERE templateId IS NULL AND ${MOST_RECENTLY_SAVED}`, [limit]);
}

export async function findLatestShift(connection, workplaceId) {
  const [shift] = await selectShifts(
    connection,
    'WHERE workplaceId = ? ORDER BY date DESC, start DESC LIMIT 1',
    [workplaceId],
  );
  return shift ?? null;
}

/** Returns the first `limit` distinct dates, from `startDate`, on which a workplace has shifts. */
export async function listShiftDates(connection, { workplaceId, startDate, limit }) {
  const rows = await connection.getAllAsync(
    'SELECT DISTINCT date FROM shifts WHERE workplaceId = ? AND date >= ? ORDER BY date LIMIT ?',
    [workplaceId, startDate, limit],
  );
  return rows.map((row) => row.date);
}

/** Returns the nearest dates before and after `date` on which a workplace has shifts, or null. */
export function getAdjacentShiftDates(connection, workplaceId, date) {
  return connection.getFirstAsync(
    `SELECT
       (SELECT MAX(date) FROM shifts WHERE workplaceId = ?1 AND date < ?2) AS previousDate,
       (SELECT MIN(date) FROM shifts WHERE workplaceId = ?1 AND date > ?2) AS nextDate`,
    [workplaceId, date],
  );
}

export async function countShiftsInRange(connection, { startDate, endDate }, workplaceId) {
  const row = await connection.getFirstAsync(
    `SELECT COUNT(*) AS shiftCount FROM shifts ${IN_RANGE}`,
    [startDate, endDate, workplaceId],
  );
  return row.shiftCount;
}

/** Returns the first date, from `startDate`, on which no shift starts. */
export async function findFirstDateWithoutShift(connection, startDate) {
  const row = await connection.getFirstAsync(
    `WITH RECURSIVE candidates (date) AS (
       SELECT ?
       UNION ALL
       SELECT date(candidates.date, '+1 day') FROM candidates
       WHERE EXISTS (SELECT 1 FROM shifts WHERE shifts.date = candidates.date)
     )
     SELECT MAX(date) AS date FROM candidates`,
    [startDate],
  );
  return row.date;
}

/** Writes every field except `calendarEventId`, which is not part of `shiftSchema`. */
export function upsertShifts(connection, shifts) {
  return upsertRows(connection, 'shifts', SHIFT_FIELDS, shifts);
}

export function deleteShiftsByIds(connection, shiftIds) {
  return connection.runAsync('DELETE FROM shifts WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(shiftIds),
  ]);
}

/** Returns the shifts of a workplace that have a device calendar event. */
export function listExportedShifts(connection, workplaceId) {
  return selectShifts(connection, 'WHERE workplaceId = ? AND calendarEventId IS NOT NULL', [
    workplaceId,
  ]);
}

export function listShiftsWithWageOverride(connection, workplaceId) {
  return selectShifts(connection, 'WHERE workplaceId = ? AND wageOverride IS NOT NULL', [
    workplaceId,
  ]);
}

/**
 * Stores each `{ id, calendarEventId }` of `eventLinks`, and returns how many of those shifts
 * exist.
 */
export async function updateCalendarEventIds(connection, eventLinks) {
  const { changes } = await connection.runAsync(
    `UPDATE shifts SET calendarEventId = link.value ->> 'calendarEventId'
     FROM json_each(?) AS link WHERE shifts.id = link.value ->> 'id'`,
    [JSON.stringify(eventLinks)],
  );
  return changes;
}

export function clearCalendarEventIds(connection) {
  return connection.runAsync(
    'UPDATE shifts SET calendarEventId = NULL WHERE calendarEventId IS NOT NULL',
    [],
  );
}
