import { sendRequest } from './client';
import type { Schemas } from './types';

export type Account = Schemas['AccountResponse'];

export function getAccount(): Promise<Account> {
  return sendRequest('get', '/account');
}

export function createAccount(nickname: string): Promise<Account> {
  return sendRequest('post', '/account', { body: { nickname } });
}

export function resetBalance(): Promise<Account> {
  return sendRequest('post', '/account/reset');
}
