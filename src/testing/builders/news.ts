import type { Article, EconomicEvent } from '@/api/news';

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: 'article-1',
    title: 'Why the yen moves',
    summary: 'Interest rates matter.',
    body: 'The first paragraph.',
    source: 'Pipkin Guides',
    pair_codes: ['USD/JPY'],
    published_at: '2027-01-06T00:21:00Z',
    ...overrides,
  };
}

export function buildEconomicEvent(overrides: Partial<EconomicEvent> = {}): EconomicEvent {
  return {
    id: 'event-1',
    at: '2027-01-06T10:00:00+09:00',
    country: 'JP',
    currency: 'JPY',
    name: 'Policy rate',
    importance: 3,
    forecast: '0.75%',
    previous: '0.50%',
    actual: null,
    ...overrides,
  };
}
