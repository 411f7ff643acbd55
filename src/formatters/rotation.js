import { joinDetails } from './text';

/** `6-day cycle · 4 shifts` */
export function formatRotationCycle(days, t) {
  const shiftCount = days.filter((templateId) => templateId !== null).length;
  return joinDetails(
    t('rotation.cycleLength', { dayCount: days.length }),
    t('rotation.shiftsPerCycle', { count: shiftCount }),
  );
}

/** Returns a sentence for each of `rotations` that deleting the templates `templateIds` changes. */
export function formatRotationChanges(templateIds, rotations, t) {
  return rotations
    .filter(({ days }) => days.some((templateId) => templateIds.includes(templateId)))
    .map(({ name, days }) => {
      const hasOtherWork = days.some(
        (templateId) => templateId !== null && !templateIds.includes(templateId),
      );
      return t(hasOtherWork ? 'template.deleteChangesRotation' : 'template.deleteRemovesRotation', {
        name,
      });
    });
}
