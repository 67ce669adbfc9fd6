import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useNotificationPrompt from '../hooks/useNotificationPrompt';
import AppButton from './AppButton';
import ArchiveLink from './ArchiveLink';
import EmptyState from './EmptyState';
import InboxBanner from './InboxBanner';
import SecondaryText from './SecondaryText';

export default function EmptyInbox() {
  const { t } = useTranslation();
  const prompt = useNotificationPrompt();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <InboxBanner canPrompt={false} />
      <ArchiveLink />
      <EmptyState
        icon="message-processing-outline"
        title={t('inbox.emptyTitle')}
        body={t('inbox.emptyBody')}>
        {prompt.isOffered && (
          <>
            <AppButton
              mode="tonal"
              icon="bell-outline"
              label={t('inbox.notificationPrompt.action')}
              onPress={prompt.requestPermission}
            />
            <SecondaryText variant="bodySmall" style={styles.reason}>
              {t('inbox.notificationPrompt.reason')}
            </SecondaryText>
          </>
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingTop: 8,
    paddingBottom: 88,
  },
  reason: { maxWidth: 240, textAlign: 'center' },
});
