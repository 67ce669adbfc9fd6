import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getTextDirection } from '../../src/i18n/bidi';
import { createI18n } from '../../src/i18n/i18n';
import { LANGUAGES } from '../../src/i18n/languages';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

const PLACEHOLDER_PATTERN = /{{.*?}}/g;
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const LITERAL_CALL_PATTERN = /(?<=\bt\(\s*')[^']+/g;
const DOC_COMMENT_PATTERN = /\/\*\*.*?\*\//gs;
const DOTTED_STRING_PATTERN = /(?<=['`])\w+\.[\w.${}]+(?=['`])/g;

const TRANSLATED_CODES = LANGUAGES.map(({ code }) => code).filter(
  code => code !== 'en',
);
const RIGHT_TO_LEFT_CODES = LANGUAGES.filter(
  ({ direction }) => direction === 'rtl',
).map(({ code }) => code);

const BRAND_KEYS = [
  'common.appName',
  'common.unreadTitle',
  'platforms.android',
  'platforms.ios',
];

/** Keys, besides `BRAND_KEYS`, whose correct translation equals the English. */
const COGNATE_KEYS = {
  es: ['settings.sections.general', 'simPhone.simName', 'message.details.sim'],
};

/** Includes the two Safari menu items that Urdu also quotes in English. */
const LATIN_TERM_PATTERN =
  /Textferry|Android|iPhone|Safari|Wi-Fi|SMS|SIM|RCS|QR|PIN|WLAN|ID|\(Share\)|\(Add to Home Screen\)/g;

function flattenEntries(translation, keyPrefix = '') {
  return Object.entries(translation).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${name}`, value]]
      : flattenEntries(value, `${keyPrefix}${name}.`),
  );
}

async function createI18nInLanguage(languageCode) {
  const i18n = createI18n();
  await i18n.changeLanguage(languageCode);
  return i18n;
}

