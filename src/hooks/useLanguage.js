import { useTranslation } from 'react-i18next';
import { findLanguage } from '../i18n/languages';

/** Returns the entry of `LANGUAGES` that the app is shown in. */
export default function useLanguage() {
  const { i18n } = useTranslation();
  return findLanguage(i18n.language);
}
