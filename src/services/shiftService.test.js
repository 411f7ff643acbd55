import { buildCafe, buildShift, buildWorkplace, CAFE_ID, HOSPITAL_ID } from '../../test/builders';
import { createTestContext, listStoredShifts } from '../../test/testAdapters';
import { commitShiftChanges } from './shiftChangeService';
import { deleteShifts, loadShiftDraft, saveShift } from './shiftService';

const storedShift = buildShift({ date: '2027-04-06', start: '22:00', end: '07:00' });

describe('saveShift', () => {
  it('rejects a conflict across midnight', async () => {
    const context = await createTestContext({ shifts: [storedShift] });

    const saving = saveShift(context, buildShift({ date: '2027-04-07', start: '06:00' }));

    await expect(saving).rejects.toMatchObject({ code: 'shiftConflict' });
  });

  it('accepts an overlap at another workplace', async () => {
    const context = await createTestContext({
      workplaces: [buildWorkplace(), buildCafe()],
      shifts: [storedShift],
    });

    await saveShift(
      context,
      buildShift({ date: '2027-04-07', start: '06:00', workplaceId: CAFE_ID }),
    );

    expect(await listStoredShifts(context)).toHaveLength(2);
  });
});

describe('inverse changes', () => {
  it.each([
    ['an insert', (context) => saveShift(context, buildShift())],
    ['an update', (context) => saveShift(context, { ...storedShift, end: '08:00' })],
    ['a delete', (context) => deleteShifts(context, [storedShift])],
  ])('undo %s', async (description, applyChange) => {
    const context = await createTestContext({ shifts: [storedShift] });
    const expected = await listStoredShifts(context);

    const { inverseChanges } = await applyChange(context);
    await commitShiftChanges(context, inverseChanges);

    expect(await listStoredShifts(context)).toEqual(expected);
  });
});

describe('loadShiftDraft', () => {
  const lastSavedShift = buildShift({
    workplaceId: CAFE_ID,
    start: '17:00',
    end: '21:00',
    flatAllowance: 500,
    isHoliday: true,
    note: 'Cover',
    updatedAt: '2027-04-01T00:00:00.000Z',
  });

  async function loadNewShift(parameters, cafeOverrides) {
    const context = await createTestContext({
      workplaces: [buildWorkplace(), buildCafe(cafeOverrides)],
      shifts: [lastSavedShift, storedShift],
    });
    return (await loadShiftDraft(context, parameters)).shift;
  }

  it('copies the preset of the last saved shift', async () => {
    expect(await loadNewShift({})).toMatchObject({
      workplaceId: CAFE_ID,
      start: '17:00',
      flatAllowance: 500,
    });
  });

  it('does not copy the holiday toggle or the note', async () => {
    expect(await loadNewShift({})).toMatchObject({ isHoliday: false, note: '' });
  });

  it('selects the first date from today without a shift', async () => {
    expect((await loadNewShift({})).date).toBe('2027-04-07');
  });

  it('copies the last shift of a requested workplace', async () => {
    expect((await loadNewShift({ workplaceId: HOSPITAL_ID })).start).toBe('22:00');
  });

  it('ignores the shifts of an archived workplace', async () => {
    expect((await loadNewShift({}, { archived: true })).workplaceId).toBe(HOSPITAL_ID);
  });
});
