import { Screen } from '@/components/layout';

export function ComposeScreen() {
  return <Screen />;
}
