import type { Article } from '@/api/news';
import { Icon, PairFlags } from '@/components/common';

/** The flags of an article's first pair, or an icon if it has none. */
export function ArticlePicture({ article, size }: { article: Article; size: number }) {
  const [pairCode] = article.pair_codes;

  if (!pairCode) return <Icon name="newspaper-outline" color="primary" size={size} />;
  return <PairFlags pairCode={pairCode} size={size} />;
}
