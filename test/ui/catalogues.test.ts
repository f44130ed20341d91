import { englishCatalogue } from '@/i18n/en/catalogue';
import { i18n } from '@/i18n/i18n';
import { koreanCatalogue } from '@/i18n/ko/catalogue';
import { resolveLanguage } from '@/i18n/languages';

function flattenCatalogue(catalogue: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalogue: object) {
  const entries = flattenCatalogue(catalogue).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, new Set(text.match(/(?<={{)\w+/g))]),
  );
}

test('Korean has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(koreanCatalogue)).toEqual(getPlaceholdersByKey(englishCatalogue));
});

test.each([
  ['en', 1, '1 result'],
  ['en', 1284, '1,284 results'],
  ['ko', 1, '결과 1개'],
  ['ko', 1284, '결과 1,284개'],
])('pluralizes in %s with count %d', (lng, count, expectedText) => {
  expect(i18n.t('search.resultCount', { lng, count })).toBe(expectedText);
});

test.each(['<b>R&D</b>', '$t(common.save)', '{{title}}', '$&'])(
  'interpolates %s verbatim',
  (title) => {
    expect(i18n.t('search.quickOpen.aliasOf', { title })).toBe(`Alias of ${title}`);
  },
);

test.each([
  [['ko-KR', 'en-US'], 'ko'],
  [['en-KR', 'ko-KR'], 'en'],
  [['ja-JP', 'ko'], 'ko'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('resolves the device languages %j to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});
