import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/core/dependencies/system';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
};
