import { offsetDate } from '../../src/domain/date';
import { MAX_ROTATION_DAYS } from '../../src/domain/schemas/rotation';
import { PAY_RULES } from '../../src/domain/schemas/workplace';
import { createShift } from '../../src/domain/shift';
import { WORKPLACE_COLORS } from '../../src/domain/workplace';
import { buildSampleBackup } from './sampleBackup';
import { createSequentialId } from './sequentialId';

const WORKPLACE_COUNT = 10;
const DAY_COUNT = 92;
const COLORS = Object.values(WORKPLACE_COLORS);
const TIME_RANGES = [
  { start: '06:15', end: '10:45' },
  { start: '11:00', end: '14:30' },
  { start: '15:00', end: '19:45' },
  { start: '20:30', end: '05:45' },
];
// Each name has 39 characters; a digit completes the maximum of 40.
const TEXTS = {
  en: { name: 'Metropolitan Rehabilitation Center No. ', label: 'Swing' },
  ja: { name: '医療法人社団あおば会あおば総合リハビリテーションセンター附属訪問看護事業所東館', label: '準夜勤当直' },
};

/** Returns data at the layout limits: long names, large amounts and four shifts a day. */
export function buildMaxContentBackup(language) {
  const backup = buildSampleBackup(language);
  const { name, label } = TEXTS[language];

  const workplaces = Array.from({ length: WORKPLACE_COUNT }, (_, index) => ({
    ...backup.workplaces[1],
    id: createSequentialId(1, index),
    name: `${name}${index}`,
    color: COLORS[index % COLORS.length],
    wage: 99_999,
    wageType: index === 3 ? 'daily' : 'hourly',
    transportPerShift: 99_999,
    payRule: PAY_RULES[index % PAY_RULES.length],
    archived: index === WORKPLACE_COUNT - 1,
  }));
  const templates = Array.from({ length: 2 * WORKPLACE_COUNT }, (_, index) => ({
    ...backup.templates[0],
    ...TIME_RANGES[index % TIME_RANGES.length],
    id: createSequentialId(2, index),
    name: `${name}${index % 10}`,
    calendarLabel: label,
    workplaceId: workplaces[index % WORKPLACE_COUNT].id,
    breakMin: 15,
    flatAllowance: 99_999,
    sortOrder: index,
  }));
  const shifts = Array.from({ length: DAY_COUNT * TIME_RANGES.length }, (_, index) => {
    const template = templates[index % templates.length];
    const shift = createShift({
      id: createSequentialId(3, index),
      date: offsetDate('2027-03-01', Math.floor(index / TIME_RANGES.length)),
      preset: template,
      templateId: template.id,
      updatedAt: backup.exportedAt,
    });
    return { ...shift, isHoliday: index % 3 === 0, note: name.repeat(6).slice(0, 200) };
  });
  const days = Array.from({ length: MAX_ROTATION_DAYS }, (_, index) =>
    index % 5 === 4 ? null : templates[index % TIME_RANGES.length].id,
  );

  return { ...backup, workplaces, templates, shifts, rotations: [{ id: createSequentialId(4, 0), name: `${name}0`, days }] };
}
