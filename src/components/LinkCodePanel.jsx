import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import useCopyText from '../hooks/useCopyText';
import { RADIUS } from '../theme';
import AppIcon from './AppIcon';
import AppIconButton from './AppIconButton';
import CodeCountdown from './CodeCountdown';
import CodeGroups from './CodeGroups';
import SecondaryText from './SecondaryText';
import Subheading from './Subheading';
import TonalCard from './TonalCard';

const QR_SIZE = 205;
const MAX_SHORT_CODE_FONT_SIZE = 18;

/** A short code fits on one line at this ratio of font size to window width. */
const SHORT_CODE_FONT_RATIO = 0.045;

/** @param {{ linking: import('../types/SharerTypes').LinkingState }} props */
export default function LinkCodePanel({ linking, onRefresh }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const fontSize = Math.min(
    useWindowDimensions().width * SHORT_CODE_FONT_RATIO,
    MAX_SHORT_CODE_FONT_SIZE,
  );
  return (
    <View style={styles.panel}>
      <Subheading variant="titleMedium" style={styles.heading}>
        {t('showCode.scan')}
      </Subheading>
      <View
        accessible
        role="img"
        aria-label={t('showCode.qrCode')}
        style={[
          styles.quietZone,
          {
            backgroundColor: colors.qrBackground,
            borderColor: colors.outlineVariant,
          },
        ]}>
        <QRCode
          value={linking.fullCode}
          size={QR_SIZE}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <CodeCountdown
        key={linking.fullCode}
        expiresAtMonotonicMs={linking.expiresAtMonotonicMs}
        onRefresh={onRefresh}
      />
      <TonalCard style={styles.card}>
        <View style={styles.code}>
          <SecondaryText variant="bodySmall">
            {t('showCode.shortCode')}
          </SecondaryText>
          <CodeGroups
            code={linking.shortCode}
            style={[styles.shortCode, { fontSize }]}
          />
        </View>
        <Divider />
        <View style={styles.fullCodeRow}>
          <View style={[styles.code, styles.fill]}>
            <SecondaryText variant="bodySmall">
              {t('showCode.fullCode')}
            </SecondaryText>
            <CodeGroups
              code={linking.fullCode}
              style={[styles.fullCode, { color: colors.onSurfaceVariant }]}
            />
          </View>
          <AppIconButton
            icon="content-copy"
            label={t('showCode.copy')}
            color={colors.primary}
            onPress={() => copyText(linking.fullCode)}
          />
        </View>
      </TonalCard>
      <View style={styles.warning}>
        <AppIcon
          name="shield-alert-outline"
          size={20}
          color={colors.onSurfaceVariant}
        />
        <SecondaryText variant="bodySmall" style={styles.fill}>
          {t('showCode.warning')}
        </SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: 14 },
  fill: { flex: 1 },
  heading: { textAlign: 'center' },
  quietZone: {
    alignSelf: 'center',
    padding: 22,
    borderRadius: RADIUS.bubble,
    borderWidth: 1,
  },
  card: { gap: 10, padding: 16 },
  code: { gap: 4 },
  shortCode: { lineHeight: 26, fontWeight: '700' },
  fullCodeRow: { flexDirection: 'row', alignItems: 'center', marginEnd: -8 },
  fullCode: { fontSize: 12, lineHeight: 17 },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
});
