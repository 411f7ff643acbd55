import { groupBy } from '../domain/collections';
import { upsertRows } from './sqlHelpers';

function toDayRows(rotation) {
  return rotation.days.map((templateId, dayIndex) => ({
    rotationId: rotation.id,
    dayIndex,
    templateId,
  }));
}

/** Returns every rotation in creation order. */
export async function listRotations(connection) {
  const rows = await connection.getAllAsync('SELECT id, name FROM rotations ORDER BY rowid');
  const dayRows = await connection.getAllAsync('SELECT * FROM rotation_days ORDER BY dayIndex');
  const dayRowsByRotationId = groupBy(dayRows, (dayRow) => dayRow.rotationId);
  return rows.map((row) => ({
    ...row,
    days: dayRowsByRotationId.get(row.id).map((dayRow) => dayRow.templateId),
  }));
}

export function deleteRotationById(connection, rotationId) {
  return connection.runAsync('DELETE FROM rotations WHERE id = ?', [rotationId]);
}

export async function upsertRotations(connection, rotations) {
  await upsertRows(connection, 'rotations', ['id', 'name'], rotations);
  await connection.runAsync(
    'DELETE FROM rotation_days WHERE rotationId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rotations.map((rotation) => rotation.id))],
  );
  await upsertRows(
    connection,
    'rotation_days',
    ['rotationId', 'dayIndex', 'templateId'],
    rotations.flatMap(toDayRows),
  );
}

export function deleteRotationsWithoutWorkingDay(connection) {
  return connection.runAsync(
    `DELETE FROM rotations
     WHERE id NOT IN (SELECT rotationId FROM rotation_days WHERE templateId IS NOT NULL)`,
  );
}
