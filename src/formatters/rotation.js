import { joinDetails, joinSentences } from './text';

/** `6-day cycle · 4 shifts` */
export function formatRotationCycle(days, t) {
  const shiftCount = days.filter((templateId) => templateId !== null).length;
  return joinDetails(
    t('rotation.cycleLength', { dayCount: days.length }),
    t('rotation.shiftsPerCycle', { count: shiftCount }),
  );
}

/** Describes what deleting a template does to its shifts and to the `rotations` that use it. */
export function formatTemplateDeletion(templateId, rotations, t) {
  const rotationSentences = rotations.map(({ name, days }) => {
    const hasOtherWork = days.some((dayTemplateId) => ![null, templateId].includes(dayTemplateId));
    return t(hasOtherWork ? 'template.deleteChangesRotation' : 'template.deleteRemovesRotation', {
      name,
    });
  });
  return joinSentences([t('template.deleteKeepsShifts'), ...rotationSentences], t);
}
