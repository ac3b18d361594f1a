import { sendRequest } from './client';
import type { Schemas } from './types';

export type Config = Schemas['ConfigResponse'];
export type GameRules = Schemas['GameRules'];

export function getConfig(): Promise<Config> {
  return sendRequest('get', '/config');
}
