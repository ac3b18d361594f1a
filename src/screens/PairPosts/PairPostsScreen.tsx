import { Screen } from '@/components/layout';

export function PairPostsScreen() {
  return <Screen />;
}
