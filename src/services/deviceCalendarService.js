import { getDeviceState, updateDeviceState } from '../database/deviceStateRepository';
import {
  listShiftsByIds,
  listShiftsInRange,
  clearCalendarEventIds,
  updateCalendarEventIds,
} from '../database/shiftRepository';
import { findWorkplace } from '../database/workplaceRepository';
import { buildCalendarEvent } from '../domain/calendarEvent';
import { deduplicateById } from '../domain/collections';
import { loadSelectedShifts } from './exportSelectionService';

async function findDedicatedCalendarId({ database, deviceCalendar }) {
  const { calendarId } = await database.runQuery(getDeviceState);
  return deviceCalendar.findCalendarId(calendarId);
}

/** Reads the current state of a shift, which can differ from when its sync was requested. */
async function readShiftEvent(connection, shiftId) {
  const [shift] = await listShiftsByIds(connection, [shiftId]);
  if (!shift) return null;
  const workplace = await findWorkplace(connection, shift.workplaceId);
  return { eventId: shift.calendarEventId, event: buildCalendarEvent(shift, workplace) };
}

async function syncCalendarEvent(
  { database, deviceCalendar },
  calendarId,
  { id, calendarEventId },
) {
  const shiftEvent = await database.runQuery((connection) => readShiftEvent(connection, id));
  const eventId = shiftEvent
    ? await deviceCalendar.saveEvent(
        calendarId,
        shiftEvent.eventId ?? calendarEventId,
        shiftEvent.event,
      )
    : calendarEventId;
  // The shift can also be deleted while its event is being saved.
  const linkedCount = await database.runQuery((connection) =>
    updateCalendarEventIds(connection, [{ id, calendarEventId: eventId }]),
  );
  if (linkedCount === 0 && eventId) await deviceCalendar.deleteEvent(calendarId, eventId);
}

/** Makes the event of each of `shifts` match the database. One failure does not stop the others. */
async function syncCalendarEvents(serviceContext, { calendarId, shifts, signal, onProgress }) {
  const errors = [];
  for (const [index, shift] of shifts.entries()) {
    if (signal?.aborted) break;
    await syncCalendarEvent(serviceContext, calendarId, shift).catch((error) => errors.push(error));
    onProgress?.({ completedCount: index + 1, totalCount: shifts.length });
  }
  if (errors.length > 0) throw errors[0];
}

/**
 * After a commit, updates or deletes the events of those `affectedShifts` that had one. It runs in
 * the background, and the queue absorbs a failure, which the next export repairs.
 */
export function requestCalendarSync(serviceContext, affectedShifts) {
  const shifts = deduplicateById(affectedShifts.filter((shift) => shift.calendarEventId));
  if (shifts.length === 0) return;
  serviceContext.enqueueCalendarTask(async () => {
    if ((await serviceContext.deviceCalendar.permissionStatus()) !== 'granted') return;
    const calendarId = await findDedicatedCalendarId(serviceContext);
    if (calendarId) await syncCalendarEvents(serviceContext, { calendarId, shifts });
  });
}

/** Deletes the events in `range` that no shift refers to, which a failure or a reinstall leaves. */
async function deleteOrphanedEvents({ database, deviceCalendar }, calendarId, range) {
  const shifts = await database.runQuery((connection) => listShiftsInRange(connection, range));
  const referencedIds = new Set(shifts.map((shift) => shift.calendarEventId));
  for (const eventId of await deviceCalendar.listEventIds(calendarId, range)) {
    if (!referencedIds.has(eventId)) await deviceCalendar.deleteEvent(calendarId, eventId);
  }
}

async function findOrCreateCalendar(serviceContext, allowsAccountCalendar) {
  const { database, deviceCalendar } = serviceContext;
  const existingCalendarId = await findDedicatedCalendarId(serviceContext);
  const calendarId =
    existingCalendarId ?? (await deviceCalendar.createCalendar({ allowsAccountCalendar }));
  await database.runTransaction(async (connection) => {
    // After a storage reset Android reuses event ids, so an old id could name another shift's
    // event.
    if (!existingCalendarId) await clearCalendarEventIds(connection);
    await updateDeviceState(connection, { calendarId });
  });
  return calendarId;
}

/**
 * Resolves to `{ status, eventCount? }`. `status` is `exported`, `denied`, `stopped` through the
 * abort `signal`, or `needsAccountCalendar` when the device refuses a local calendar and
 * `allowsAccountCalendar` is not set.
 */
export async function exportToCalendar(
  serviceContext,
  { selection, allowsAccountCalendar = false, signal, onProgress },
) {
  const { deviceCalendar, enqueueCalendarTask } = serviceContext;
  if ((await deviceCalendar.requestPermission()) !== 'granted') return { status: 'denied' };

  return enqueueCalendarTask(async () => {
    const calendarId = await findOrCreateCalendar(serviceContext, allowsAccountCalendar);
    if (!calendarId) return { status: 'needsAccountCalendar' };

    const { pricedShifts, workRange } = await loadSelectedShifts(serviceContext, selection);
    const shifts = pricedShifts.map(({ shift }) => shift);
    await syncCalendarEvents(serviceContext, { calendarId, shifts, signal, onProgress });
    if (signal?.aborted) return { status: 'stopped' };
    await deleteOrphanedEvents(serviceContext, calendarId, workRange);
    return { status: 'exported', eventCount: shifts.length };
  });
}
