import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReadinessCard from '../components/ReadinessCard';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SecondaryText from '../components/SecondaryText';
import SectionTitle from '../components/SectionTitle';
import useGoBack from '../hooks/useGoBack';

const REPORTED_ITEMS = [
  {
    name: 'battery',
    icon: 'battery-heart-outline',
    issue: 'battery_optimized',
    settingsPage: 'battery',
  },
  {
    name: 'hibernation',
    icon: 'sleep',
    issue: 'hibernation_enabled',
    settingsPage: 'hibernation',
  },
  {
    name: 'time',
    icon: 'clock-outline',
    issue: 'automatic_time_off',
    settingsPage: 'dateTime',
  },
];

const MANUAL_ITEMS = [
  { name: 'rcs', icon: 'chat-outline', settingsPage: 'messagingApp' },
  { name: 'restart', icon: 'restart', settingsPage: 'security' },
  { name: 'delayedCodes', icon: 'timer-sand' },
];

export default function KeepReadyScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const renderItem = item => <ReadinessCard key={item.name} {...item} />;
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('keepReady.title')} onBack={goBack} />}>
      <SecondaryText variant="bodyLarge" style={styles.introduction}>
        {t('keepReady.introduction')}
      </SecondaryText>
      <SectionTitle>{t('keepReady.reportedSection')}</SectionTitle>
      {REPORTED_ITEMS.map(renderItem)}
      <SectionTitle>{t('keepReady.manualSection')}</SectionTitle>
      {MANUAL_ITEMS.map(renderItem)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4 },
});
