import Papa from 'papaparse';
import { buildCafe, buildShift, buildWorkplace, CAFE_ID } from '../../test/builders';
import { createTestContext } from '../../test/testAdapters';
import { createI18n } from '../i18n';
import { shareCsv, sharePdf } from './exportService';

const MARCH = { range: { startDate: '2027-03-01', endDate: '2027-03-31' }, workplaceId: null };

async function exportFile(shareFile, records, { language = 'en', selection = MARCH } = {}) {
  const context = await createTestContext({ shifts: [buildShift()], ...records });
  await shareFile(context, { selection, t: createI18n(language).t });
  return context.fileStorage.files[0];
}

async function exportCsvRows(records, options) {
  const { text } = await exportFile(shareCsv, records, options);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe('shareCsv', () => {
  it('writes a byte order mark, Japanese headers and one CRLF row per shift', async () => {
    const records = {
      workplaces: [buildWorkplace({ name: '病院' })],
      shifts: [buildShift({ start: '22:00', end: '07:00', breakMin: 60 })],
    };

    const { text } = await exportFile(shareCsv, records, { language: 'ja' });

    expect(text).toBe(
      '\uFEFF日付,勤務先,開始,終了,休憩(分),実働(分),深夜(分),残業(分),基本給,深夜手当,残業手当,休日手当,定額手当,交通費,合計,給料日,メモ\r\n' +
        '2027-03-10,病院,22:00,07:00,60,480,420,0,9600,2100,0,0,0,0,11700,2027-04-25,\r\n',
    );
  });

  it('names the file after its range', async () => {
    expect((await exportFile(shareCsv)).fileName).toBe('shimebi-2027-03-01_2027-03-31.csv');
  });

  it('adds a safe form of the name of one workplace among several', async () => {
    const records = { workplaces: [buildWorkplace(), buildCafe({ name: 'カフェ A/B' })] };

    const { fileName } = await exportFile(shareCsv, records, {
      selection: { ...MARCH, workplaceId: CAFE_ID },
    });

    expect(fileName).toBe('shimebi-2027-03-01_2027-03-31-カフェ-A-B.csv');
  });

  it('preserves commas, quotes and line breaks', async () => {
    const note = 'a, "b"\nc';

    expect(await exportCsvRows({ shifts: [buildShift({ note })] })).toMatchObject([{ Note: note }]);
  });

  it.each(['=1+1', '+81', '-1', '@A1', '=1+1\nsecond line', '＝1+1'])(
    'keeps %j as text',
    async (text) => {
      const rows = await exportCsvRows({
        workplaces: [buildWorkplace({ name: text })],
        shifts: [buildShift({ note: text })],
      });

      expect(rows).toMatchObject([{ Workplace: `'${text}`, Note: `'${text}` }]);
    },
  );

  it('selects by payment date', async () => {
    const records = {
      workplaces: [buildWorkplace(), buildCafe()],
      shifts: [buildShift(), buildShift({ workplaceId: CAFE_ID })],
    };
    const selection = {
      range: { startDate: '2027-04-10', endDate: '2027-04-10' },
      workplaceId: null,
      isByPaymentDate: true,
    };

    expect(await exportCsvRows(records, { selection })).toMatchObject([{ Workplace: 'Cafe' }]);
  });
});

describe('sharePdf', () => {
  it('has the total and a subtotal per workplace', async () => {
    const { html } = await exportFile(sharePdf, {
      workplaces: [buildWorkplace(), buildCafe()],
      shifts: [buildShift(), buildShift({ workplaceId: CAFE_ID })],
    });

    expect(html).toMatch(/<td>Total<.*?¥17,600.*<td>Subtotal<.*?¥9,600.*<td>Subtotal<.*?¥8,000/s);
  });

  it('escapes names and notes', async () => {
    const { html } = await exportFile(sharePdf, {
      workplaces: [buildWorkplace({ name: '<img>' })],
      shifts: [buildShift({ note: '<img>' })],
    });

    expect(html).toContain('&#60;img&#62;');
    expect(html).not.toContain('<img>');
  });
});
