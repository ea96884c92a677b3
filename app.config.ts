import type { ConfigContext } from 'expo/config';

/** Adds a check to app.json. Expo CLI sets NODE_ENV to "production" when it bundles a release. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttpsUrl = URL.canParse(apiUrl) && apiUrl.startsWith('https://');

  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got "${apiUrl}"`,
    );
  }
  return config;
}
