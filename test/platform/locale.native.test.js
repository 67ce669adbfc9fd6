import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { createFakeSecureStorage } from '../../dev/fakes/fakeSecureStorage';
import { createLocaleService } from '../../src/platform/locale';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'ur-PK' }, { languageTag: 'en-GB' }],
}));

const ARABIC = { code: 'ar', direction: 'rtl' };
const ENGLISH = { code: 'en', direction: 'ltr' };

let secureStorage;

/** Applies `language` in a newly loaded app whose layout has `direction`. */
function applyInLayout(direction, language) {
  I18nManager.isRTL = direction === 'rtl';
  return createLocaleService(secureStorage).applyLanguage(language);
}

beforeEach(() => {
  secureStorage = createFakeSecureStorage();
  jest.clearAllMocks();
});

test('lists the languages of the device in order', () => {
  expect(createLocaleService(secureStorage).getLanguageTags()).toEqual([
    'ur-PK',
    'en-GB',
  ]);
});

test('does not reload when the direction already matches', async () => {
  await applyInLayout('ltr', ENGLISH);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('forces right-to-left for Arabic on a left-to-right device', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await applyInLayout('ltr', ARABIC);

  expect(forceRtl).toHaveBeenCalledWith(true);
});

test('disallows right-to-left for English on a right-to-left device', async () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  await applyInLayout('rtl', ENGLISH);

  expect(allowRtl).toHaveBeenCalledWith(false);
});

test('reloads only once when the reload does not change the direction', async () => {
  await applyInLayout('ltr', ARABIC);
  await applyInLayout('ltr', ARABIC);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('requires a restart when the reload does not change the direction', async () => {
  await applyInLayout('ltr', ARABIC);

  expect(await applyInLayout('ltr', ARABIC)).toEqual({
    isRestartRequired: true,
  });
});

test('reloads for each later change of direction', async () => {
  await applyInLayout('ltr', ARABIC);
  await applyInLayout('rtl', ARABIC);
  await applyInLayout('rtl', ENGLISH);

  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
