import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Lesson, LessonLine } from '@/api/lessons';
import { playSelectionHaptic } from '@/services/haptics';
import {
  saveReadMark,
  saveVisibleLineCount,
  useLessonProgressStore,
} from '@/stores/lessonProgress';

export interface Dialogue {
  visibleLines: LessonLine[];
  isFinished: boolean;
  showNextLine: () => void;
  showAllLines: () => void;
}

/** Plays `lesson` from where it was left, and marks it read at its last line. */
export function useDialogue({ id, lines, is_read }: Lesson): Dialogue {
  const [lineCount, setLineCount] = useState(() => {
    const savedLineCount = useLessonProgressStore.getState().visibleLineCounts[id] ?? 1;
    // A count saved in a language with more lines must not finish the lesson without a tap.
    return Math.max(1, Math.min(savedLineCount, lines.length - 1));
  });
  const isFinished = lineCount >= lines.length;

  useEffect(() => {
    if (isFinished && !is_read) saveReadMark(id, 'pending');
  }, [id, isFinished, is_read]);

  function showLines(newLineCount: number): void {
    playSelectionHaptic();
    setLineCount(newLineCount);
    saveVisibleLineCount(id, newLineCount < lines.length ? newLineCount : undefined);
  }

  function showNextLine(): void {
    const nextLine = lines[lineCount];
    if (!nextLine) return;
    AccessibilityInfo.announceForAccessibility(nextLine.text);
    showLines(lineCount + 1);
  }

  return {
    visibleLines: lines.slice(0, lineCount),
    isFinished,
    showNextLine,
    showAllLines: () => showLines(lines.length),
  };
}
