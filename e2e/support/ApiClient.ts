import { randomUUID } from 'node:crypto';

import type { Page, Schemas } from '@/api/types';

type Prediction = Schemas['PredictionResponse'];

export class ApiClient {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  async sendRequest<Body>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    body?: unknown,
  ): Promise<Body> {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${this.token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }
}

/** Acts as a signed-in user without the app, to arrange a test. */
export class ApiUser extends ApiClient {
  readonly id: string;

  constructor(url: string, session: Schemas['SessionResponse']) {
    super(url, session.token);
    this.id = session.user_id;
  }

  /** Opens USD/JPY Up with 1 lot at the current price, unless `overrides` differ. */
  async openPrediction(
    overrides: Partial<Schemas['OpenPredictionRequest']> = {},
  ): Promise<Prediction> {
    const order = {
      id: randomUUID(),
      pair_code: 'USD/JPY',
      direction: 'up',
      lots: 1,
      ...overrides,
    };
    return this.sendRequest('POST', '/predictions', {
      ...order,
      expected_price: await this.getPrice(order.pair_code),
    });
  }

  /** Closes `prediction` and marks its result as seen, so that the app does not present it. */
  async closePrediction({ id, pair_code }: Prediction): Promise<void> {
    await this.sendRequest('POST', `/predictions/${id}/close`, {
      expected_price: await this.getPrice(pair_code),
    });
    await this.sendRequest('PUT', `/predictions/${id}/seen`);
  }

  async getPrice(pairCode: string): Promise<string | undefined> {
    const pairs = await this.sendRequest<Page<Schemas['PairResponse']>>('GET', '/pairs');
    return pairs.items.find((pair) => pair.code === pairCode)?.price;
  }
}
