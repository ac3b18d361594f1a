import { useCommunityUpdates } from '@/hooks/community/useCommunityUpdates';
import { useInboxUpdates } from '@/hooks/inbox/useInboxUpdates';
import { useTickUpdates } from '@/hooks/market/useTickUpdates';
import { useEventReminders } from '@/hooks/news/useEventReminders';
import { usePendingReadMarks } from '@/hooks/school/usePendingReadMarks';
import { useResultReminders } from '@/hooks/trading/useResultReminders';
import { useSettlementUpdates } from '@/hooks/trading/useSettlementUpdates';

/** The work that continues on every screen. It is a leaf, so its renders cost nothing. */
export function SessionEffects() {
  useTickUpdates();
  useSettlementUpdates();
  useResultReminders();
  useCommunityUpdates();
  useInboxUpdates();
  useEventReminders();
  usePendingReadMarks();
  return null;
}
