import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToSessionEnd } from './session';

type ReadMarkStatus = 'pending' | 'sent';

/** Both records are keyed by lesson ID, which is the same in every language. */
interface LessonProgress {
  /** How many lines of each unfinished lesson have been shown. */
  visibleLineCounts: Partial<Record<string, number>>;
  /** A sent mark is kept, because lessons cached before it was sent still have `is_read` false. */
  readMarks: Partial<Record<string, ReadMarkStatus>>;
  /** The titles that read marks have earned and the app has not yet presented. */
  unseenTitleCodes: string[];
}

const EMPTY_PROGRESS: LessonProgress = {
  visibleLineCounts: {},
  readMarks: {},
  unseenTitleCodes: [],
};

export const useLessonProgressStore = create(
  persist(() => EMPTY_PROGRESS, {
    name: 'pipkin.lessonProgress',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

subscribeToSessionEnd(() => useLessonProgressStore.setState(EMPTY_PROGRESS));

/** An undefined `lineCount` makes the lesson open at its first line. */
export function saveVisibleLineCount(lessonId: string, lineCount: number | undefined): void {
  useLessonProgressStore.setState(({ visibleLineCounts }) => ({
    visibleLineCounts: { ...visibleLineCounts, [lessonId]: lineCount },
  }));
}

export function saveReadMark(lessonId: string, status: ReadMarkStatus): void {
  useLessonProgressStore.setState(({ readMarks }) => ({
    readMarks: { ...readMarks, [lessonId]: status },
  }));
}

export function addUnseenTitles(titleCodes: string[]): void {
  useLessonProgressStore.setState(({ unseenTitleCodes }) => ({
    unseenTitleCodes: [...unseenTitleCodes, ...titleCodes],
  }));
}

export function clearUnseenTitles(): void {
  useLessonProgressStore.setState({ unseenTitleCodes: [] });
}
