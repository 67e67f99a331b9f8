import { getStringAsync } from 'expo-clipboard';

import { clipboard } from '@/device/clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

it('returns the clipboard text from one read, because each read prompts on iOS', async () => {
  getStringAsync.mockResolvedValue('18.79, 98.98');

  expect(await clipboard.readText()).toBe('18.79, 98.98');
  expect(getStringAsync).toHaveBeenCalledTimes(1);
});
