import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE_CODE } from './languages';
import messaging from './locales/en.messaging.json';
import notifications from './locales/en.notifications.json';
import service from './locales/en.service.json';
import shell from './locales/en.shell.json';

/** Creates an i18next instance that translates into English at once. */
export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: DEFAULT_LANGUAGE_CODE,
    fallbackLng: DEFAULT_LANGUAGE_CODE,
    initAsync: false,
    resources: {
      en: {
        translation: { ...shell, ...messaging, ...notifications, ...service },
      },
    },
    // Strings are rendered as text and never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
