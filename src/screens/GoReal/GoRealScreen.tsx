import { Screen } from '@/components/layout';

export function GoRealScreen() {
  return <Screen />;
}
