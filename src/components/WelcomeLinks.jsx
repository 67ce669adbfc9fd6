import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLanguage from '../hooks/useLanguage';
import AppButton from './AppButton';
import LanguageSheet from './LanguageSheet';

/** The language and privacy buttons of the first screen. */
export default function WelcomeLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nativeName } = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <AppButton
        mode="text"
        icon="translate"
        label={nativeName}
        accessibilityLabel={t('language.change', { language: nativeName })}
        onPress={() => setIsSheetOpen(true)}
      />
      <AppButton
        mode="text"
        icon="shield-lock-outline"
        label={t('about.privacy')}
        onPress={() => navigation.navigate('About')}
      />
      <LanguageSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
  },
});
