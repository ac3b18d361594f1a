import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { SECOND_MS } from '@/utils/time';

/** Server time minus phone time. It is persisted for countdowns after an offline start. */
export const useClockOffsetStore = create(
  persist(() => ({ offsetMs: 0 }), {
    name: 'pipkin.clockOffset',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Server time in epoch milliseconds, updated each second. */
export const useClockStore = create(() => ({ now: Date.now() }));

export function getServerTime(): number {
  return Date.now() + useClockOffsetStore.getState().offsetMs;
}

export function synchronizeClock(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  // A smaller difference is network latency, and applying it would make countdowns jitter.
  if (Math.abs(offsetMs - useClockOffsetStore.getState().offsetMs) > SECOND_MS) {
    useClockOffsetStore.setState({ offsetMs });
  }
}

/** Returns a function that stops the clock. */
export function startClock(): () => void {
  const updateClock = () => useClockStore.setState({ now: getServerTime() });
  const interval = setInterval(updateClock, SECOND_MS);
  const unsubscribe = useClockOffsetStore.subscribe(updateClock);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}
