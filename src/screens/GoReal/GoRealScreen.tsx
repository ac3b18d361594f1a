import { useTranslation } from 'react-i18next';

import { Skeleton, Text } from '@/components/common';
import { QueryContent, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { useRealCostEstimate } from '@/hooks/goReal/useRealCostEstimate';

import { ComparisonTable } from './ComparisonTable';
import { PartnerLink } from './PartnerLink';
import { RealCostCard } from './RealCostCard';
import { UnreadLessonsCard } from './UnreadLessonsCard';

export function GoRealScreen() {
  const { t } = useTranslation();
  const estimateQuery = useRealCostEstimate();

  return (
    <Screen header={<StackHeader title={t('goReal.title')} />}>
      <ScrollContent onRefresh={estimateQuery.refetch}>
        <Text role="heading" variant="title">
          {t('goReal.headline')}
        </Text>
        <ComparisonTable />
        <QueryContent query={estimateQuery} skeleton={<Skeleton height={180} />}>
          {(estimate) => <RealCostCard estimate={estimate} />}
        </QueryContent>
        <UnreadLessonsCard />
        <PartnerLink />
      </ScrollContent>
    </Screen>
  );
}
