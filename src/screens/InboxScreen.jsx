import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import InboxPane from '../components/InboxPane';
import ListActivity from '../components/ListActivity';
import Screen from '../components/Screen';
import useIsWide from '../hooks/useIsWide';

/** When wide, `InboxLayout` shows the list and this is the empty second pane. */
export default function InboxScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (isWide) {
    return (
      <Screen>
        <EmptyState
          icon="message-lock-outline"
          tone="info"
          title={t('inbox.noSelectionTitle')}
          body={t('inbox.noSelectionBody')}
        />
      </Screen>
    );
  }
  return (
    <ListActivity>
      <InboxPane />
    </ListActivity>
  );
}
