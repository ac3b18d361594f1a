import { Screen } from '@/components/layout';

export function GlossaryScreen() {
  return <Screen />;
}
