// Creates shifts from templates and rotations. A plan is made and written in one transaction.
import { listShiftsInRange } from '../database/shiftRepository';
import { listTemplates } from '../database/templateRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { getOverlapSearchRange } from '../domain/conflicts';
import { planRotation } from '../domain/rotationPlan';
import { createShift } from '../domain/shift';
import { planShifts } from '../domain/shiftPlan';
import { attachWorkplaces } from '../domain/template';
import { runShiftTransaction } from './shiftChangeService';

function createCandidateFactory({ clock, generateId }) {
  const updatedAt = clock.now().toISOString();
  return (date, template) =>
    createShift({ id: generateId(), date, preset: template, templateId: template.id, updatedAt });
}

/** Adds a shift on each of `dates`. Resolves to the plan and `inverseChanges`. */
export function applyTemplate(serviceContext, { template, dates, conflictPolicy = 'skip' }) {
  const createCandidate = createCandidateFactory(serviceContext);
  return runShiftTransaction(serviceContext, async (connection) =>
    planShifts({
      candidateShifts: [...dates].sort().map((date) => createCandidate(date, template)),
      existingShifts: await listShiftsInRange(connection, getOverlapSearchRange(dates)),
      conflictPolicy,
    }),
  );
}

async function readRotationPlan(connection, request, createCandidate) {
  const { range, workplaceId } = request;
  const templateEntries = attachWorkplaces(
    await listTemplates(connection),
    await listWorkplaces(connection),
  );
  return planRotation(request, {
    // An archived workplace gets no new shifts, but its templates can serve another workplace.
    templates: templateEntries
      .filter(({ workplace }) => workplaceId !== null || !workplace.archived)
      .map(({ template }) => template),
    existingShifts: await listShiftsInRange(
      connection,
      getOverlapSearchRange([range.startDate, range.endDate]),
    ),
    createCandidate,
  });
}

/** Resolves to the plan of `request` without writing it; see `planRotation`. */
export function loadRotationPreview(serviceContext, request) {
  const createCandidate = createCandidateFactory(serviceContext);
  return serviceContext.database.runQuery((connection) =>
    readRotationPlan(connection, request, createCandidate),
  );
}

/** Writes the plan of `request`. Resolves to the plan and `inverseChanges`. */
export function applyRotation(serviceContext, request) {
  const createCandidate = createCandidateFactory(serviceContext);
  return runShiftTransaction(serviceContext, (connection) =>
    readRotationPlan(connection, request, createCandidate),
  );
}
