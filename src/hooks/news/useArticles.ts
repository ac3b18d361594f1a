import {
  type InfiniteData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Article, getArticle, listArticles } from '@/api/news';
import type { Page } from '@/api/types';
import { useLanguage } from '@/hooks/app/useLanguage';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import type { Language } from '@/i18n';

function getArticlesQueryKey(language: Language): string[] {
  return ['articles', language];
}

export function useArticles(): PagedQuery<Article> {
  return usePagedQuery({
    queryKey: getArticlesQueryKey(useLanguage()),
    getPage: listArticles,
    isEssential: true,
  });
}

/** Starts from the article's copy in the cached list, so a listed article opens offline. */
export function useArticle(articleId: string): UseQueryResult<Article> {
  const language = useLanguage();
  const listState = useQueryClient().getQueryState<InfiniteData<Page<Article>>>(
    getArticlesQueryKey(language),
  );

  return useQuery({
    queryKey: ['article', articleId, language],
    queryFn: () => getArticle(articleId),
    initialData: () =>
      listState?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === articleId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}
