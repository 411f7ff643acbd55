import { useState } from 'react';
import { getMonth, getMonthRange, getYearRange, offsetMonth, splitDate } from '../../domain/date';
import { useToday } from '../../hooks/useClock';

/**
 * Holds the export `options` and derives their `selection`. `rangeNames` lists the ranges on offer,
 * and `statements` the pay periods of the chosen workplace.
 */
export function useExportOptions({ initialSelection, workplaces, statements: allStatements }) {
  const today = useToday();
  const [options, setOptions] = useState({
    rangeName: initialSelection ? 'initial' : 'thisMonth',
    workplaceId: initialSelection?.workplaceId ?? null,
    customRange: null,
    statementKey: null,
  });

  // A restore on this screen can remove the chosen workplace or pay period.
  const workplaceId = workplaces.find(({ id }) => id === options.workplaceId)?.id ?? null;
  const statements = allStatements.filter(
    ({ workplace }) => workplaceId === null || workplace.id === workplaceId,
  );
  const statement =
    statements.find(({ key }) => key === options.statementKey) ??
    statements.findLast(({ period }) => period.paymentDate >= today) ??
    statements[0];

  const selections = {
    ...(initialSelection && { initial: { ...initialSelection, workplaceId } }),
    thisMonth: { range: getMonthRange(getMonth(today)), workplaceId },
    lastMonth: { range: getMonthRange(offsetMonth(getMonth(today), -1)), workplaceId },
    ...(statement && {
      payPeriod: { range: statement.period, workplaceId: statement.workplace.id },
    }),
    thisYear: { range: getYearRange(splitDate(today).year), workplaceId },
    custom: { range: options.customRange, workplaceId },
  };
  const rangeName = options.rangeName in selections ? options.rangeName : 'thisMonth';

  return {
    options: {
      ...options,
      rangeName,
      workplaceId: selections[rangeName].workplaceId,
      statementKey: statement?.key,
    },
    updateOptions: (changedOptions) => setOptions({ ...options, ...changedOptions }),
    selection: selections[rangeName],
    rangeNames: Object.keys(selections),
    statements: statements.filter(({ workplace }) => workplace.id === statement.workplace.id),
  };
}
