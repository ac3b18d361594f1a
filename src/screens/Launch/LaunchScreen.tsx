import type { UseQueryResult } from '@tanstack/react-query';

import { Column, Wordmark } from '@/components/common';
import { QueryContent, Screen } from '@/components/layout';

/** Shown after sign-in until the config has loaded. Later launches read it from the cache. */
export function LaunchScreen({ configQuery }: { configQuery: UseQueryResult }) {
  return (
    <Screen offlineMessage={null}>
      <Column grow align="center" justify="center">
        <QueryContent query={configQuery} skeleton={<Wordmark size={40} />}>
          {() => null}
        </QueryContent>
      </Column>
    </Screen>
  );
}
