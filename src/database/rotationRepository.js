import { upsertRows } from './statements';

function toDayRows(rotation) {
  return rotation.days.map((templateId, dayIndex) => ({
    rotationId: rotation.id,
    dayIndex,
    templateId,
  }));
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
