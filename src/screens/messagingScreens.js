import ArchiveScreen from './ArchiveScreen';
import ComposeScreen from './ComposeScreen';
import ConversationScreen from './ConversationScreen';
import InboxScreen from './InboxScreen';
import SearchScreen from './SearchScreen';
import SettingsScreen from './SettingsScreen';
import SimPhoneScreen from './SimPhoneScreen';

export { default as Layout } from '../components/InboxLayout';

export const screens = {
  Archive: ArchiveScreen,
  Compose: ComposeScreen,
  Conversation: ConversationScreen,
  Inbox: InboxScreen,
  Search: SearchScreen,
  Settings: SettingsScreen,
  SimPhone: SimPhoneScreen,
};
