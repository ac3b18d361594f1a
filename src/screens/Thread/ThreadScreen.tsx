import { Screen } from '@/components/layout';

export function ThreadScreen() {
  return <Screen />;
}
