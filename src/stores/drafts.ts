import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

import { subscribeToSessionEnd } from './session';

export interface DraftValues {
  body: string;
  pairCode: string | null;
}

interface Draft {
  /** Constant until `values` change, so that a retry posts once, also after a restart. */
  postId: string;
  values: DraftValues;
}

export const useDraftStore = create(
  persist<Record<string, Draft | undefined>>(() => ({}), {
    name: 'pipkin.drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

subscribeToSessionEnd(() => useDraftStore.setState({}, true));

export function getDraft(key: string): Draft | undefined {
  return useDraftStore.getState()[key];
}

export function saveDraft(key: string, values: DraftValues): Draft {
  const savedDraft = getDraft(key);
  if (savedDraft && shallow(savedDraft.values, values)) return savedDraft;

  const draft = { postId: randomUUID(), values };
  useDraftStore.setState({ [key]: draft });
  return draft;
}

export function removeDraft(key: string): void {
  useDraftStore.setState({ [key]: undefined });
}
