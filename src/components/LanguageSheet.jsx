import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useAction from '../hooks/useAction';
import useRuntime from '../hooks/useRuntime';
import useRuntimeState from '../hooks/useRuntimeState';
import { LANGUAGES } from '../i18n/languages';
import ActionSheet from './ActionSheet';
import AppIcon from './AppIcon';
import ListRow from './ListRow';

export default function LanguageSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const runAction = useAction();
  const selectedCode = useRuntimeState(state => state.settings.language);
  const options = [
    { code: null, nativeName: t('language.followDevice') },
    ...LANGUAGES,
  ];

  function selectLanguage(code) {
    onClose();
    runAction(() => runtime.updateSettings({ language: code }));
  }

  return (
    <ActionSheet isOpen={isOpen} onClose={onClose} title={t('language.title')}>
      <View role="radiogroup">
        {options.map(({ code, nativeName }) => {
          const isSelected = code === selectedCode;
          return (
            <ListRow
              key={nativeName}
              role="radio"
              aria-checked={isSelected}
              title={nativeName}
              leading={
                <AppIcon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? colors.primary : colors.onSurfaceVariant}
                />
              }
              onPress={() => selectLanguage(code)}
            />
          );
        })}
      </View>
    </ActionSheet>
  );
}
