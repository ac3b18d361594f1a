import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getUnreadCount, type InboxEntry, listInboxEntries, markInboxRead } from '@/api/inbox';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useLanguage } from '@/hooks/app/useLanguage';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';

export const INBOX_QUERY_KEY = ['inbox'];

export function useInboxEntries(): PagedQuery<InboxEntry> {
  return usePagedQuery({
    queryKey: [...INBOX_QUERY_KEY, 'entries', useLanguage()],
    getPage: listInboxEntries,
  });
}

export function useUnreadCount(): number {
  const { data = 0 } = useQuery({
    queryKey: [...INBOX_QUERY_KEY, 'unreadCount'],
    queryFn: getUnreadCount,
  });
  return data;
}

/** Marks `entries` as read while their screen is focused. */
export function useMarkEntriesRead(entries: InboxEntry[]): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const newestUnreadId = entries.find((entry) => !entry.is_read)?.id;
  const { mutate } = useMutation({
    mutationFn: markInboxRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY }),
  });

  useEffect(() => {
    if (isFocused && isOnline && newestUnreadId !== undefined) mutate(newestUnreadId);
  }, [isFocused, isOnline, mutate, newestUnreadId]);
}

/** Returns the ids of the entries that have been unread at any time since the mount. */
export function useNewEntryIds(entries: InboxEntry[]): number[] {
  const [newIds, setNewIds] = useState<number[]>([]);
  const addedEntries = entries.filter(({ id, is_read }) => !is_read && !newIds.includes(id));
  if (addedEntries.length > 0) setNewIds([...newIds, ...addedEntries.map(({ id }) => id)]);
  return newIds;
}
