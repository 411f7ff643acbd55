import { createSequentialId } from '../dev/data/sequentialId';
import { DEFAULT_SETTINGS } from '../src/domain/schemas/settings';
import { createDefaultPreset, createShift } from '../src/domain/shift';
import { createWorkplaceDraft } from '../src/domain/workplace';

/** The workplace of every built record unless it is overridden. */
export const HOSPITAL_ID = createSequentialId(7, 1);
export const CAFE_ID = createSequentialId(7, 2);

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
let idCount = 0;

export function generateTestId() {
  idCount += 1;
  return createSequentialId(8, idCount);
}

/** ¥1,200 an hour; closes at month end and pays on the 25th of the next month. */
export function buildWorkplace(overrides) {
  const draft = createWorkplaceDraft({
    id: HOSPITAL_ID,
    createdAt: TIMESTAMP,
    existingWorkplaces: [],
    settings: DEFAULT_SETTINGS,
  });
  return { ...draft, name: 'Hospital', wage: 1200, ...overrides };
}

/** A second workplace: ¥1,000 an hour, paid on the 10th. */
export function buildCafe(overrides) {
  return buildWorkplace({
    id: CAFE_ID,
    name: 'Cafe',
    color: '#C75000',
    wage: 1000,
    payDay: 10,
    ...overrides,
  });
}

function buildPreset() {
  return { ...createDefaultPreset(HOSPITAL_ID), breakMin: 0 };
}

/** 09:00–17:00 without a break. */
export function buildShift(overrides) {
  const shift = createShift({
    id: generateTestId(),
    date: '2027-03-10',
    preset: buildPreset(),
    templateId: null,
    updatedAt: TIMESTAMP,
  });
  return { ...shift, ...overrides };
}

export function buildTemplate(overrides) {
  return {
    id: generateTestId(),
    name: 'Day',
    calendarLabel: '',
    ...buildPreset(),
    sortOrder: 0,
    ...overrides,
  };
}

export function buildRotation(overrides) {
  return { id: generateTestId(), name: 'Ward rotation', days: [], ...overrides };
}

export function buildPayslip(overrides) {
  return {
    id: generateTestId(),
    workplaceId: HOSPITAL_ID,
    startDate: '2027-03-01',
    endDate: '2027-03-31',
    paymentDate: '2027-04-25',
    totalAmount: 10_000,
    transportAmount: 0,
    ...overrides,
  };
}

export function buildBackup({ settings, ...overrides } = {}) {
  return {
    schemaVersion: 1,
    exportedAt: TIMESTAMP,
    workplaces: [buildWorkplace()],
    shifts: [],
    templates: [],
    rotations: [],
    payslips: [],
    settings: { ...DEFAULT_SETTINGS, ...settings },
    ...overrides,
  };
}
