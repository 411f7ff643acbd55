import { screen } from '@testing-library/react-native';
import { buildPayslip, buildShift } from '../../../test/builders';
import { fillField, getButton, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openEditor(payslips) {
  await renderApp({ shifts: [buildShift()], payslips });
  await pressButton(/Next payday/);
  await pressButton(/payslip/i);
}

it('shows how a new payslip differs from the estimate', async () => {
  await openEditor([]);

  await fillField('Total before deductions', '9,500');
  await pressButton('Save');

  expect(getButton('Payslip ¥9,500')).toHaveTextContent(/¥100 less than the estimate/);
});

it('requires the total', async () => {
  await openEditor([]);

  await pressButton('Save');

  expect(screen.getByText('Enter whole yen from ¥0 to ¥99,999,999.')).toBeOnTheScreen();
});

it('edits a payslip', async () => {
  await openEditor([buildPayslip()]);

  await fillField('Total before deductions', '9600');
  await pressButton('Save');

  expect(getButton(/payslip/i)).toHaveTextContent(/Matches the estimate/);
});

it('deletes a payslip', async () => {
  await openEditor([buildPayslip()]);

  await pressButton('Delete payslip');
  await pressButton('Delete');

  expect(getButton('Add payslip')).toBeOnTheScreen();
});
