import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../theme';
import AppButton from './AppButton';
import Backdrop from './Backdrop';
import KeyboardAvoider from './KeyboardAvoider';
import ModalLayer from './ModalLayer';
import Subheading from './Subheading';

/** A Material dialog, open while it is mounted. `actions` replace its Close button. */
export default function AppDialog({
  title,
  actions,
  isBackdropEnabled = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Backdrop onPress={isBackdropEnabled ? onClose : undefined} />
      <KeyboardAvoider style={styles.layer}>
        <View
          style={[
            styles.layer,
            styles.frame,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}>
          <View
            style={[
              styles.dialog,
              { backgroundColor: colors.elevation.level3 },
            ]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}>
              <Subheading variant="headlineSmall" style={styles.title}>
                {title}
              </Subheading>
              <View style={styles.content}>{children}</View>
            </ScrollView>
            <View style={styles.actions}>
              {actions ?? (
                <AppButton
                  mode="text"
                  label={t('common.close')}
                  onPress={onClose}
                />
              )}
            </View>
          </View>
        </View>
      </KeyboardAvoider>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  frame: { alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  title: { padding: 24, paddingBottom: 16 },
  content: { paddingHorizontal: 24 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    padding: 16,
  },
});
