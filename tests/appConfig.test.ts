import { execFileSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

/** Returns the native configuration after every config plugin has run. */
function resolveReleaseConfig(apiUrl: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output)._internal.modResults;
}

describe('release configuration', () => {
  const { android, ios } = resolveReleaseConfig('https://api.example.com');
  const { manifest } = android.manifest;

  test('asks iOS for the camera and nothing else', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSCameraUsageDescription']);
  });

  test('asks Android for the camera and for nothing else that needs consent', () => {
    const permissions = (manifest['uses-permission'] as ManifestElement[])
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('disables Android backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('refuses arbitrary HTTP loads on iOS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

test.each(['', 'http://api.example.com', 'https://'])(
  'fails when EXPO_PUBLIC_API_URL is %p',
  (apiUrl) => {
    expect(() => resolveReleaseConfig(apiUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// URL',
    );
  },
);
