import { act, renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { useReloadAfterActivityRecreation } from '@/device/useReloadAfterActivityRecreation';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));

async function mountRoot() {
  reloadAppAsync.mockClear();
  const { result, unmount } = renderHook(useReloadAfterActivityRecreation);
  await act(async () => {});
  unmount();
  return { needsReload: result.current, reloadCount: reloadAppAsync.mock.calls.length };
}

let firstMount;

beforeAll(async () => {
  firstMount = await mountRoot();
});

it('does not reload on the first mount', () => {
  expect(firstMount.reloadCount).toBe(0);
});

it('reloads on a later mount on Android only', async () => {
  const { reloadCount } = await mountRoot();

  expect(reloadCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

it('lets the app render when the reload fails', async () => {
  reloadAppAsync.mockRejectedValueOnce(new Error('Current activity is no longer available'));

  const { needsReload } = await mountRoot();

  expect(needsReload).toBe(false);
});
