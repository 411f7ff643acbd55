// rules.json was computed by an independent minute-by-minute implementation.
// published.json holds figures from public pages; each case names its `source`.
import publishedCases from './fixtures/published.json';
import ruleCases from './fixtures/rules.json';

/**
 * Returns the cases of `groupName` (`shiftPay` or `payPeriod`) with their file's defaults applied.
 */
export function listCases(groupName) {
  return [ruleCases, publishedCases].flatMap((caseFile) =>
    caseFile[groupName].map((testCase) => ({
      ...testCase,
      workplace: { ...caseFile.workplaceDefaults, ...testCase.workplace },
      shift: { ...caseFile.shiftDefaults, ...testCase.shift },
    })),
  );
}
