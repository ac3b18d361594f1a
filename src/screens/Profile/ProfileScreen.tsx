import { Screen } from '@/components/layout';

export function ProfileScreen() {
  return <Screen />;
}
