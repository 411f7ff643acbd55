import { en } from './en';
import { ja } from './ja';
import { createI18n, resolveLanguage } from '.';

function flattenTexts(node, keyPrefix = '') {
  if (typeof node === 'string') return [[keyPrefix, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, `${keyPrefix}.${key}`));
}

function getParametersByKey(translations) {
  return Object.fromEntries(
    flattenTexts(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<=\{\{)\w+/g))].sort(),
    ]),
  );
}

it('has the same keys and parameters in both languages', () => {
  expect(getParametersByKey(ja)).toEqual(getParametersByKey(en));
});

it.each(['{{name}}', '$t(common.save)', '<b>A&B</b>', '$&'])(
  'interpolates the name %s as text',
  (name) => {
    expect(createI18n('en').t('common.deleteTitle', { name })).toBe(`Delete “${name}”?`);
  },
);

it.each([
  ['system', ['ja', 'en'], 'ja'],
  ['system', ['vi', 'ja'], 'ja'],
  ['system', ['fr'], 'en'],
  ['en', ['ja'], 'en'],
])('resolves locale %s on a device with %j', (locale, languageCodes, expected) => {
  expect(
    resolveLanguage(
      locale,
      languageCodes.map((languageCode) => ({ languageCode })),
    ),
  ).toBe(expected);
});
