import { sendRequest } from './client';
import type { Schemas } from './types';

export type Ranking = Schemas['RankingResponse'];
export type RankingEntry = Schemas['RankingEntryResponse'];
export type RankingKind = Schemas['RankingKind'];

export function getRanking(kind: RankingKind): Promise<Ranking> {
  return sendRequest('get', '/rankings/{kind}', { path: { kind } });
}
