import { fireEvent } from '@testing-library/react-native';
import { createLinkedPair, waitUntil } from '../support';
import { pressButton, renderApp } from '../support/renderApp';

const INBOX_KEYS = ['inbox.emptyTitle', 'inbox.emptyBody', 'inbox.newMessage'];

async function openInboxInArabic() {
  const { receiverDevice } = await createLinkedPair();
  const { i18n } = receiverDevice.runtime;
  const view = renderApp(receiverDevice);
  await pressButton(view, 'Settings');
  fireEvent.press(await view.findByText('Language'));
  fireEvent.press(await view.findByText('العربية'));
  await waitUntil(() => i18n.language === 'ar');
  await pressButton(view, i18n.t('common.back'));
  await view.findByText(i18n.t('inbox.emptyBody'));
  return { view, i18n, locale: receiverDevice.fakes.locale };
}

test('check 12: the Inbox in Arabic is laid out right to left', async () => {
  const { locale } = await openInboxInArabic();

  expect(locale.getAppliedLanguage()).toMatchObject({
    code: 'ar',
    direction: 'rtl',
  });
});

test('check 12: the Inbox in Arabic has translated strings', async () => {
  const { view, i18n } = await openInboxInArabic();

  for (const key of INBOX_KEYS) {
    expect(view.getByText(i18n.t(key))).toHaveTextContent(/\p{Script=Arabic}/u);
    expect(view.queryByText(i18n.t(key, { lng: 'en' }))).toBeNull();
  }
});
