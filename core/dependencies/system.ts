export interface SettingsStore {
  /** Returns the stored JSON text, or null on the first launch. */
  readSettings: () => Promise<string | null>;
  writeSettings: (json: string) => Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags, in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
}

export interface Clipboard {
  /** Returns an empty string when the clipboard has no text or the user denies the read. */
  readText: () => Promise<string>;
}

export interface FilePicker {
  /** Returns a URI for `FileStore.openReader`, or null when the user cancels. */
  pickFile: () => Promise<string | null>;
}

export interface SystemActions {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareZipFile: (uri: string) => Promise<void>;
  triggerHaptic: (kind: 'success' | 'selection') => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  hideSplashScreen: () => void;
}
