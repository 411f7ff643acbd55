import { listRelatedPayslips } from '../database/payslipRepository';
import { getSettings } from '../database/settingsRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { calculateAnnualIncome, convertAmountToHours } from '../domain/annualIncome';
import { getYearRange } from '../domain/date';
import { getWorkRange } from '../domain/paydays';
import { readPaydays } from './paydayService';

async function readAnnualIncome(connection, { year, today, workplaces, settings }) {
  const paymentRange = getYearRange(year);
  const statements = (await readPaydays(connection, workplaces, paymentRange)).flatMap(
    (payday) => payday.statements,
  );
  const payslips = await listRelatedPayslips(connection, {
    paymentRange,
    workRange: getWorkRange(statements),
  });
  return calculateAnnualIncome({ year, today, statements, payslips, workplaces, settings });
}

/** Resolves to the annual income and `remainingHours`, the hours that still fit under the limit. */
export function loadYear({ database }, { year, today }) {
  return database.runQuery(async (connection) => {
    const workplaces = await listWorkplaces(connection);
    const income = await readAnnualIncome(connection, {
      year,
      today,
      workplaces,
      settings: await getSettings(connection),
    });
    const { remainingAmount } = income;
    return {
      ...income,
      remainingHours:
        remainingAmount > 0
          ? convertAmountToHours(remainingAmount, workplaces, { year, today })
          : [],
    };
  });
}
