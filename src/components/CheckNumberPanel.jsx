import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import DirectionView from './DirectionView';
import LinkIllustration from './LinkIllustration';
import SecondaryText from './SecondaryText';
import Subheading from './Subheading';
import TonalCard from './TonalCard';

/** The four digits that both devices show. `platform` is the receiver's. */
export default function CheckNumberPanel({
  checkNumber,
  platform,
  title,
  body,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const digits = [...checkNumber];
  return (
    <View style={styles.panel}>
      <LinkIllustration platform={platform} />
      <Subheading
        aria-live="polite"
        variant="headlineSmall"
        style={styles.text}>
        {title}
      </Subheading>
      <DirectionView
        direction="ltr"
        accessible
        role="img"
        aria-label={t('checkNumber.label', { digits: digits.join(' ') })}
        style={styles.digits}>
        {digits.map((digit, index) => (
          <TonalCard key={index} style={styles.digitCard}>
            <Text
              variant="displayMedium"
              maxFontSizeMultiplier={1.4}
              style={[styles.digit, { color: colors.primary }]}>
              {digit}
            </Text>
          </TonalCard>
        ))}
      </DirectionView>
      <SecondaryText variant="bodyLarge" style={styles.text}>
        {body}
      </SecondaryText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 26,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  digits: { flexDirection: 'row', gap: 10 },
  digitCard: {
    width: 64,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digit: { fontWeight: '500', lineHeight: 56 },
});
