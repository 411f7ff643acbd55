import { buildShift, CAFE_ID } from '../../test/builders';
import { planShifts } from './shiftPlan';

const dayShift = buildShift({ date: '2027-05-03', start: '09:00', end: '17:00' });
const nightShift = buildShift({ date: '2027-05-03', start: '22:00', end: '07:00' });
const nextMorningShift = buildShift({ date: '2027-05-04', start: '06:00', end: '12:00' });

function planOneShift(shift, existingShifts, conflictPolicy = 'skip') {
  return planShifts({ candidateShifts: [shift], existingShifts, conflictPolicy });
}

describe('planShifts', () => {
  it('adds a shift that starts when another ends', () => {
    const shift = buildShift({ date: '2027-05-03', start: '17:00', end: '21:00' });

    expect(planOneShift(shift, [dayShift]).changes).toEqual({
      upsertedShifts: [shift],
      deletedShifts: [],
    });
  });

  it('finds a conflict across midnight', () => {
    expect(planOneShift(nextMorningShift, [nightShift]).entries).toMatchObject([
      { action: 'skip', conflicts: [nightShift] },
    ]);
  });

  it('changes nothing when a conflict is skipped', () => {
    expect(planOneShift(nextMorningShift, [nightShift]).changes).toEqual({
      upsertedShifts: [],
      deletedShifts: [],
    });
  });

  it('does not let a shift conflict with its stored version', () => {
    expect(planOneShift({ ...dayShift, end: '18:00' }, [dayShift]).entries[0].action).toBe('add');
  });

  it('adds a shift that overlaps another workplace, and reports the overlap', () => {
    const cafeShift = { ...nextMorningShift, workplaceId: CAFE_ID };

    expect(planOneShift(cafeShift, [nightShift]).entries).toMatchObject([
      { action: 'add', otherWorkplaceOverlaps: [nightShift] },
    ]);
  });

  it('overwrites only the overlapping shifts of the same workplace', () => {
    const cafeShift = buildShift({ date: '2027-05-04', workplaceId: CAFE_ID });

    const { changes } = planOneShift(
      nextMorningShift,
      [dayShift, nightShift, cafeShift],
      'overwrite',
    );

    expect(changes).toEqual({ upsertedShifts: [nextMorningShift], deletedShifts: [nightShift] });
  });

  it.each(['skip', 'overwrite'])(
    'excludes the later of two conflicting candidates under %s',
    (conflictPolicy) => {
      const { entries } = planShifts({
        candidateShifts: [nightShift, nextMorningShift],
        existingShifts: [],
        conflictPolicy,
      });

      expect(entries.map((entry) => entry.action)).toEqual(['add', 'exclude']);
    },
  );
});
