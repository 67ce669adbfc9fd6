import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import AppIcon from '../components/AppIcon';
import IconTile from '../components/IconTile';
import LinkIllustration from '../components/LinkIllustration';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import SecondaryText from '../components/SecondaryText';
import TonalCard from '../components/TonalCard';
import WelcomeLinks from '../components/WelcomeLinks';
import useAction from '../hooks/useAction';
import useRuntime from '../hooks/useRuntime';

const SHARER_OPTION = { role: 'sharer', icon: 'sim', accentName: 'blue' };
const RECEIVER_OPTION = {
  role: 'receiver',
  icon: 'message-text',
  accentName: 'green',
};

export default function RoleChoiceScreen() {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const runtime = useRuntime();
  const runAction = useAction();
  const canShare = runtime.services.device.platform === 'android';
  const options = canShare
    ? [SHARER_OPTION, RECEIVER_OPTION]
    : [RECEIVER_OPTION];

  return (
    <Screen isScrollable>
      <View style={styles.introduction}>
        <LinkIllustration
          platform={canShare ? 'web' : 'ios'}
          style={styles.illustration}
        />
        <Text
          role="heading"
          variant="headlineLarge"
          style={[styles.centered, styles.title]}>
          {t('roleChoice.title')}
        </Text>
        <SecondaryText variant="bodyLarge" style={styles.centered}>
          {t('roleChoice.body')}
        </SecondaryText>
      </View>
      {options.map(({ role, icon, accentName }) => (
        <TonalCard key={role}>
          <ListRow
            leading={
              <IconTile icon={icon} size={56} colors={accents[accentName]} />
            }
            title={t(`roleChoice.${role}.title`)}
            description={t(`roleChoice.${role}.description`)}
            trailing={<AppIcon name="chevron-right" />}
            onPress={() => runAction(() => runtime.chooseRole(role))}
            style={styles.option}
          />
        </TonalCard>
      ))}
      {!canShare && (
        <SecondaryText style={styles.centered}>
          {t('roleChoice.androidRequired')}
        </SecondaryText>
      )}
      <WelcomeLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 16,
  },
  illustration: { marginBottom: 20 },
  centered: { maxWidth: 300, alignSelf: 'center', textAlign: 'center' },
  title: { maxWidth: 280 },
  option: { paddingVertical: 16 },
});
