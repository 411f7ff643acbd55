import { hasEqualFields, indexById } from './collections';
import { SHIFT_PRESET_FIELDS } from './schemas/shift';
import { calendarLabelSchema } from './schemas/template';

const RECENT_PRESET_LIMIT = 3;
const RECENT_PRESET_FIELDS = ['workplaceId', 'start', 'end'];

/** Returns a template entry, `{ template, workplace }`, for each of `templates`. */
export function attachWorkplaces(templates, workplaces) {
  const workplacesById = indexById(workplaces);
  return templates.map((template) => ({
    template,
    workplace: workplacesById.get(template.workplaceId),
  }));
}

/** Returns the template entries that are offered for new shifts. */
export function filterActiveEntries(templateEntries) {
  return templateEntries.filter(({ workplace }) => !workplace.archived);
}

export function hasEqualPreset(firstPreset, secondPreset) {
  return hasEqualFields(firstPreset, secondPreset, SHIFT_PRESET_FIELDS);
}

/** Returns the first of `recentShifts` whose times are distinct and are offered by no template. */
export function listRecentPresets(recentShifts, templates) {
  const presets = [];
  for (const shift of recentShifts) {
    const isOffered = [...templates, ...presets].some((preset) =>
      hasEqualFields(preset, shift, RECENT_PRESET_FIELDS),
    );
    if (!isOffered) presets.push(shift);
  }
  return presets.slice(0, RECENT_PRESET_LIMIT);
}

/**
 * Returns the `templateId` to store for an edited shift, which selects its calendar label. The
 * link survives a changed end or break, but not a changed start or workplace.
 */
export function resolveTemplateId(shift, initialShift, templates) {
  const linkSource =
    shift.templateId === initialShift.templateId
      ? initialShift
      : templates.find(({ id }) => id === shift.templateId);
  if (shift.templateId && hasEqualFields(shift, linkSource, ['workplaceId', 'start']))
    return shift.templateId;
  return templates.find((template) => hasEqualPreset(template, shift))?.id ?? null;
}

/** Returns the first word of `name` if it fits a calendar label, else `''`. */
export function suggestCalendarLabel(name) {
  const [firstWord] = name.trim().split(/\s/);
  return calendarLabelSchema.safeParse(firstWord).data ?? '';
}
