import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimeFormat } from '../i18n/formatTime';
import { resolveLocale } from '../i18n/languages';
import useCurrentTime from './useCurrentTime';
import useServices from './useServices';

/** Returns timestamp formatters that follow the language and the clock. */
export default function useTimeFormat() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const currentTimeMs = useCurrentTime();
  const locale = useMemo(
    () => resolveLocale(i18n.language, services.locale.getLanguageTags()),
    [i18n.language, services],
  );
  return useMemo(
    () => createTimeFormat({ t, locale, currentTimeMs }),
    [t, locale, currentTimeMs],
  );
}
