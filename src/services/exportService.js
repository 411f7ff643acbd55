import { toDateString } from '../domain/date';
import { attachPaymentDates } from '../domain/paySchedule';
import { formatCsv } from '../formatters/csv';
import { formatStatementHtml } from '../formatters/statementHtml';
import { loadSelectedShifts } from './exportSelectionService';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w\u00C0-\u1FFF\u3001-\uD7FF\uF900-\uFFDC]+/g;

function getFileName({ startDate, endDate }, workplaceName, extension) {
  const suffix = workplaceName ? `-${workplaceName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}` : '';
  return `shimebi-${startDate}_${endDate}${suffix}.${extension}`;
}

export async function shareCsv(serviceContext, { selection, t }) {
  const { pricedShifts, workRange, workplaceName } = await loadSelectedShifts(
    serviceContext,
    selection,
  );
  const text = formatCsv(attachPaymentDates(pricedShifts), t);
  await serviceContext.fileStorage.shareText({
    fileName: getFileName(workRange, workplaceName, 'csv'),
    text,
  });
}

export async function sharePdf(serviceContext, { selection, t }) {
  const { pricedShifts, workRange, workplaceName } = await loadSelectedShifts(
    serviceContext,
    selection,
  );
  const html = formatStatementHtml(
    { pricedShifts, range: workRange, today: toDateString(serviceContext.clock.now()) },
    t,
  );
  await serviceContext.fileStorage.sharePdf({
    fileName: getFileName(workRange, workplaceName, 'pdf'),
    html,
  });
}
