import { useMutation, useQueryClient } from '@tanstack/react-query';

import { type InboxEntry, listInboxEntries } from '@/api/inbox';
import { useRealtimeEvent } from '@/hooks/app/useRealtime';
import { i18n } from '@/i18n';
import { showToast } from '@/stores/toast';
import { formatTime } from '@/utils/timeFormat';

import { INBOX_QUERY_KEY } from './useInbox';

export function useInboxUpdates(): void {
  const queryClient = useQueryClient();
  // A mutation, because its callback does not run once the session has ended.
  const entryLookup = useMutation({ mutationFn: findRecentEntry });

  useRealtimeEvent('notify', ({ id, kind }) => {
    void queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
    if (kind === 'important_event') entryLookup.mutate(id, { onSuccess: showEventToast });
  });
}

async function findRecentEntry(id: number): Promise<InboxEntry | undefined> {
  return (await listInboxEntries(null)).items.find((entry) => entry.id === id);
}

function showEventToast(entry: InboxEntry | undefined): void {
  if (entry?.kind !== 'important_event') return;
  const time = formatTime(entry.event_at);
  showToast(i18n.t('inbox.eventToast', { name: entry.event_name, time }), 'info');
}
