import { useTranslation } from 'react-i18next';
import { filterActiveEntries } from '../domain/template';
import {
  deleteTemplate,
  loadTemplateDraft,
  loadTemplateEntries,
  reorderTemplates,
  saveTemplate,
} from '../services/templateService';
import { showWriteSuccess } from './feedback';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useDraftQuery, useServiceQuery } from './useServiceQuery';

export function useTemplateEntries(queryOptions) {
  return useServiceQuery('templateEntries', loadTemplateEntries, undefined, queryOptions);
}

export function useActiveTemplateEntries() {
  return useTemplateEntries({ select: filterActiveEntries });
}

export function useTemplateDraft(parameters) {
  return useDraftQuery('templateDraft', loadTemplateDraft, parameters);
}

export function useSaveTemplate() {
  const { t } = useTranslation();
  return useServiceMutation(saveTemplate, {
    onSuccess: () => showWriteSuccess(t('template.saved')),
  });
}

export function useReorderTemplates(onSettled) {
  return useActionMutation(reorderTemplates, { onSettled });
}

export function useDeleteTemplate() {
  const { t } = useTranslation();
  return useActionMutation(deleteTemplate, {
    onSuccess: () => showWriteSuccess(t('template.deleted')),
  });
}
