import { toDateString } from '../domain/date';
import { attachPaymentDates } from '../domain/paySchedule';
import { formatCsv } from '../formatters/csv';
import { formatStatementHtml } from '../formatters/statementHtml';
import { loadSelectedShifts } from './exportSelectionService';

function getFileName({ startDate, endDate }, extension) {
  return `shimebi-${startDate}_${endDate}.${extension}`;
}

export async function shareCsv(serviceContext, { selection, t }) {
  const { pricedShifts, workRange } = await loadSelectedShifts(serviceContext, selection);
  const text = formatCsv(attachPaymentDates(pricedShifts), t);
  await serviceContext.fileStorage.shareText({ fileName: getFileName(workRange, 'csv'), text });
}

export async function sharePdf(serviceContext, { selection, t }) {
  const { pricedShifts, workRange } = await loadSelectedShifts(serviceContext, selection);
  const html = formatStatementHtml(
    { pricedShifts, range: workRange, today: toDateString(serviceContext.clock.now()) },
    t,
  );
  await serviceContext.fileStorage.sharePdf({ fileName: getFileName(workRange, 'pdf'), html });
}
