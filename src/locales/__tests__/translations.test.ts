import { i18n, initializeI18n } from '..';
import ar from '../ar';
import en from '../en';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
};

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const catalogs = { en: new Map(flattenMessages(en)), ar: new Map(flattenMessages(ar)) };

// A key such as `type_other` is not a plural unless English also has its `_one` form.
const pluralKeys = [...catalogs.en.keys()].flatMap((key) =>
  key.endsWith('_one') ? [key.replace(PLURAL_SUFFIX_PATTERN, '')] : [],
);

function getBaseKey(key: string): string {
  const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
  return pluralKeys.includes(baseKey) ? baseKey : key;
}

function findMissingKeys(source: Map<string, string>, target: Map<string, string>): string[] {
  const targetKeys = new Set([...target.keys()].map(getBaseKey));
  return [...source.keys()].filter((key) => !targetKeys.has(getBaseKey(key)));
}

/** Omits `count` for a plural, since forms such as the Arabic dual spell the number out. */
function listVariables(key: string, text: string): string {
  const names = [...text.matchAll(/\{\{\s*(\w+)/g)].map((match) => match[1]);
  const isPlural = getBaseKey(key) !== key;
  return [...new Set(names)]
    .filter((name) => !isPlural || name !== 'count')
    .sort()
    .join();
}

test('every English key has an Arabic translation', () => {
  expect(findMissingKeys(catalogs.en, catalogs.ar)).toEqual([]);
});

test('every Arabic key has an English translation', () => {
  expect(findMissingKeys(catalogs.ar, catalogs.en)).toEqual([]);
});

test.each(['en', 'ar'] as const)('every plural has all of its %s forms', (language) => {
  const expectedKeys = pluralKeys.flatMap((key) =>
    PLURAL_FORMS[language].map((form) => `${key}_${form}`),
  );

  expect(expectedKeys.filter((key) => !catalogs[language].has(key))).toEqual([]);
});

test('both languages interpolate the same variables', () => {
  const mismatches = [...catalogs.ar].filter(([key, text]) => {
    const englishText = catalogs.en.get(key) ?? catalogs.en.get(`${getBaseKey(key)}_other`) ?? '';
    return listVariables(key, text) !== listVariables(key, englishText);
  });

  expect(mismatches).toEqual([]);
});

test('no translation is blank', () => {
  expect([...catalogs.en, ...catalogs.ar].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test.each([
  [1, 'قبل يوم'],
  [2, 'قبل يومين'],
  [3, 'قبل 3 أيام'],
  [11, 'قبل 11 يومًا'],
  [100, 'قبل 100 يوم'],
])('a count of %d selects its Arabic plural form', async (count, expected) => {
  await initializeI18n('ar');

  expect(i18n.t('common.dates.days_ago', { count })).toBe(expected);
});

test('the number format groups Western digits in Arabic', async () => {
  await initializeI18n('ar');

  expect(i18n.t('common.validation.maximum', { limit: 12500 })).toContain('12,500');
});
