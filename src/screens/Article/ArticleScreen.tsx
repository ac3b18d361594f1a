import { Screen } from '@/components/layout';

export function ArticleScreen() {
  return <Screen />;
}
