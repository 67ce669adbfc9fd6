import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import appIcon from '../assets/icon.png';
import AppIcon from '../components/AppIcon';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SecondaryText from '../components/SecondaryText';
import SectionTitle from '../components/SectionTitle';
import TonalCard from '../components/TonalCard';
import useAction from '../hooks/useAction';
import useGoBack from '../hooks/useGoBack';
import useServices from '../hooks/useServices';

/** The icon of each fact, by section and by its key under `about.facts`. */
const FACT_ICONS = {
  hidden: { content: 'message-lock-outline', identity: 'account-off-outline' },
  visible: { traffic: 'swap-horizontal', devices: 'devices' },
  limits: {
    retention: 'calendar-clock-outline',
    control: 'server-outline',
    browser: 'web',
  },
};

export default function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion, privacyPolicyUrl } = useServices().device;
  const runAction = useAction();
  const goBack = useGoBack();
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('about.title')} onBack={goBack} />}>
      {/* Focusable, so that a keyboard can scroll the page. */}
      <View tabIndex={0} style={styles.identity}>
        <Image aria-hidden source={appIcon} style={styles.icon} />
        <Text variant="headlineSmall">{t('common.appName')}</Text>
        <SecondaryText>
          {t('about.version', { version: appVersion })}
        </SecondaryText>
        <SecondaryText variant="bodyLarge" style={styles.summary}>
          {t('about.summary')}
        </SecondaryText>
      </View>
      {Object.entries(FACT_ICONS).map(([sectionName, icons]) => (
        <Fragment key={sectionName}>
          <SectionTitle>{t(`about.sections.${sectionName}`)}</SectionTitle>
          <TonalCard>
            {Object.entries(icons).map(([factName, icon]) => (
              <ListRow
                key={factName}
                icon={icon}
                title={t(`about.facts.${factName}.title`)}
                description={t(`about.facts.${factName}.body`)}
              />
            ))}
          </TonalCard>
        </Fragment>
      ))}
      {privacyPolicyUrl !== '' && (
        <TonalCard>
          <ListRow
            role="link"
            icon="shield-lock-outline"
            title={t('about.policy')}
            trailing={<AppIcon name="open-in-new" />}
            onPress={() => runAction(() => Linking.openURL(privacyPolicyUrl))}
          />
        </TonalCard>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', padding: 8 },
  icon: { width: 80, height: 80, borderRadius: 22, marginBottom: 12 },
  summary: { maxWidth: 400, marginTop: 12, textAlign: 'center' },
});
