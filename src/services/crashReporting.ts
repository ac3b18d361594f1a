import * as Sentry from '@sentry/react-native';

/** Sends crashes to Sentry. Without a `dsn`, nothing is sent. */
export function startCrashReporting(dsn: string | undefined): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record request URLs and console output, which can contain what a user typed.
    maxBreadcrumbs: 0,
  });
}
