import { Screen } from '@/components/layout';

export function RankingsScreen() {
  return <Screen />;
}
