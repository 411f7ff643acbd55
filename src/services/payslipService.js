import {
  deletePayslipById,
  listRelatedPayslips,
  upsertPayslips,
} from '../database/payslipRepository';
import { listShiftsInRange } from '../database/shiftRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { hasRangeOverlap } from '../domain/date';
import { DomainError } from '../domain/DomainError';
import { getWorkRange } from '../domain/paydays';
import { findUncoveredRange } from '../domain/payslips';
import { priceShifts, sumShiftPay } from '../domain/payTotals';
import { readPayday } from './paydayService';
import { runWrite } from './writeService';

/** Reads a workplace's payslips that are paid on `paymentDate` or overlap `workRange`. */
async function readWorkplacePayslips(connection, { workplaceId, paymentDate, workRange }) {
  const paymentRange = { startDate: paymentDate, endDate: paymentDate };
  const payslips = await listRelatedPayslips(connection, {
    paymentRange,
    workRange,
  });
  return payslips.filter((payslip) => payslip.workplaceId === workplaceId);
}

async function readPayslipEntries(connection, { workplace, statements, paymentDate, generateId }) {
  const workplaceId = workplace.id;
  const workRange = getWorkRange(
    statements.filter((statement) => statement.workplace.id === workplaceId),
  );
  const payslips = await readWorkplacePayslips(connection, { workplaceId, paymentDate, workRange });
  const uncoveredRange = workRange && findUncoveredRange(workRange, payslips);
  if (uncoveredRange) {
    payslips.push({
      id: generateId(),
      workplaceId,
      ...uncoveredRange,
      paymentDate,
      totalAmount: null,
      transportAmount: null,
    });
  }

  const entries = [];
  for (const payslip of payslips) {
    const shifts = await listShiftsInRange(connection, payslip, workplaceId);
    const estimate = sumShiftPay(priceShifts(shifts, [workplace]));
    entries.push({ payslip, workplace, estimate, isStored: payslip.totalAmount !== null });
  }
  return entries;
}

/**
 * Resolves to the `payday` on `paymentDate`, or null, and its `payslipEntries`. An entry is
 * `{ payslip, workplace, estimate, isStored }`; one that is not stored is a draft without amounts.
 */
export function loadPaydayDetail({ database, generateId }, { paymentDate }) {
  return database.runQuery(async (connection) => {
    const workplaces = await listWorkplaces(connection);
    const payday = await readPayday(connection, workplaces, paymentDate);
    const statements = payday?.statements ?? [];
    const payslipEntries = [];
    for (const workplace of workplaces) {
      payslipEntries.push(
        ...(await readPayslipEntries(connection, {
          workplace,
          statements,
          paymentDate,
          generateId,
        })),
      );
    }
    return { payday, payslipEntries };
  });
}

export function savePayslip(serviceContext, payslip) {
  return runWrite(serviceContext, async (connection) => {
    const relatedPayslips = await readWorkplacePayslips(connection, {
      ...payslip,
      workRange: payslip,
    });
    const overlappingPayslip = relatedPayslips.find(
      (other) => other.id !== payslip.id && hasRangeOverlap(other, payslip),
    );
    if (overlappingPayslip)
      throw new DomainError('payslipOverlap', { payslipId: overlappingPayslip.id });
    await upsertPayslips(connection, [payslip]);
  });
}

export function deletePayslip(serviceContext, payslipId) {
  return runWrite(serviceContext, (connection) => deletePayslipById(connection, payslipId));
}
