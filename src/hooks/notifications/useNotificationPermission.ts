import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import type { NotificationPermission } from '@/services/PushGateway';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface PermissionControls {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** The permission is read again on returning to the app, as from the phone's settings. */
export function useNotificationPermission(): PermissionControls {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await pushGateway.requestPermission());
  }

  return { permission, requestPermission };
}
