import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useToastClearance from '../hooks/useToastClearance';
import SecondaryText from './SecondaryText';
import TonalCard from './TonalCard';

/** Replaces the composer when the sender has no number. */
export default function NoReplyNotice() {
  const { t } = useTranslation();
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={styles.bar}>
      <TonalCard>
        <SecondaryText style={styles.text}>
          {t('conversation.cannotReply')}
        </SecondaryText>
      </TonalCard>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 12, paddingTop: 4 },
  text: { paddingHorizontal: 24, paddingVertical: 14, textAlign: 'center' },
});
