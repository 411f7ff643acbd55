import {
  buildBackup,
  buildPayslip,
  buildRotation,
  buildShift,
  buildWorkplace,
  CAFE_ID,
  generateTestId,
} from '../../test/builders';
import { parseBackup } from './backup';

function getErrorCode(text) {
  try {
    parseBackup(text);
  } catch (error) {
    return error.code;
  }
  return null;
}

function buildBackupText(overrides) {
  return JSON.stringify(buildBackup(overrides));
}

describe('parseBackup', () => {
  it('applies the defaults of absent added fields', () => {
    const text = buildBackupText({
      payslips: undefined,
      shifts: [buildShift({ flatAllowance: undefined })],
    });

    expect(parseBackup(text)).toMatchObject({ payslips: [], shifts: [{ flatAllowance: 0 }] });
  });

  it('drops device fields and unknown keys from a shift', () => {
    const shift = buildShift();
    const text = buildBackupText({
      shifts: [
        { ...shift, calendarEventId: '7', notificationId: 'a', overnight: true, unknown: 1 },
      ],
    });

    expect(parseBackup(text).shifts).toEqual([shift]);
  });

  it.each(['adsRemoved', 'lastBackupAt'])('drops the device setting %s', (settingName) => {
    expect(parseBackup(buildBackupText()).settings).not.toHaveProperty(settingName);
  });

  it('ignores a byte order mark, CRLF, indentation and key order', () => {
    const backup = buildBackup({ shifts: [buildShift()] });
    const reorderedBackup = Object.fromEntries(Object.entries(backup).reverse());
    const text = `\uFEFF${JSON.stringify(reorderedBackup, null, '\t').replaceAll('\n', '\r\n')}\r\n`;

    expect(parseBackup(text)).toEqual(parseBackup(JSON.stringify(backup)));
  });

  it.each([
    ['', 'backupNotJson'],
    ['milk, eggs', 'backupNotJson'],
    ['null', 'backupMissingVersion'],
    ['{"name":"other app"}', 'backupMissingVersion'],
  ])('rejects the text "%s"', (text, expected) => {
    expect(getErrorCode(text)).toBe(expected);
  });

  it.each([
    ['another version', { schemaVersion: 2 }, 'backupUnsupportedVersion'],
    ['a missing collection', { templates: undefined }, 'backupMissingValue'],
    ['a value out of range', { workplaces: [buildWorkplace({ wage: -1 })] }, 'backupInvalidValue'],
    [
      'text decoded from another encoding',
      { workplaces: [buildWorkplace({ name: '\uFFFDa' })] },
      'backupNotUtf8',
    ],
    ['a duplicate id', { workplaces: [buildWorkplace(), buildWorkplace()] }, 'backupDuplicateId'],
    [
      'an unknown workplace',
      { shifts: [buildShift({ workplaceId: CAFE_ID })] },
      'backupDanglingReference',
    ],
    [
      'an unknown template',
      { rotations: [buildRotation({ days: [generateTestId()] })] },
      'backupDanglingReference',
    ],
    ['overlapping shifts', { shifts: [buildShift(), buildShift()] }, 'backupOverlappingShifts'],
    [
      'overlapping payslips',
      { payslips: [buildPayslip(), buildPayslip()] },
      'backupOverlappingPayslips',
    ],
  ])('rejects %s', (description, overrides, expected) => {
    expect(getErrorCode(buildBackupText(overrides))).toBe(expected);
  });
});
