import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TitleProgress } from '@/api/profiles';
import {
  Card,
  Column,
  Medal,
  ProgressBar,
  SectionHeader,
  Skeleton,
  Text,
} from '@/components/common';
import { QueryContent } from '@/components/layout';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useServerTime } from '@/hooks/app/useServerTime';
import { useTitleProgress } from '@/hooks/profile/useProfile';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/timeFormat';

const SKELETON_CARD_COUNT = 6;

export function TitlesSection({ userId }: { userId: string }) {
  const { t } = useTranslation();

  return (
    <QueryContent query={useTitleProgress(userId)} skeleton={<TitlesSkeleton />}>
      {(titles) => {
        const earnedTitles = titles.filter((title) => title.earned_at !== null);
        const remainingTitles = titles.filter((title) => title.earned_at === null);
        return (
          <>
            <SectionHeader
              title={t('profile.sections.titles')}
              detail={t('profile.titles.earnedCount', {
                earned: earnedTitles.length,
                total: titles.length,
              })}
            />
            <View style={styles.grid}>
              {[...earnedTitles, ...remainingTitles].map((progress) => (
                <TitleCard key={progress.code} progress={progress} />
              ))}
            </View>
          </>
        );
      }}
    </QueryContent>
  );
}

function TitleCard({ progress }: { progress: TitleProgress }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const { code, value, target, earned_at: earnedAt } = progress;
  const earnedDate = useServerTime((now) => earnedAt && formatDate(earnedAt, now));
  const title = useConfig().titles.find((candidate) => candidate.code === code);
  // The cached catalog lacks a title that the server added after it was fetched.
  if (!title) return null;

  return (
    <View accessible style={styles.cell}>
      <Card variant={earnedDate ? 'reward' : 'plain'} gap="sm" style={styles.card}>
        <Column gap="xs" align="center">
          <Medal icon={title.icon} size={52} isEarned={earnedDate !== null} />
          <Text weight="semibold" align="center">
            {title.name[language]}
          </Text>
          <Text variant="footnote" color="textSecondary" align="center">
            {title.rule[language]}
          </Text>
        </Column>
        {earnedDate ? (
          <Text variant="footnote" weight="semibold" color="reward" align="center">
            {isCompact ? earnedDate : t('profile.titles.earnedOn', { date: earnedDate })}
          </Text>
        ) : (
          <Column gap="xs">
            <Text variant="footnote" weight="semibold" color="textSecondary" align="center" tabular>
              {t('profile.titles.progress', { value, target })}
            </Text>
            <ProgressBar progress={value / Math.max(target, 1)} label={title.name[language]} />
          </Column>
        )}
      </Card>
    </View>
  );
}

function TitlesSkeleton() {
  return (
    <>
      <Skeleton width={80} height={24} />
      <View style={styles.grid}>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Skeleton height={156} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
  card: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.md },
});
