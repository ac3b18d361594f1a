import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/api/client';
import type { Page } from '@/api/types';

import { buildAccount, buildPair, CONFIG } from './builders/trading';

/** Registering a route again replaces its reply. A route with no reply answers 404. */
export const mockApi = new MockAdapter(httpClient);

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, next_cursor: nextCursor };
}

/** Returns the JSON bodies of the requests that the app has sent to `url`. */
export function getRequestBodies(method: 'post' | 'put', url: string): Record<string, unknown>[] {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? '{}'));
}

/** Leaves the replies for a new account. */
export function resetMockApi(): void {
  mockApi.reset();
  mockApi.onGet('/config').reply(200, CONFIG);
  mockApi.onGet('/account').reply(200, buildAccount());
  mockApi.onGet('/pairs').reply(
    200,
    buildPage([
      buildPair(),
      buildPair({
        code: 'GBP/USD',
        unlock_level: 8,
        pip_size: '0.0001',
        price: '1.30000',
        jpy_conversion_rate: '150.000',
      }),
    ]),
  );
  mockApi.onGet('/sentiments').reply(200, buildPage([]));
  mockApi.onGet('/unseen-results').reply(200, buildPage([]));
  mockApi.onGet('/notification-settings').reply(200, {
    trade_settled: true,
    reply: true,
    like: true,
    follow: true,
    important_event: true,
  });
}
