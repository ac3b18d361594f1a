import { Screen } from '@/components/layout';

export function LessonScreen() {
  return <Screen />;
}
