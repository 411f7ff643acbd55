import { filterActiveEntries } from '../domain/template';
import {
  deleteTemplate,
  loadTemplateDraft,
  loadTemplateEntries,
  reorderTemplates,
  saveTemplate,
} from '../services/templateService';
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
  return useServiceMutation(saveTemplate, { successKey: 'template.saved' });
}

export function useReorderTemplates(onSettled) {
  return useActionMutation(reorderTemplates, { onSettled });
}

export function useDeleteTemplate() {
  return useActionMutation(deleteTemplate, { successKey: 'template.deleted' });
}
