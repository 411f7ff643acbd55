import { groupBy, sortBy } from './collections';
import { findConflict } from './conflicts';
import { DomainError } from './DomainError';
import { COLLECTIONS } from './schemas/records';

function assertUniqueIds(backup, collection) {
  const ids = new Set();
  backup[collection].forEach(({ id }, index) => {
    if (ids.has(id)) throw new DomainError('backupDuplicateId', { path: [collection, index] });
    ids.add(id);
  });
}

/** `getIds(record)` returns the nullable ids that must exist in `targetCollection`. */
function assertReferences(backup, collection, targetCollection, getIds) {
  const targetIds = new Set(backup[targetCollection].map(({ id }) => id));
  const index = backup[collection].findIndex((record) =>
    getIds(record).some((id) => id !== null && !targetIds.has(id)),
  );
  if (index === -1) return;
  throw new DomainError('backupDanglingReference', { path: [collection, index], targetCollection });
}

function assertDisjointShifts(shifts) {
  const conflict = findConflict(shifts);
  if (conflict) throw new DomainError('backupOverlappingShifts', { date: conflict[1].date });
}

function assertDisjointPayslips(payslips) {
  for (const workplacePayslips of groupBy(payslips, (payslip) => payslip.workplaceId).values()) {
    const sortedPayslips = sortBy(workplacePayslips, (payslip) => payslip.startDate);
    const overlappingPayslip = sortedPayslips.find(
      (payslip, index) => index > 0 && payslip.startDate <= sortedPayslips[index - 1].endDate,
    );
    if (overlappingPayslip) {
      throw new DomainError('backupOverlappingPayslips', { date: overlappingPayslip.startDate });
    }
  }
}

/** Throws a `DomainError` when individually valid records contradict each other. */
export function assertBackupIntegrity(backup) {
  for (const collection of COLLECTIONS) assertUniqueIds(backup, collection);
  for (const collection of ['shifts', 'templates', 'payslips']) {
    assertReferences(backup, collection, 'workplaces', (record) => [record.workplaceId]);
  }
  assertReferences(backup, 'shifts', 'templates', (shift) => [shift.templateId]);
  assertReferences(backup, 'rotations', 'templates', (rotation) => rotation.days);
  assertDisjointShifts(backup.shifts);
  assertDisjointPayslips(backup.payslips);
}
