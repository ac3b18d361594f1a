import { Screen } from '@/components/layout';

export function FollowListScreen() {
  return <Screen />;
}
