import { deleteRotationsWithoutWorkingDay, listRotations } from '../database/rotationRepository';
import { deleteTemplateById, listTemplates, upsertTemplates } from '../database/templateRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { createDefaultPreset } from '../domain/shift';
import { attachWorkplaces } from '../domain/template';
import { runWrite } from './writeService';

/**
 * Resolves to a template entry, `{ template, workplace }`, for each template in the user's order.
 */
export function loadTemplateEntries({ database }) {
  return database.runQuery(async (connection) =>
    attachWorkplaces(await listTemplates(connection), await listWorkplaces(connection)),
  );
}

/**
 * Resolves to `{ template, rotations }`: every rotation, and the stored template or
 * without `templateId` a new template with the optional `preset`.
 */
export function loadTemplateDraft({ database, generateId }, { templateId, preset }) {
  return database.runQuery(async (connection) => {
    const templates = await listTemplates(connection);
    const template = templates.find(({ id }) => id === templateId) ?? {
      id: generateId(),
      name: '',
      calendarLabel: '',
      ...(preset ?? createDefaultPreset(null)),
      sortOrder: (templates.at(-1)?.sortOrder ?? -1) + 1,
    };
    return { template, rotations: await listRotations(connection) };
  });
}

export function saveTemplate(serviceContext, template) {
  return runWrite(serviceContext, (connection) => upsertTemplates(connection, [template]));
}

export function reorderTemplates(serviceContext, orderedTemplates) {
  const templates = orderedTemplates.map((template, sortOrder) => ({ ...template, sortOrder }));
  return runWrite(serviceContext, (connection) => upsertTemplates(connection, templates));
}

export function deleteTemplate(serviceContext, templateId) {
  return runWrite(serviceContext, async (connection) => {
    await deleteTemplateById(connection, templateId);
    await deleteRotationsWithoutWorkingDay(connection);
  });
}
