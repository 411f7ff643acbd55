import { deleteRotationById, listRotations, upsertRotations } from '../database/rotationRepository';
import { runWrite } from './writeService';

export function loadRotations({ database }) {
  return database.runQuery(listRotations);
}

/** Resolves to the stored rotation, or without `rotationId` to a new empty one. */
export async function loadRotationDraft(serviceContext, { rotationId }) {
  const rotations = await loadRotations(serviceContext);
  return (
    rotations.find(({ id }) => id === rotationId) ?? {
      id: serviceContext.generateId(),
      name: '',
      days: [],
    }
  );
}

export function saveRotation(serviceContext, rotation) {
  return runWrite(serviceContext, (connection) => upsertRotations(connection, [rotation]));
}

export function deleteRotation(serviceContext, rotationId) {
  return runWrite(serviceContext, (connection) => deleteRotationById(connection, rotationId));
}
