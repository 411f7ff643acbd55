// Creates shifts from templates and rotations. A plan is made and written in one transaction.
import { listShiftsInRange } from '../database/shiftRepository';
import { listTemplates } from '../database/templateRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { getOverlapSearchRange } from '../domain/conflicts';
import { adaptPresetToDate } from '../domain/rates';
import { planRotation } from '../domain/rotationPlan';
import { createShift } from '../domain/shift';
import { planShifts } from '../domain/shiftPlan';
import { attachWorkplaces, filterActiveEntries } from '../domain/template';
import { runShiftTransaction } from './shiftChangeService';

function createCandidateFactory({ clock, generateId }, workplaces) {
  const updatedAt = clock.now().toISOString();
  return function createCandidate(date, template) {
    const preset = adaptPresetToDate(template, workplaces, date);
    return createShift({ id: generateId(), date, preset, templateId: template.id, updatedAt });
  };
}

/** Adds a shift on each of `dates`. Resolves to the plan and `inverseChanges`. */
export function applyTemplate(serviceContext, { template, dates, conflictPolicy = 'skip' }) {
  return runShiftTransaction(serviceContext, async (connection) => {
    const createCandidate = createCandidateFactory(
      serviceContext,
      await listWorkplaces(connection),
    );
    return planShifts({
      candidateShifts: [...dates].sort().map((date) => createCandidate(date, template)),
      existingShifts: await listShiftsInRange(connection, getOverlapSearchRange(dates)),
      conflictPolicy,
    });
  });
}

async function readRotationPlan(connection, serviceContext, request) {
  const { range, workplaceId } = request;
  const workplaces = await listWorkplaces(connection);
  const allEntries = attachWorkplaces(await listTemplates(connection), workplaces);
  // An archived workplace gets no new shifts, but its templates can serve another workplace.
  const templateEntries = workplaceId === null ? filterActiveEntries(allEntries) : allEntries;
  return planRotation(request, {
    templates: templateEntries.map(({ template }) => template),
    existingShifts: await listShiftsInRange(
      connection,
      getOverlapSearchRange([range.startDate, range.endDate]),
    ),
    createCandidate: createCandidateFactory(serviceContext, workplaces),
  });
}

/** Resolves to the plan of `request` without writing it; see `planRotation`. */
export function loadRotationPreview(serviceContext, request) {
  return serviceContext.database.runQuery((connection) =>
    readRotationPlan(connection, serviceContext, request),
  );
}

/** Writes the plan of `request`. Resolves to the plan and `inverseChanges`. */
export function applyRotation(serviceContext, request) {
  return runShiftTransaction(serviceContext, (connection) =>
    readRotationPlan(connection, serviceContext, request),
  );
}
