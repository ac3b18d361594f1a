import { Screen } from '@/components/layout';

export function UserSearchScreen() {
  return <Screen />;
}
