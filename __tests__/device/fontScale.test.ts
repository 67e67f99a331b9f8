import { Dimensions } from 'react-native';

import { fontScale } from '@/device/fontScale';

function setSystemFontScale(value) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: value } });
}

it('returns the system font scale', () => {
  setSystemFontScale(1.3);

  expect(fontScale.getValue()).toBe(1.3);
});

it('notifies a listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = fontScale.subscribe(listener);

  setSystemFontScale(2);
  unsubscribe();
  setSystemFontScale(3.1);

  expect(listener).toHaveBeenCalledTimes(1);
});
