import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n';

/** Choices that belong to the phone, not to an account. */
interface Preferences {
  /** Null follows the phone's language. */
  language: Language | null;
  hasSeenNotificationPrompt: boolean;
}

export const usePreferencesStore = create(
  persist<Preferences>(() => ({ language: null, hasSeenNotificationPrompt: false }), {
    name: 'pipkin.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
