import { sendRequest } from './client';
import type { Schemas } from './types';

export type RealCostEstimate = Schemas['RealCostEstimate'];

export function getRealCostEstimate(): Promise<RealCostEstimate> {
  return sendRequest('get', '/account/real-cost-estimate');
}
