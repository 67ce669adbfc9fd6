import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLanguage from '../hooks/useLanguage';
import useRuntimeState from '../hooks/useRuntimeState';
import { isolateText } from '../i18n/bidi';
import DeviceNameDialog from './DeviceNameDialog';
import LanguageSheet from './LanguageSheet';
import ListRow from './ListRow';
import TonalCard from './TonalCard';

export default function GeneralSettings() {
  const { t } = useTranslation();
  const { nativeName } = useLanguage();
  const deviceName = useRuntimeState(state => state.settings.deviceName);
  const [editedSetting, setEditedSetting] = useState(null);
  const closeEditor = () => setEditedSetting(null);
  return (
    <TonalCard>
      <ListRow
        icon="translate"
        title={t('language.title')}
        description={nativeName}
        onPress={() => setEditedSetting('language')}
      />
      <ListRow
        icon="pencil-outline"
        title={t('settings.deviceName.title')}
        description={isolateText(deviceName)}
        onPress={() => setEditedSetting('deviceName')}
      />
      <LanguageSheet
        isOpen={editedSetting === 'language'}
        onClose={closeEditor}
      />
      {editedSetting === 'deviceName' && (
        <DeviceNameDialog initialName={deviceName} onClose={closeEditor} />
      )}
    </TonalCard>
  );
}
