import { resolveLanguage, resolveLocale } from '../../src/i18n/languages';

test.each([
  ['hi', ['es-MX'], 'hi'],
  [null, ['fr-FR', 'ar-EG', 'en-US'], 'ar'],
  [null, ['zh-Hans-CN'], 'zh'],
  [null, ['fr-FR'], 'en'],
  [null, [], 'en'],
])(
  'resolves the setting %s on a device with %j to %s',
  (setting, tags, expectedCode) => {
    expect(resolveLanguage(setting, tags)).toBe(expectedCode);
  },
);

test.each([
  ['en', ['ur-PK', 'en-GB'], 'en-GB'],
  ['en', ['en-US@posix'], 'en-US'],
  ['es', ['es-419'], 'es-419'],
  ['zh', ['zh-Hans-CN'], 'zh-CN'],
  ['ar', ['en-US'], 'ar'],
])(
  'resolves the locale of %s on a device with %j to %s',
  (code, tags, expectedLocale) => {
    expect(resolveLocale(code, tags)).toBe(expectedLocale);
  },
);
