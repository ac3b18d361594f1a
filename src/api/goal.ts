import type { Account } from './account';
import { sendRequest } from './client';
import type { Schemas } from './types';

export type Goal = Schemas['GoalResponse'];
export type GoalRequest = Schemas['GoalRequest'];

export function saveGoal(goal: GoalRequest): Promise<Account> {
  return sendRequest('put', '/account/goal', { body: goal });
}

export function removeGoal(): Promise<Account> {
  return sendRequest('delete', '/account/goal');
}
