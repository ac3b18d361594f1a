import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { Schemas } from '@/api/types';

import type { ApiUser } from './ApiClient';
import type { AppPage } from './AppPage';

export function createPost(
  user: ApiUser,
  body: string,
  overrides: Partial<Schemas['PostRequest']> = {},
): Promise<Schemas['PostResponse']> {
  return user.sendRequest('POST', '/posts', { id: randomUUID(), body, ...overrides });
}

export function getPostCard(app: AppPage, text: string): Locator {
  return app.page.getByRole('article').filter({ hasText: text });
}
