import { sendRequest } from './client';
import type { Schemas } from './types';

export type Pair = Schemas['PairResponse'];
export type PricePoint = Schemas['PricePoint'];
export type Sentiment = Schemas['SentimentResponse'];

export async function listPairs(): Promise<Pair[]> {
  return (await sendRequest('get', '/pairs')).items;
}

export async function listSentiments(): Promise<Sentiment[]> {
  return (await sendRequest('get', '/sentiments')).items;
}
