import { Screen } from '@/components/layout';

export function LegalScreen() {
  return <Screen />;
}
