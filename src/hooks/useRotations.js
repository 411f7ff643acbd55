import {
  deleteRotation,
  loadRotationDraft,
  loadRotations,
  saveRotation,
} from '../services/rotationService';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useDraftQuery, useServiceQuery } from './useServiceQuery';

export function useRotations() {
  return useServiceQuery('rotations', loadRotations);
}

export function useRotationDraft(rotationId) {
  return useDraftQuery('rotationDraft', loadRotationDraft, { rotationId });
}

export function useSaveRotation() {
  return useServiceMutation(saveRotation, { successKey: 'rotation.saved' });
}

export function useDeleteRotation() {
  return useActionMutation(deleteRotation, { successKey: 'rotation.deleted' });
}
