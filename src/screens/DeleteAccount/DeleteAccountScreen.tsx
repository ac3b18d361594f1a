import { Screen } from '@/components/layout';

export function DeleteAccountScreen() {
  return <Screen />;
}
