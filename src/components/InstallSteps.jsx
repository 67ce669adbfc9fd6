import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from './AppButton';
import LinkIntroduction from './LinkIntroduction';
import Screen from './Screen';
import WelcomeLinks from './WelcomeLinks';

/** Comes before linking on an iPhone, whose Home Screen app has its own storage. */
export default function InstallSteps({ onSkip }) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable>
      <View style={styles.content}>
        <LinkIntroduction
          platform="ios"
          title={t('install.title')}
          body={t('install.body')}
          steps={[
            t('install.shareStep'),
            t('install.addStep'),
            t('install.openStep'),
          ]}
        />
      </View>
      <AppButton mode="tonal" label={t('install.skip')} onPress={onSkip} />
      <WelcomeLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: 16 },
});
