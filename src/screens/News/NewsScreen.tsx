import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/common';
import { Screen, TabHeader } from '@/components/layout';
import { useArticles } from '@/hooks/news/useArticles';
import { useEconomicEvents } from '@/hooks/news/useEconomicEvents';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { ArticleList } from './ArticleList';
import { Calendar } from './Calendar';

const SECTIONS = ['articles', 'calendar'] as const;

export function NewsScreen({ route, navigation }: TabScreenProps<'News'>) {
  const { t } = useTranslation();
  // A deep link can carry any string as its section.
  const section = route.params?.section === 'calendar' ? 'calendar' : 'articles';
  const isFocused = useIsFocused();
  const queries = {
    articles: useArticles(),
    calendar: useEconomicEvents({ shouldPoll: isFocused && section === 'calendar' }),
  };

  const header = (
    <>
      <TabHeader title={t('common.tabs.News')} />
      <View style={styles.sections}>
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`news.sections.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} offlineMessage={queries[section].data ? undefined : null}>
      {section === 'calendar' ? (
        <Calendar
          query={queries.calendar}
          onOpenArticles={() => navigation.setParams({ section: 'articles' })}
        />
      ) : (
        <ArticleList query={queries.articles} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
