import { Screen } from '@/components/layout';

export function BlockedUsersScreen() {
  return <Screen />;
}
