import { Screen } from '@/components/layout';

export function TimelineScreen() {
  return <Screen />;
}
