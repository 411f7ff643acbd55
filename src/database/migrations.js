import { DomainError } from '../domain/DomainError';

// Entry N upgrades version N to N + 1. A released entry is never edited: append a new one.
// Column names equal the record's field names.
const MIGRATIONS = [
  `
  CREATE TABLE workplaces (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    color TEXT NOT NULL,
    wageType TEXT NOT NULL CHECK (wageType IN ('hourly', 'daily')),
    wage INTEGER NOT NULL CHECK (wage BETWEEN 0 AND 100000),
    transportPerShift INTEGER NOT NULL CHECK (transportPerShift BETWEEN 0 AND 100000),
    nightAllowanceRate REAL NOT NULL CHECK (nightAllowanceRate BETWEEN 0 AND 1),
    nightStart TEXT NOT NULL,
    nightEnd TEXT NOT NULL,
    overtimeThresholdMin INTEGER NOT NULL CHECK (overtimeThresholdMin BETWEEN 0 AND 1440),
    overtimeMultiplier REAL NOT NULL CHECK (overtimeMultiplier BETWEEN 1 AND 3),
    holidayMultiplier REAL NOT NULL CHECK (holidayMultiplier BETWEEN 1 AND 3),
    payRule TEXT NOT NULL CHECK (payRule IN ('monthly', 'semimonthly', 'weekly', 'daily')),
    weekStartDay INTEGER NOT NULL CHECK (weekStartDay BETWEEN 0 AND 6),
    weeklyPayDay INTEGER NOT NULL CHECK (weeklyPayDay BETWEEN 0 AND 6),
    closingDay INTEGER NOT NULL CHECK (closingDay BETWEEN 0 AND 31),
    payMonthOffset INTEGER NOT NULL CHECK (payMonthOffset BETWEEN 0 AND 2),
    payDay INTEGER NOT NULL CHECK (payDay BETWEEN 0 AND 31),
    semiClosing1 INTEGER NOT NULL CHECK (semiClosing1 BETWEEN 1 AND 27),
    semiPay1 INTEGER NOT NULL CHECK (semiPay1 BETWEEN 0 AND 31),
    semiClosing2 INTEGER NOT NULL CHECK (semiClosing2 = 0 OR semiClosing2 > semiClosing1),
    semiPay2 INTEGER NOT NULL CHECK (semiPay2 BETWEEN 0 AND 31),
    paydayAdjustment TEXT NOT NULL CHECK (paydayAdjustment IN ('none', 'previous', 'next')),
    dailyPayDelayDays INTEGER NOT NULL CHECK (dailyPayDelayDays BETWEEN 0 AND 31),
    rateHistory TEXT NOT NULL CHECK (json_valid(rateHistory)),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    calendarLabel TEXT NOT NULL,
    workplaceId TEXT NOT NULL REFERENCES workplaces (id) ON DELETE CASCADE,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    breakMin INTEGER NOT NULL CHECK (breakMin >= 0),
    breakStart TEXT,
    is24HourShift INTEGER NOT NULL CHECK (is24HourShift = (start = "end")),
    flatAllowance INTEGER NOT NULL CHECK (flatAllowance BETWEEN 0 AND 100000),
    wageOverride INTEGER CHECK (wageOverride BETWEEN 0 AND 100000),
    overtimeThresholdOverrideMin INTEGER CHECK (overtimeThresholdOverrideMin BETWEEN 0 AND 1440),
    sortOrder INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE shifts (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    workplaceId TEXT NOT NULL REFERENCES workplaces (id) ON DELETE CASCADE,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    breakMin INTEGER NOT NULL CHECK (breakMin >= 0),
    breakStart TEXT,
    is24HourShift INTEGER NOT NULL CHECK (is24HourShift = (start = "end")),
    flatAllowance INTEGER NOT NULL CHECK (flatAllowance BETWEEN 0 AND 100000),
    wageOverride INTEGER CHECK (wageOverride BETWEEN 0 AND 100000),
    overtimeThresholdOverrideMin INTEGER CHECK (overtimeThresholdOverrideMin BETWEEN 0 AND 1440),
    isHoliday INTEGER NOT NULL CHECK (isHoliday IN (0, 1)),
    transport INTEGER NOT NULL CHECK (transport IN (0, 1)),
    note TEXT NOT NULL,
    templateId TEXT REFERENCES templates (id) ON DELETE SET NULL,
    calendarEventId TEXT,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX shifts_by_date ON shifts (date, start);
  CREATE INDEX shifts_by_workplace ON shifts (workplaceId, date, start);
  CREATE INDEX shifts_by_template ON shifts (templateId, updatedAt);
  CREATE INDEX shifts_by_update ON shifts (updatedAt);

  CREATE TABLE rotations (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> '')
  ) STRICT;

  CREATE TABLE rotation_days (
    rotationId TEXT NOT NULL REFERENCES rotations (id) ON DELETE CASCADE,
    dayIndex INTEGER NOT NULL CHECK (dayIndex BETWEEN 0 AND 59),
    templateId TEXT REFERENCES templates (id) ON DELETE SET NULL,
    PRIMARY KEY (rotationId, dayIndex)
  ) STRICT;

  CREATE TABLE payslips (
    id TEXT PRIMARY KEY,
    workplaceId TEXT NOT NULL REFERENCES workplaces (id) ON DELETE CASCADE,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL CHECK (endDate >= startDate),
    paymentDate TEXT NOT NULL,
    totalAmount INTEGER NOT NULL CHECK (totalAmount BETWEEN 0 AND 99999999),
    transportAmount INTEGER NOT NULL CHECK (transportAmount BETWEEN 0 AND totalAmount)
  ) STRICT;
  CREATE INDEX payslips_by_workplace ON payslips (workplaceId, endDate);
  CREATE INDEX payslips_by_payment_date ON payslips (paymentDate);

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT;

  CREATE TABLE restore_snapshot (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    backupText TEXT NOT NULL,
    eventLinks TEXT NOT NULL CHECK (json_valid(eventLinks))
  ) STRICT;

  CREATE TABLE device_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT;
  `,
];

/** Returns the schema version. Throws, before any write, when a newer app created the database. */
export async function readSchemaVersion(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new DomainError('databaseTooNew', { version, maxVersion: MIGRATIONS.length });
  }
  return version;
}

export async function applyMigrations(connection, currentVersion) {
  for (let version = currentVersion; version < MIGRATIONS.length; version += 1) {
    // PRAGMA rejects bound parameters, so the version is part of the SQL text.
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
