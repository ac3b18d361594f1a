import { create } from 'zustand';

import type { SocketStatus } from '@/services/RealtimeClient';

export const useConnectionStore = create<{ socketStatus: SocketStatus }>(() => ({
  socketStatus: 'stopped',
}));
