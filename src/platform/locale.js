import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

/** Holds the direction of a reload until it has taken effect, which prevents a reload loop. */
const RELOAD_DIRECTION_NAME = 'reloadDirection';

/**
 * @param {import('../types/ServiceTypes').SecureStorageService} secureStorage
 * @returns {import('../types/ServiceTypes').LocaleService}
 */
export function createLocaleService(secureStorage) {
  async function applyLanguage({ direction }) {
    const isRtl = direction === 'rtl';
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL === isRtl) {
      await secureStorage.removeItem(RELOAD_DIRECTION_NAME);
      return { isRestartRequired: false };
    }
    if ((await secureStorage.getItem(RELOAD_DIRECTION_NAME)) === direction) {
      return { isRestartRequired: true };
    }
    await secureStorage.setItem(RELOAD_DIRECTION_NAME, direction);
    await reloadAppAsync(`layout direction changed to ${direction}`);
    return { isRestartRequired: false };
  }

  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    applyLanguage,
  };
}
