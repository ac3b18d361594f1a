import { Screen } from '@/components/layout';

export function MyPageScreen() {
  return <Screen />;
}
