import { END_OF_MONTH } from './date';

export const WORKPLACE_COLORS = {
  blue: '#1976D2',
  orange: '#C75000',
  teal: '#00838F',
  pink: '#D6336C',
  purple: '#8457D9',
  green: '#2E8540',
  ochre: '#8F6F00',
  slate: '#64748B',
};

/** Returns the first unused colour, or cycles through the palette once all are in use. */
function selectColor(existingWorkplaces) {
  const colors = Object.values(WORKPLACE_COLORS);
  const usedColors = new Set(existingWorkplaces.map(({ color }) => color.toUpperCase()));
  return (
    colors.find((color) => !usedColors.has(color)) ??
    colors[existingWorkplaces.length % colors.length]
  );
}

/** Returns a new workplace. It is invalid until the user supplies `name` and `wage`. */
export function createWorkplaceDraft({ id, createdAt, existingWorkplaces, settings }) {
  return {
    id,
    name: '',
    color: selectColor(existingWorkplaces),
    wageType: 'hourly',
    wage: null,
    transportPerShift: 0,
    nightAllowanceRate: 0.25,
    nightStart: settings.nightStart,
    nightEnd: settings.nightEnd,
    overtimeThresholdMin: 480,
    overtimeMultiplier: 1.25,
    holidayMultiplier: 1.35,
    payRule: 'monthly',
    weekStartDay: 1,
    weeklyPayDay: 5,
    closingDay: END_OF_MONTH,
    payMonthOffset: 1,
    payDay: 25,
    semiClosing1: 15,
    semiPay1: 25,
    semiClosing2: END_OF_MONTH,
    semiPay2: 10,
    paydayAdjustment: 'none',
    dailyPayDelayDays: 0,
    rateHistory: [],
    archived: false,
    createdAt,
  };
}

export function filterActiveWorkplaces(workplaces) {
  return workplaces.filter((workplace) => !workplace.archived);
}

/** Gives a new shift or template without a workplace the first unarchived one, if there is one. */
export function assignDefaultWorkplace(record, workplaces) {
  return {
    ...record,
    workplaceId: record.workplaceId ?? filterActiveWorkplaces(workplaces)[0]?.id ?? null,
  };
}
