import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAction from '../hooks/useAction';
import useLanguage from '../hooks/useLanguage';
import useServices from '../hooks/useServices';
import AppDialog from './AppDialog';
import SecondaryText from './SecondaryText';

/**
 * Applies the language's direction to the platform, and asks for a restart if
 * a reload did not apply it. Mount it only after the stored language is loaded.
 */
export default function RestartNotice() {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { code, direction } = useLanguage();
  const runAction = useAction();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  useEffect(() => {
    runAction(async () => {
      const result = await locale.applyLanguage({ code, direction });
      setIsOpen(result.isRestartRequired);
    });
  }, [locale, code, direction, runAction]);

  if (!isOpen) {
    return null;
  }
  return (
    <AppDialog title={t('language.restartTitle')} onClose={closeDialog}>
      <SecondaryText>{t('language.restartBody')}</SecondaryText>
    </AppDialog>
  );
}
