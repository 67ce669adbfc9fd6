import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import ConnectionTest from '../components/ConnectionTest';
import ListRow from '../components/ListRow';
import PhoneStatusCard from '../components/PhoneStatusCard';
import PhoneSummary from '../components/PhoneSummary';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SectionTitle from '../components/SectionTitle';
import TonalCard from '../components/TonalCard';
import useGoBack from '../hooks/useGoBack';
import useReachability from '../hooks/useReachability';
import useReceiverState from '../hooks/useReceiverState';
import { isolateText } from '../i18n/bidi';

export default function SimPhoneScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const phone = useReceiverState(state => state.phone);
  const isOnline = useReachability() === 'online';

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('simPhone.title')} onBack={goBack} />}>
      <PhoneSummary phone={phone} />
      <ConnectionTest />

      {phone.issues.length > 0 && (
        <>
          <SectionTitle>{t('simPhone.issueSection')}</SectionTitle>
          <TonalCard style={{ backgroundColor: colors.warningContainer }}>
            {phone.issues.map(issue => (
              <ListRow
                key={issue}
                icon="alert-outline"
                color={colors.onWarningContainer}
                title={t(`simPhone.issues.${issue}.title`)}
                description={t(`simPhone.issues.${issue}.hint`)}
              />
            ))}
          </TonalCard>
        </>
      )}

      <SectionTitle>
        {t(isOnline ? 'simPhone.statusSection' : 'simPhone.lastKnownSection')}
      </SectionTitle>
      <PhoneStatusCard phone={phone} />

      <SectionTitle>{t('simPhone.simSection')}</SectionTitle>
      <TonalCard>
        {phone.sims.map(sim => (
          <ListRow
            key={sim.slotIndex}
            icon="sim-outline"
            title={t('simPhone.simName', { slot: sim.slotIndex })}
            description={sim.carrierLabel && isolateText(sim.carrierLabel)}
          />
        ))}
        {phone.sims.length === 0 && (
          <ListRow
            icon="sim-off-outline"
            color={colors.error}
            title={t('simPhone.noSimTitle')}
            description={t('simPhone.noSimBody')}
          />
        )}
      </TonalCard>
    </Screen>
  );
}
