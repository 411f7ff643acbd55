import { deleteRotationById, listRotations, upsertRotations } from '../database/rotationRepository';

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

export function saveRotation({ database }, rotation) {
  return database.runTransaction((connection) => upsertRotations(connection, [rotation]));
}

export function deleteRotation({ database }, rotationId) {
  return database.runTransaction((connection) => deleteRotationById(connection, rotationId));
}
