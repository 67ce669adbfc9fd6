import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import appIcon from '../assets/icon.png';

/** The app's icon and name, for a page that has no header. */
export default function BrandMark() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <Text variant="titleLarge">{t('common.appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingTop: 12,
  },
  icon: { width: 36, height: 36, borderRadius: 10 },
});