/** Returns the `[key, text]` pairs that the app loads for `languageCode`. */
async function loadEntries(languageCode) {
  const i18n = await createI18nInLanguage(languageCode);
  return flattenEntries(i18n.getResourceBundle(languageCode, 'translation'));
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function listPlaceholders(text) {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort();
}

const englishTexts = Object.fromEntries(
  flattenEntries(createI18n().getResourceBundle('en', 'translation')),
);
const baseKeys = [
  ...new Set(Object.keys(englishTexts).map(removePluralSuffix)),
];

function getEnglishText(key) {
  return englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`];
}

describe('loading', () => {
  test('translates into English synchronously', () => {
    expect(createI18n().t('common.cancel')).toBe('Cancel');
  });

  test.each([
    ['ur', 'منسوخ کریں'],
    ['ar', 'إلغاء'],
    ['hi', 'रद्द करें'],
    ['es', 'Cancelar'],
    ['zh', '取消'],
  ])('translates into %s after changeLanguage', async (code, expectedText) => {
    const i18n = await createI18nInLanguage(code);

    expect(i18n.t('common.cancel')).toBe(expectedText);
  });

  test('loads only English and the selected language', async () => {
    const i18n = await createI18nInLanguage('hi');

    const loadedCodes = LANGUAGES.map(({ code }) => code).filter(code =>
      i18n.hasResourceBundle(code, 'translation'),
    );
    expect(loadedCodes).toEqual(['en', 'hi']);
  });

  test.each(['<b>Ali & Co</b>', '$t(common.cancel)', '{{count}}', '$&'])(
    'interpolates the name %s verbatim',
    name => {
      expect(createI18n().t('notifications.fromSender', { name })).toBe(
        `From ${name}`,
      );
    },
  );
});

describe.each(LANGUAGES)('keys of $code', ({ code }) => {
  test('are the English keys, in each CLDR plural category', async () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const expectedKeys = baseKeys.flatMap(key =>
      key in englishTexts
        ? [key]
        : pluralCategories.map(category => `${key}_${category}`),
    );

    const keys = (await loadEntries(code)).map(([key]) => key);

    expect(keys.sort()).toEqual(expectedKeys.sort());
  });

  test('have no blank text', async () => {
    const entries = await loadEntries(code);

    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe.each(TRANSLATED_CODES)('texts of %s', code => {
  /** Arabic expresses the counts 0, 1 and 2 in words. */
  function listExpectedPlaceholders(key) {
    const isCountInWords = code === 'ar' && /_(zero|one|two)$/.test(key);
    return listPlaceholders(getEnglishText(key)).filter(
      placeholder => !(isCountInWords && placeholder === '{{count}}'),
    );
  }

  test('have the placeholders of the English texts', async () => {
    const entries = await loadEntries(code);

    expect(entries.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(
      entries.map(([key]) => [key, listExpectedPlaceholders(key)]),
    );
  });

  test('equal the English only for brands and cognates', async () => {
    const expectedKeys = [...BRAND_KEYS, ...(COGNATE_KEYS[code] ?? [])];

    const untranslatedKeys = (await loadEntries(code))
      .filter(([key, text]) => text === getEnglishText(key))
      .map(([key]) => key);

    expect(untranslatedKeys.sort()).toEqual(expectedKeys.sort());
  });
});

test.each(['ur', 'ar', 'hi', 'zh'])(
  '%s uses Latin letters only for names and abbreviations',
  async code => {
    const entries = await loadEntries(code);

    const entriesWithLatin = entries.filter(([, text]) =>
      /[a-z]/i.test(
        text.replace(PLACEHOLDER_PATTERN, '').replace(LATIN_TERM_PATTERN, ''),
      ),
    );
    expect(entriesWithLatin).toEqual([]);
  },
);

test.each(RIGHT_TO_LEFT_CODES)(
  'the first strong character of each %s text is right-to-left',
  async code => {
    const entries = await loadEntries(code);

    const leftToRightEntries = entries.filter(
      ([key, text]) =>
        !BRAND_KEYS.includes(key) && getTextDirection(text) === 'ltr',
    );
    expect(leftToRightEntries).toEqual([]);
  },
);

describe('plurals with the polyfill, as on Hermes', () => {
  const { Locale: NativeLocale, PluralRules: NativePluralRules } = Intl;

  beforeAll(async () => {
    delete Intl.PluralRules;
    delete Intl.Locale;
    await import('../../src/platform/polyfills');
  });

  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
    Intl.Locale = NativeLocale;
  });

  test('the polyfill replaces the missing Intl.PluralRules', () => {
    expect(Intl.PluralRules.polyfilled).toBe(true);
  });

  test.each([
    ['ar', 0, 'قبل أقل من يوم'],
    ['ar', 1, 'قبل يوم'],
    ['ar', 2, 'قبل يومين'],
    ['ar', 3, 'قبل 3 أيام'],
    ['ar', 10, 'قبل 10 أيام'],
    ['ar', 11, 'قبل 11 يومًا'],
    ['ar', 99, 'قبل 99 يومًا'],
    ['ar', 100, 'قبل 100 يوم'],
    ['ar', 103, 'قبل 103 أيام'],
    ['ar', 1003, 'قبل 1003 أيام'],
    ['es', 1, 'hace 1 día'],
    ['es', 2, 'hace 2 días'],
    ['zh', 1, '1 天前'],
  ])('%s formats %d days as %s', async (code, count, expectedText) => {
    const i18n = await createI18nInLanguage(code);

    expect(i18n.t('time.daysAgo', { count })).toBe(expectedText);
  });

  test.each(LANGUAGES)('$code selects the same forms as ICU', ({ code }) => {
    const counts = [...Array(2200).keys(), 30_011, 1_000_000, 1_000_003];
    const listCategories = rules => counts.map(count => rules.select(count));

    expect(listCategories(new Intl.PluralRules(code))).toEqual(
      listCategories(new NativePluralRules(code)),
    );
  });

  test('Hindi uses its singular form for a count of 0', async () => {
    const i18n = await createI18nInLanguage('hi');

    expect(i18n.t('conversation.newTexts', { count: 0 })).toBe('0 नया मैसेज');
  });
});

describe('keys in src/', () => {
  const sourceCode = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .join('\n')
    .replace(DOC_COMMENT_PATTERN, '');
  const sectionNames = new Set(baseKeys.map(key => key.split('.')[0]));
  const keyReferences = sourceCode
    .match(DOTTED_STRING_PATTERN)
    .filter(reference => sectionNames.has(reference.split('.')[0]));

  /** `reference` is a key or a key prefix, in which `${…}` matches any one name. */
  function listMatchingKeys(reference) {
    const patternSource = reference
      .replace(/\${.*?}/g, '\\w+')
      .replaceAll('.', '\\.');
    const pattern = new RegExp(`^${patternSource}(\\.|$)`);
    return baseKeys.filter(key => pattern.test(key));
  }

  test('every literal argument of t() is an English key', () => {
    const literalKeys = sourceCode.match(LITERAL_CALL_PATTERN);

    expect(literalKeys.filter(key => !baseKeys.includes(key))).toEqual([]);
  });

  test('every key in a variable or template matches an English key', () => {
    expect(
      keyReferences.filter(
        reference => listMatchingKeys(reference).length === 0,
      ),
    ).toEqual([]);
  });

  test('every English key is referenced', () => {
    const referencedKeys = new Set(keyReferences.flatMap(listMatchingKeys));

    expect(baseKeys.filter(key => !referencedKeys.has(key))).toEqual([]);
  });
});
