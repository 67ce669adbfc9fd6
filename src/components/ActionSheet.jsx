import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppIconButton from './AppIconButton';
import Backdrop from './Backdrop';
import ModalLayer from './ModalLayer';
import SheetPanel from './SheetPanel';
import Subheading from './Subheading';

/**
 * A bottom sheet as tall as its `children`, which are usually `ListRow`
 * elements. On phones they render outside the navigator, so they can't call
 * `useNavigation`.
 */
export default function ActionSheet({ isOpen, onClose, title, children }) {
  const { t } = useTranslation();
  if (!isOpen) {
    return null;
  }
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <SheetPanel onClose={onClose}>
        <View style={styles.header}>
          <Subheading
            variant="titleLarge"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Subheading>
          <AppIconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </SheetPanel>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingEnd: 4,
  },
  title: { flex: 1 },
});
