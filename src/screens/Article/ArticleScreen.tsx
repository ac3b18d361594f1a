import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import type { Article } from '@/api/news';
import { Chip, Column, Row, Skeleton, StateMessage, Text } from '@/components/common';
import { QueryContent, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { ArticleByline } from '@/components/news/ArticleByline';
import { ArticlePicture } from '@/components/news/ArticlePicture';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useArticle } from '@/hooks/news/useArticles';
import type { ScreenProps } from '@/navigation/routes';
import { colors, spacing } from '@/theme';

import { ArticleBody } from './ArticleBody';
import { estimateReadingMinutes } from './estimateReadingMinutes';
import { RelatedPairs } from './RelatedPairs';

const SKELETON = (
  <>
    <Skeleton height={48} width={76} radius="round" />
    <Skeleton height={28} />
    <Skeleton height={28} width="65%" />
    <Skeleton height={14} width="40%" />
    <Skeleton height={140} />
    <Skeleton height={140} />
  </>
);

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const articleQuery = useArticle(route.params.articleId);

  return (
    <Screen header={<StackHeader />} offlineMessage={articleQuery.data ? undefined : null} glow>
      <ScrollContent>
        {hasErrorCode(articleQuery.error, 'article_not_found') ? (
          <StateMessage
            icon="newspaper"
            title={t('news.article.notFound')}
            message={t('errors.article_not_found')}
            action={{
              label: t('news.article.backToNews'),
              onPress: () => openTab({ screen: 'News' }),
            }}
          />
        ) : (
          <QueryContent query={articleQuery} skeleton={SKELETON}>
            {(article) => <ArticleContent article={article} />}
          </QueryContent>
        )}
      </ScrollContent>
    </Screen>
  );
}

function ArticleContent({ article }: { article: Article }) {
  const { t } = useTranslation();

  return (
    <Column gap="xl" style={styles.article}>
      <Column gap="md" style={styles.header}>
        <Row justify="space-between">
          <ArticlePicture article={article} size={44} />
          <Chip
            icon="time-outline"
            label={t('news.article.readingTime', { minutes: estimateReadingMinutes(article.body) })}
          />
        </Row>
        <Text role="heading" variant="title" style={styles.title}>
          {article.title}
        </Text>
        {Boolean(article.summary) && <Text color="textSecondary">{article.summary}</Text>}
        <ArticleByline article={article} />
      </Column>
      <ArticleBody body={article.body} />
      <RelatedPairs pairCodes={article.pair_codes} />
    </Column>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: spacing.xs },
  header: { paddingBottom: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { lineHeight: 34 },
});
