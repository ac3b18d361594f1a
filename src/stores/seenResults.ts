import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToSessionEnd } from './session';

const MAX_ID_COUNT = 100;

/** The predictions whose results this phone showed last, whether or not the server was told. */
export const useSeenResultsStore = create(
  persist<{ predictionIds: string[] }>(() => ({ predictionIds: [] }), {
    name: 'pipkin.seenResults',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

subscribeToSessionEnd(() => useSeenResultsStore.setState({ predictionIds: [] }));

export function addSeenResult(predictionId: string): void {
  useSeenResultsStore.setState(({ predictionIds }) => ({
    predictionIds: [...predictionIds, predictionId].slice(-MAX_ID_COUNT),
  }));
}
