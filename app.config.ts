import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings of a release build to `app.json`. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN } };
}
