import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FAB } from 'react-native-paper';
import useOpenFromInbox from '../hooks/useOpenFromInbox';
import InboxHeader from './InboxHeader';
import InboxList from './InboxList';
import Screen from './Screen';

/** The Inbox: a whole screen when narrow, and the first pane when wide. */
function InboxPane({ selectedKey }) {
  const { t } = useTranslation();
  const openFromInbox = useOpenFromInbox();
  return (
    <Screen
      maxWidth="100%"
      header={<InboxHeader />}
      floatingAction={
        <FAB
          icon="message-plus-outline"
          label={t('inbox.newMessage')}
          labelMaxFontSizeMultiplier={1.4}
          onPress={() => openFromInbox('Compose')}
        />
      }>
      <InboxList selectedKey={selectedKey} />
    </Screen>
  );
}

export default memo(InboxPane);
