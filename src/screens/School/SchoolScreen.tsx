import { Screen } from '@/components/layout';

export function SchoolScreen() {
  return <Screen />;
}
