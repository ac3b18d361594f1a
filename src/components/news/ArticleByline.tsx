import type { Article } from '@/api/news';
import { Text } from '@/components/common';
import { useServerTime } from '@/hooks/app/useServerTime';
import { formatTimeAgo } from '@/utils/timeFormat';

export function ArticleByline({ article }: { article: Article }) {
  const timeAgo = useServerTime((now) => formatTimeAgo(article.published_at, now));

  return (
    <Text variant="footnote" color="textSecondary" shrink>
      {`${article.source} · ${timeAgo}`}
    </Text>
  );
}
