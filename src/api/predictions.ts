import { sendRequest } from './client';
import type { PricePoint } from './pairs';
import type { Schemas } from './types';

export type Prediction = Schemas['PredictionResponse'];
export type Direction = Schemas['Direction'];
export type Order = Schemas['OpenPredictionRequest'];
export type LotCount = Order['lots'];

export function openPrediction(order: Order): Promise<Prediction> {
  return sendRequest('post', '/predictions', { body: order });
}

export function getPrediction(id: string): Promise<Prediction> {
  return sendRequest('get', '/predictions/{prediction_id}', { path: { prediction_id: id } });
}

export async function getPricePath(id: string): Promise<PricePoint[]> {
  const page = await sendRequest('get', '/predictions/{prediction_id}/price-path', {
    path: { prediction_id: id },
  });
  return page.items;
}

export function closePrediction(id: string, expectedPrice: string): Promise<Prediction> {
  return sendRequest('post', '/predictions/{prediction_id}/close', {
    path: { prediction_id: id },
    body: { expected_price: expectedPrice },
  });
}

export async function listUnseenResults(): Promise<Prediction[]> {
  return (await sendRequest('get', '/unseen-results')).items;
}

export function markResultSeen(id: string): Promise<void> {
  return sendRequest('put', '/predictions/{prediction_id}/seen', { path: { prediction_id: id } });
}
