import { injectWriteFailure } from '../../dev/writeFailure';
import {
  buildCafe,
  buildRotation,
  buildShift,
  buildTemplate,
  buildWorkplace,
  CAFE_ID,
} from '../../test/builders';
import { createTestContext, listStoredShifts } from '../../test/testAdapters';
import { startRateOn } from '../domain/rateHistory';
import { applyRotation } from './planningService';
import { commitShiftChanges } from './shiftChangeService';

const earlyTemplate = buildTemplate({ start: '06:00', end: '14:00' });
const nightTemplate = buildTemplate({ start: '22:00', end: '07:00' });
const conflictingShift = buildShift({ date: '2027-05-01' });

function createContext(records) {
  return createTestContext({
    workplaces: [buildWorkplace(), buildCafe()],
    templates: [earlyTemplate, nightTemplate],
    ...records,
  });
}

function buildRequest(overrides) {
  return {
    rotation: buildRotation({ days: [earlyTemplate.id, null] }),
    range: { startDate: '2027-05-01', endDate: '2027-05-02' },
    workplaceId: null,
    conflictPolicy: 'overwrite',
    removesOtherShifts: false,
    ...overrides,
  };
}

describe('applyRotation', () => {
  it('applies the workplace override', async () => {
    const context = await createContext();

    await applyRotation(context, buildRequest({ workplaceId: CAFE_ID }));

    expect(await listStoredShifts(context)).toMatchObject([{ workplaceId: CAFE_ID }]);
  });

  it('leaves out the later shift where the rotation overlaps itself', async () => {
    const context = await createContext();

    await applyRotation(
      context,
      buildRequest({ rotation: buildRotation({ days: [nightTemplate.id, earlyTemplate.id] }) }),
    );

    expect(await listStoredShifts(context)).toMatchObject([{ date: '2027-05-01', start: '22:00' }]);
  });

  it('does not apply an hourly wage override to a date with a daily wage', async () => {
    const workplace = startRateOn(
      buildWorkplace(),
      buildWorkplace({ wageType: 'daily' }),
      '2027-05-02',
    );
    const context = await createContext({
      workplaces: [workplace],
      templates: [{ ...earlyTemplate, wageOverride: 1500 }],
    });

    await applyRotation(
      context,
      buildRequest({ rotation: buildRotation({ days: [earlyTemplate.id] }) }),
    );

    expect(await listStoredShifts(context)).toMatchObject([
      { wageOverride: null },
      { wageOverride: 1500 },
    ]);
  });

  it('adds no shift at an archived workplace', async () => {
    const context = await createContext({ workplaces: [buildWorkplace({ archived: true })] });

    await applyRotation(context, buildRequest());

    expect(await listStoredShifts(context)).toEqual([]);
  });

  it('removes other shifts only inside the range and at the same workplace', async () => {
    const dayOffShift = buildShift({ date: '2027-05-02' });
    const context = await createContext({
      shifts: [
        dayOffShift,
        buildShift({ date: '2027-05-02', workplaceId: CAFE_ID }),
        buildShift({ date: '2027-05-03' }),
      ],
    });

    const { changes } = await applyRotation(context, buildRequest({ removesOtherShifts: true }));

    expect(changes.deletedShifts).toMatchObject([dayOffShift]);
  });

  it('restores overwritten shifts through its inverse changes', async () => {
    const context = await createContext({ shifts: [conflictingShift] });
    const { inverseChanges } = await applyRotation(context, buildRequest());

    await commitShiftChanges(context, inverseChanges);

    expect(await listStoredShifts(context)).toMatchObject([conflictingShift]);
  });

  it('restores overwritten shifts when the insert fails', async () => {
    const context = await createContext({ shifts: [conflictingShift] });
    injectWriteFailure(context.connection, (sql) => sql.startsWith('INSERT INTO shifts'));

    await expect(applyRotation(context, buildRequest())).rejects.toThrow('SQLITE_FULL');

    expect(await listStoredShifts(context)).toMatchObject([conflictingShift]);
  });

  it('leaves no shift when a row fails halfway through', async () => {
    const context = await createContext();
    await context.connection.execAsync(`
      CREATE TRIGGER fail_insert BEFORE INSERT ON shifts WHEN NEW.date = '2027-05-15'
      BEGIN SELECT RAISE(FAIL, 'injected row failure'); END`);
    const request = buildRequest({ range: { startDate: '2027-05-01', endDate: '2027-05-31' } });

    await expect(applyRotation(context, request)).rejects.toThrow('injected row failure');

    expect(await listStoredShifts(context)).toEqual([]);
  });
});
