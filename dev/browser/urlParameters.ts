import { Platform } from 'react-native';

export const IS_BROWSER = Platform.OS === 'web';

export function readUrlParameters(): Record<string, string> {
  return IS_BROWSER ? Object.fromEntries(new URLSearchParams(window.location.search)) : {};
}

/** Null removes the parameter. */
export function writeUrlParameter(name: string, value: string | null): void {
  if (!IS_BROWSER) return;
  const url = new URL(window.location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  window.history.replaceState(null, '', url);
}
