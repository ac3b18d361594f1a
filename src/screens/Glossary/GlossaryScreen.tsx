import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList, Column, Icon, StateMessage, Text, TextField } from '@/components/common';
import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { type GlossaryTerm, TermButton } from '@/components/trading/TermButton';
import glossary from '@/i18n/locales/en/glossary.json';
import { spacing } from '@/theme';

import { searchGlossary } from './searchGlossary';

const TERMS = Object.keys(glossary) as GlossaryTerm[];

export function GlossaryScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const entries = TERMS.map((term) => ({
    term,
    name: t(`glossary.${term}.name`),
    keywords: t(`glossary.${term}.keywords`),
    definition: t(`glossary.${term}.definition`),
  }));
  const results = searchGlossary(entries, query);

  return (
    <Screen header={<StackHeader title={t('school.glossary.title')} />} offlineMessage={null}>
      <View style={styles.search}>
        <TextField
          label={t('school.glossary.search')}
          placeholder={t('school.glossary.placeholder')}
          counter={t('school.glossary.termCount', { count: results.length })}
          icon="search"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </View>
      {/* The key resets the scroll offset, so that the best result is in view. */}
      <ScrollContent key={query} keyboardDismissMode="on-drag">
        {results.length === 0 ? (
          <StateMessage
            icon="search"
            title={t('school.glossary.empty.title')}
            message={t('school.glossary.empty.message')}
            action={{ label: t('school.glossary.empty.action'), onPress: () => setQuery('') }}
          />
        ) : (
          <CardList>
            {results.map(({ term, name, definition }) => (
              <TermButton key={term} term={term} aria-label={name} style={styles.row}>
                <Column gap="xs" grow>
                  <Text weight="semibold">{name}</Text>
                  <Text variant="caption" color="textSecondary" numberOfLines={2}>
                    {definition}
                  </Text>
                </Column>
                <Icon name="chevron-forward" color="textTertiary" size={16} />
              </TermButton>
            ))}
          </CardList>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { gap: spacing.md, marginVertical: 0 },
});
