import { sendRequest } from './client';
import type { Page, Schemas } from './types';

export type Article = Schemas['ArticleResponse'];
export type EconomicEvent = Schemas['EconomicEventResponse'];
export type Importance = EconomicEvent['importance'];

export function listArticles(cursor: string | null): Promise<Page<Article>> {
  return sendRequest('get', '/articles', { query: { cursor } });
}

export function getArticle(id: string): Promise<Article> {
  return sendRequest('get', '/articles/{article_id}', { path: { article_id: id } });
}

export async function listEconomicEvents(): Promise<EconomicEvent[]> {
  return (await sendRequest('get', '/economic-events')).items;
}
