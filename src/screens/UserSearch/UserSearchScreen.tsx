import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateMessage, TextField } from '@/components/common';
import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { FollowSuggestions } from '@/components/relationships/FollowSuggestions';
import { ProfileList } from '@/components/relationships/ProfileList';
import { useConfig } from '@/hooks/app/useConfig';
import { useProfileSearch } from '@/hooks/relationships/useProfileLists';
import { spacing } from '@/theme';
import { countCodePoints, normalizeTypedText } from '@/utils/text';

import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 300;

export function UserSearchScreen() {
  const { t } = useTranslation();
  const maxLength = useConfig().rules.max_nickname_length;
  const [typedText, setTypedText] = useState('');
  const nickname = useDebouncedValue(normalizeTypedText(typedText), SEARCH_DELAY_MS);
  const isTooLong = countCodePoints(nickname) > maxLength;

  return (
    <Screen header={<StackHeader title={t('relationships.search.title')} />}>
      <View style={styles.field}>
        <TextField
          label={t('relationships.search.label')}
          placeholder={t('relationships.search.placeholder')}
          icon="search"
          value={typedText}
          onChangeText={setTypedText}
          error={isTooLong ? t('relationships.search.tooLong', { max: maxLength }) : undefined}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </View>
      {nickname && !isTooLong ? (
        <SearchResults key={nickname} nickname={nickname} />
      ) : (
        <ScrollContent keyboardDismissMode="on-drag">
          <FollowSuggestions
            fallback={
              <StateMessage
                icon="people"
                title={t('relationships.search.promptTitle')}
                message={t('relationships.search.promptMessage')}
              />
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function SearchResults({ nickname }: { nickname: string }) {
  const { t } = useTranslation();

  return (
    <ProfileList
      query={useProfileSearch(nickname)}
      empty={
        <StateMessage
          icon="search"
          title={t('relationships.search.emptyTitle')}
          message={t('relationships.search.emptyMessage', { nickname })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
