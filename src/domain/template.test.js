import { buildShift, buildTemplate, CAFE_ID } from '../../test/builders';
import { listRecentPresets, resolveTemplateId } from './template';

const template = buildTemplate();

describe('resolveTemplateId', () => {
  const linkedShift = buildShift({ templateId: template.id });

  it('keeps the link when only the end changes', () => {
    expect(resolveTemplateId({ ...linkedShift, end: '19:00' }, linkedShift, [template])).toBe(
      template.id,
    );
  });

  it.each([{ start: '13:00' }, { workplaceId: CAFE_ID }])(
    'drops the link after the change %j',
    (change) => {
      expect(resolveTemplateId({ ...linkedShift, ...change }, linkedShift, [template])).toBeNull();
    },
  );

  it('links a shift that equals a template', () => {
    expect(resolveTemplateId(buildShift(), buildShift(), [template])).toBe(template.id);
  });
});

it('lists at most three recent times that no template offers', () => {
  const recentShifts = ['09:00', '10:00', '10:00', '11:00', '12:00', '13:00'].map((start) =>
    buildShift({ start }),
  );

  expect(listRecentPresets(recentShifts, [template]).map(({ start }) => start)).toEqual([
    '10:00',
    '11:00',
    '12:00',
  ]);
});
