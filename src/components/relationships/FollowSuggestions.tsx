import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Column, ProfitText, SectionHeader, SkeletonRows } from '@/components/common';
import { QueryContent } from '@/components/layout';
import { useFollowSuggestions } from '@/hooks/relationships/useProfileLists';

import { FollowButton } from './FollowButton';
import { ProfileRow } from './ProfileRow';

/** Suggestions are optional content: without any, offline or after an error, `fallback` renders. */
export function FollowSuggestions({ fallback }: { fallback?: ReactNode }) {
  const { t } = useTranslation();
  const query = useFollowSuggestions();
  if (!query.isLoading && !query.data?.length) return fallback;

  return (
    <Column gap="md">
      <SectionHeader title={t('relationships.topThisWeek')} />
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(suggestions) => (
          <CardList>
            {suggestions.map((suggestion) => (
              <ProfileRow
                key={suggestion.id}
                profile={suggestion}
                detail={<ProfitText variant="footnote" amount={suggestion.amount_jpy} />}
              >
                <FollowButton
                  variant="pill"
                  userId={suggestion.id}
                  isFollowing={suggestion.is_following}
                />
              </ProfileRow>
            ))}
          </CardList>
        )}
      </QueryContent>
    </Column>
  );
}
