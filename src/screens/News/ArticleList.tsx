import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Article } from '@/api/news';
import {
  Card,
  CardListItem,
  Chip,
  Column,
  Row,
  Skeleton,
  SkeletonRows,
  StateMessage,
  Text,
  Touchable,
} from '@/components/common';
import { PagedList } from '@/components/layout';
import { ArticleByline } from '@/components/news/ArticleByline';
import { ArticlePicture } from '@/components/news/ArticlePicture';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';
import { colors, radii, spacing } from '@/theme';

const SKELETON = (
  <>
    <Skeleton height={210} />
    <SkeletonRows rowCount={5} />
  </>
);

export function ArticleList({ query }: { query: PagedQuery<Article> }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const navigation = useNavigation();
  const lastIndex = (query.data?.length ?? 0) - 1;

  return (
    <PagedList
      query={query}
      skeleton={SKELETON}
      empty={
        <StateMessage
          icon="newspaper"
          title={t('news.articles.empty.title')}
          message={t('news.articles.empty.message')}
          action={{
            label: t('news.articles.empty.action'),
            onPress: () => openTab({ screen: 'School' }),
          }}
        />
      }
      // By default, an article that a refresh adds would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(article) => article.id}
      getItemType={(_article, index) => (index === 0 ? 'featured' : 'row')}
      renderItem={({ item: article, index }) => {
        const openArticle = () => navigation.navigate('Article', { articleId: article.id });
        if (index === 0) return <FeaturedArticle article={article} onPress={openArticle} />;
        return (
          <CardListItem isFirst={index === 1} isLast={index === lastIndex}>
            <ArticleRow article={article} onPress={openArticle} />
          </CardListItem>
        );
      }}
    />
  );
}

interface ArticleItemProps {
  article: Article;
  onPress: () => void;
}

function FeaturedArticle({ article, onPress }: ArticleItemProps) {
  return (
    <Touchable onPress={onPress} style={styles.featured}>
      <Card variant="primary" gap="sm">
        <ArticlePicture article={article} size={40} />
        <Text variant="heading" numberOfLines={4} style={styles.featuredTitle}>
          {article.title}
        </Text>
        {Boolean(article.summary) && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {article.summary}
          </Text>
        )}
        <Row justify="space-between" wrap>
          <ArticleByline article={article} />
          <PairChips pairCodes={article.pair_codes} />
        </Row>
      </Card>
    </Touchable>
  );
}

function ArticleRow({ article, onPress }: ArticleItemProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column gap="xs" grow>
        <Text weight="semibold" numberOfLines={3}>
          {article.title}
        </Text>
        <ArticleByline article={article} />
        <PairChips pairCodes={article.pair_codes} />
      </Column>
      <View style={styles.thumbnail}>
        <ArticlePicture article={article} size={26} />
      </View>
    </Touchable>
  );
}

function PairChips({ pairCodes }: { pairCodes: string[] }) {
  if (pairCodes.length === 0) return null;
  return (
    <Row gap="xs" wrap style={styles.chips}>
      {pairCodes.map((pairCode, index) => (
        <Chip key={index} label={pairCode} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  featured: { marginBottom: spacing.md },
  featuredTitle: { fontSize: 20, lineHeight: 27 },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  chips: { flexShrink: 1 },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceElevated,
  },
});
