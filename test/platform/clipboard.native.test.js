import { setStringAsync } from 'expo-clipboard';
import { createClipboardService } from '../../src/platform/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text', async () => {
  setStringAsync.mockResolvedValue(true);

  await createClipboardService().copyText('482913');

  expect(setStringAsync).toHaveBeenLastCalledWith('482913');
});

test('rejects when the text was not copied', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(createClipboardService().copyText('482913')).rejects.toThrow(
    'returned false',
  );
});
