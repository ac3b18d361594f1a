import { Screen } from '@/components/layout';

export function GoalScreen() {
  return <Screen />;
}
