import { i18n } from '@/i18n';
import errorMessages from '@/i18n/locales/en/errors.json';

import { ApiError } from './ApiError';

/** Returns what to tell the user about `error`, in their language. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError && hasMessage(error.code) ? error.code : 'unknown';
  return i18n.t(`errors.${code}`);
}

function hasMessage(code: string): code is keyof typeof errorMessages {
  return code in errorMessages;
}
