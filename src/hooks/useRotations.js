import { useTranslation } from 'react-i18next';
import {
  deleteRotation,
  loadRotationDraft,
  loadRotations,
  saveRotation,
} from '../services/rotationService';
import { showWriteSuccess } from './feedback';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useDraftQuery, useServiceQuery } from './useServiceQuery';

export function useRotations() {
  return useServiceQuery('rotations', loadRotations);
}

export function useRotationDraft(rotationId) {
  return useDraftQuery('rotationDraft', loadRotationDraft, { rotationId });
}

export function useSaveRotation() {
  const { t } = useTranslation();
  return useServiceMutation(saveRotation, {
    onSuccess: () => showWriteSuccess(t('rotation.saved')),
  });
}

export function useDeleteRotation() {
  const { t } = useTranslation();
  return useActionMutation(deleteRotation, {
    onSuccess: () => showWriteSuccess(t('rotation.deleted')),
  });
}
