import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { markLessonRead } from '@/api/lessons';
import { getProfileQueryKey, useCurrentUserId } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { addUnseenTitles, saveReadMark, useLessonProgressStore } from '@/stores/lessonProgress';
import { SECOND_MS } from '@/utils/time';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Sends the stored read marks to the server, one at a time, whenever the phone is online. */
export function usePendingReadMarks(): void {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const pendingLessonId = useLessonProgressStore(({ readMarks }) =>
    Object.keys(readMarks).find((lessonId) => readMarks[lessonId] === 'pending'),
  );
  // The mutation's own retries and callbacks would outlive the session and reach the next user.
  const { mutate } = useMutation({ mutationFn: markLessonRead });

  const sendReadMark = useEffectEvent((lessonId: string) =>
    mutate(lessonId, {
      onSuccess: (titleCodes) => {
        saveReadMark(lessonId, 'sent');
        addUnseenTitles(titleCodes);
        void queryClient.invalidateQueries({ queryKey: getProfileQueryKey(userId) });
      },
      onError: (error) => {
        if (hasErrorCode(error, 'lesson_not_found')) saveReadMark(lessonId, 'sent');
      },
    }),
  );

  useEffect(() => {
    if (!pendingLessonId || !isOnline) return;
    sendReadMark(pendingLessonId);
    const interval = setInterval(() => sendReadMark(pendingLessonId), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline, pendingLessonId]);
}
