import { Screen } from '@/components/layout';

export function NewsScreen() {
  return <Screen />;
}
