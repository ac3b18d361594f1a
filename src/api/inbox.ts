import { sendRequest } from './client';
import { parseIntegerCursor } from './cursors';
import type { Page, Schemas } from './types';

export type InboxEntry = Schemas['NotificationResponse'];

export function listInboxEntries(cursor: string | null): Promise<Page<InboxEntry>> {
  return sendRequest('get', '/notifications', { query: { cursor: parseIntegerCursor(cursor) } });
}

export async function getUnreadCount(): Promise<number> {
  return (await sendRequest('get', '/notifications/unread-count')).unread_count;
}

export async function markInboxRead(upToId: number): Promise<void> {
  await sendRequest('put', '/notifications/read', { body: { up_to_id: upToId } });
}
