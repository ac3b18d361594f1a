import Constants from 'expo-constants';

import { createNativeServices } from '@/nativeServices';
import { registerApp } from '@/registerApp';
import { startCrashReporting } from '@/services/crashReporting';

const { apiUrl, sentryDsn }: { apiUrl?: string; sentryDsn?: string } =
  Constants.expoConfig?.extra ?? {};

if (!apiUrl?.startsWith('https://')) {
  throw new Error(`API_URL must be an https:// address at build time, but was ${apiUrl}.`);
}

startCrashReporting(sentryDsn);
registerApp(createNativeServices(apiUrl.replace(/\/$/, '')));
