import { Screen } from '@/components/layout';

export function InboxScreen() {
  return <Screen />;
}
