import { sendRequest } from './client';
import type { Schemas } from './types';

export type Config = Schemas['ConfigResponse'];
export type GameRules = Schemas['GameRules'];
export type Title = Schemas['Title'];

export function getConfig(): Promise<Config> {
  return sendRequest('get', '/config');
}
