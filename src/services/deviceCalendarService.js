import { getDeviceState, updateDeviceState } from '../database/deviceStateRepository';
import {
  listShiftsByIds,
  listShiftsInRange,
  updateCalendarEventId,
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

/** Makes the event of each of `shifts` match the database. Only this writes `calendarEventId`. */
async function syncCalendarEvents(
  { database, deviceCalendar },
  { calendarId, shifts, onProgress },
) {
  for (const [index, { id, calendarEventId }] of shifts.entries()) {
    const stored = await database.runQuery((connection) => readShiftEvent(connection, id));
    const eventId = stored
      ? await deviceCalendar.saveEvent(calendarId, stored.eventId ?? calendarEventId, stored.event)
      : calendarEventId;
    // The shift can also be deleted while its event is being saved.
    const shiftExists = await database.runQuery((connection) =>
      updateCalendarEventId(connection, id, eventId),
    );
    if (!shiftExists && eventId) await deviceCalendar.deleteEvent(calendarId, eventId);
    onProgress?.({ completedCount: index + 1, totalCount: shifts.length });
  }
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

/**
 * Resolves to `{ status, eventCount? }`. `status` is `exported`, `denied`, or `needsAccountCalendar`
 * when the device refuses a local calendar and `allowsAccountCalendar` is not set.
 */
export async function exportToCalendar(
  serviceContext,
  { selection, allowsAccountCalendar = false, onProgress },
) {
  const { database, deviceCalendar, enqueueCalendarTask } = serviceContext;
  if ((await deviceCalendar.requestPermission()) !== 'granted') return { status: 'denied' };

  return enqueueCalendarTask(async () => {
    const calendarId =
      (await findDedicatedCalendarId(serviceContext)) ??
      (await deviceCalendar.createCalendar({ allowsAccountCalendar }));
    if (!calendarId) return { status: 'needsAccountCalendar' };
    await database.runTransaction((connection) => updateDeviceState(connection, { calendarId }));

    const { pricedShifts, workRange } = await loadSelectedShifts(serviceContext, selection);
    await syncCalendarEvents(serviceContext, {
      calendarId,
      shifts: pricedShifts.map(({ shift }) => shift),
      onProgress,
    });
    await deleteOrphanedEvents(serviceContext, calendarId, workRange);
    return { status: 'exported', eventCount: pricedShifts.length };
  });
}
