import { groupBy } from '../domain/collections';
import { listDisplayedPayParts, sumShiftPay } from '../domain/payTotals';
import { getPayTerms, getRate } from '../domain/rates';
import { formatDate, formatDateWithYear } from './date';
import { STATEMENT_CSS } from './statementStyles';
import { escapeHtml, joinDetails } from './text';
import { formatClockDuration, formatDuration, formatTimeRange } from './time';
import { formatWage } from './workplace';
import { formatYen } from './yen';

function renderRow(cellTexts, tagName = 'td') {
  return `<tr>${cellTexts.map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join('')}</tr>`;
}

// Each element of `rowGroups` gets its own tbody, which keeps a shift and its note on one page.
function renderTable({ className = '', titleHtml, headings, rowGroups, totalCells }) {
  // Inside thead, the title repeats on each page of the table.
  const titleRow = titleHtml
    ? `<tr><td class="title" colspan="${headings.length}">${titleHtml}</td></tr>`
    : '';
  return `<table class="${className}">
<thead>${titleRow}${renderRow(headings, 'th')}</thead>
${rowGroups.map((rowGroup) => `<tbody>${rowGroup}</tbody>`).join('\n')}
<tbody class="total">${renderRow(totalCells)}</tbody>
</table>`;
}

function formatStatementRange({ startDate, endDate }, t) {
  return t('statement.range', {
    start: formatDateWithYear(startDate, t),
    end: formatDateWithYear(endDate, t),
  });
}

function renderOverview(sections, totals, t) {
  function listCells(label, { shiftCount, paidMin, base, total }) {
    return [
      label,
      String(shiftCount),
      formatDuration(paidMin, t),
      ...[base, total - base, total].map(formatYen),
    ];
  }

  return renderTable({
    className: 'overview',
    headings: [
      t('shift.workplace'),
      t('summary.shifts'),
      t('summary.hours'),
      t('pay.parts.base'),
      t('pay.allowances'),
      t('statement.total'),
    ],
    rowGroups: sections.map((section) =>
      renderRow(listCells(section.workplace.name, section.totals)),
    ),
    totalCells: listCells(t('statement.total'), totals),
  });
}

function renderSection({ workplace, pricedShifts, totals }, range, t) {
  const parts = listDisplayedPayParts(totals);
  const headings = [
    t('shift.date'),
    t('statement.times'),
    t('shift.break'),
    t('statement.paidTime'),
    ...parts.map((part) => t(`pay.parts.${part}`)),
    t('statement.total'),
  ];

  function listPayCells(pay) {
    return [
      formatClockDuration(pay.paidMin),
      ...[...parts, 'total'].map((part) => formatYen(pay[part])),
    ];
  }

  function renderShift({ shift, pay }) {
    const row = renderRow([
      formatDate(shift.date, t, range.startDate),
      formatTimeRange(shift, t),
      formatClockDuration(shift.breakMin),
      ...listPayCells(pay),
    ]);
    const wageText = shift.wageOverride !== null && formatWage(getPayTerms(shift, workplace), t);
    const note = joinDetails(wageText, shift.note);
    return note
      ? `${row}<tr><td class="note" colspan="${headings.length}">${escapeHtml(note)}</td></tr>`
      : row;
  }

  const totalCells = [
    t('statement.subtotal'),
    t('shift.count', { count: totals.shiftCount }),
    '',
    ...listPayCells(totals),
  ];
  const wages = new Set(
    pricedShifts.map(({ shift }) => formatWage(getRate(workplace, shift.date), t)),
  );
  const details = joinDetails(
    formatStatementRange(range, t),
    [...wages].join(' → '),
    `${t('summary.nightHours')} ${formatDuration(totals.nightMin, t)}`,
    `${t('summary.overtimeHours')} ${formatDuration(totals.overtimeMin, t)}`,
  );
  const titleHtml = `<h2 style="border-color: ${workplace.color}">${escapeHtml(workplace.name)}</h2><p class="secondary">${details}</p>`;
  return renderTable({ titleHtml, headings, rowGroups: pricedShifts.map(renderShift), totalCells });
}

/** Returns the printable A4 statement of the chronological `pricedShifts` worked in `range`. */
export function formatStatementHtml({ pricedShifts, range, today }, t) {
  const sections = [...groupBy(pricedShifts, ({ workplace }) => workplace)].map(
    ([workplace, workplaceShifts]) => ({
      workplace,
      pricedShifts: workplaceShifts,
      totals: sumShiftPay(workplaceShifts),
    }),
  );

  return `<!DOCTYPE html>
<html lang="${t('common.languageCode')}">
<head><meta charset="utf-8"><title>${t('statement.title')}</title><style>${STATEMENT_CSS}</style></head>
<body>
<header>
<div><h1>${t('statement.title')}</h1><p class="range">${formatStatementRange(range, t)}</p></div>
<div><p class="name">${t('statement.name')}</p><p class="secondary">${t('statement.created', { date: formatDateWithYear(today, t) })}</p></div>
</header>
${renderOverview(sections, sumShiftPay(pricedShifts), t)}
<p class="secondary">${t('pay.estimateNotice')}</p>
${sections.map((section) => renderSection(section, range, t)).join('\n')}
</body>
</html>`;
}
