import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

interface BuildConfig {
  appVersion: string;
  osrmBaseUrl: string;
  /** Whether the build has a key for the platform that it runs on. */
  hasGoogleMapsKey: boolean;
}

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    osrmBaseUrl: z.string(),
    hasGoogleMapsKey: z.object({ ios: z.boolean(), android: z.boolean() }),
  }),
});

/** Reads the values that `app.config.ts` embeds in the build. */
export function readBuildConfig(): BuildConfig {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);

  return {
    appVersion: version,
    osrmBaseUrl: extra.osrmBaseUrl,
    hasGoogleMapsKey: Platform.select(extra.hasGoogleMapsKey) ?? false,
  };
}
