import { buildPayslip, buildShift, buildWorkplace } from '../../test/builders';
import { createTestContext } from '../../test/testAdapters';
import { loadPaydayDetail, savePayslip } from './payslipService';

async function loadEntries(workplaceOverrides, records, paymentDate) {
  const context = await createTestContext({
    workplaces: [buildWorkplace(workplaceOverrides)],
    ...records,
  });
  return (await loadPaydayDetail(context, { paymentDate })).payslipEntries;
}

it('offers one payslip for a workplace’s periods that share a payday', async () => {
  const shifts = [buildShift({ date: '2027-04-10' }), buildShift({ date: '2027-04-12' })];

  expect(
    await loadEntries({ payRule: 'daily', paydayAdjustment: 'next' }, { shifts }, '2027-04-12'),
  ).toMatchObject([
    { payslip: { startDate: '2027-04-10', endDate: '2027-04-12' }, estimate: { total: 19_200 } },
  ]);
});

it('offers only the uncovered part of a period after the closing day changed', async () => {
  expect(
    await loadEntries({ closingDay: 15 }, { payslips: [buildPayslip()] }, '2027-05-25'),
  ).toMatchObject([
    { isStored: true },
    { isStored: false, payslip: { startDate: '2027-04-01', endDate: '2027-04-15' } },
  ]);
});

it('lists a payslip on its payment date after the pay day changed', async () => {
  expect(
    await loadEntries({ payDay: 10 }, { payslips: [buildPayslip()] }, '2027-04-25'),
  ).toMatchObject([{ isStored: true }]);
});

it('rejects a payslip that overlaps another', async () => {
  const context = await createTestContext({ payslips: [buildPayslip()] });

  await expect(
    savePayslip(context, buildPayslip({ startDate: '2027-03-31' })),
  ).rejects.toMatchObject({ code: 'payslipOverlap' });
});
