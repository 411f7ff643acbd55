import sampleBackup from './sample-backup.json';

/** The local time at which the sample data gives the figures in the docs. */
export const SAMPLE_DATE_TIME = '2027-04-06 13:40';

const JAPANESE_TEXTS = {
  'Aoba Hospital': 'あおば病院',
  'Café Komorebi': 'カフェこもれび',
  'Day shift': '日勤',
  'Night shift': '夜勤',
  'Late shift': '遅番',
  'Café evening': 'カフェ夕方',
  Day: '日勤',
  Night: '夜勤',
  Late: '遅番',
  Café: '夕方',
  '4 on, 2 off': '4勤2休',
  'Handover ran late': '申し送りが長引いた',
  en: 'ja',
};

/** Returns the invented sample data, with Japanese names and locale when `language` is `ja`. */
export function buildSampleBackup(language) {
  if (language !== 'ja') return sampleBackup;
  return JSON.parse(JSON.stringify(sampleBackup), (key, value) =>
    typeof value === 'string' ? (JAPANESE_TEXTS[value] ?? value) : value,
  );
}
