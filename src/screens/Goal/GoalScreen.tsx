import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/common';
import { QueryContent, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { useAccount } from '@/hooks/account/useAccount';

import { GoalForm } from './GoalForm';

export function GoalScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const header = <StackHeader title={t('goal.title')} />;
  if (accountQuery.data) return <GoalForm header={header} account={accountQuery.data} />;

  const skeleton = (
    <>
      <Skeleton height={96} />
      <Skeleton height={124} />
      <Skeleton height={76} />
    </>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <QueryContent query={accountQuery} skeleton={skeleton}>
          {() => null}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
