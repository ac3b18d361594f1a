import { sendRequest } from './client';
import type { Schemas } from './types';

export function requestLoginCode(email: string): Promise<Schemas['LoginCodeResponse']> {
  return sendRequest('post', '/auth/request', { body: { email } });
}

export function verifyLoginCode(
  body: Schemas['VerificationRequest'],
): Promise<Schemas['SessionResponse']> {
  return sendRequest('post', '/auth/verify', { body });
}

export function revokeSession(): Promise<void> {
  return sendRequest('post', '/auth/signout');
}
