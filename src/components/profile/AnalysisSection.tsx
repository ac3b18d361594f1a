import { useTranslation } from 'react-i18next';

import type { Analysis } from '@/api/profiles';
import {
  Button,
  Card,
  Column,
  ProgressBar,
  Row,
  Skeleton,
  StateMessage,
  Text,
} from '@/components/common';
import { QueryContent } from '@/components/layout';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useAnalysis } from '@/hooks/profile/useProfile';

import { AnalysisReport } from './AnalysisReport';

export function AnalysisSection({ userId, isOwn }: { userId: string; isOwn: boolean }) {
  const skeleton = (
    <>
      <Skeleton height={380} />
      <Skeleton height={220} />
    </>
  );

  return (
    <QueryContent query={useAnalysis(userId)} skeleton={skeleton}>
      {(analysis) => {
        const { scores, figures, style } = analysis;
        return scores && figures && style ? (
          <AnalysisReport scores={scores} figures={figures} tradingStyle={style} isOwn={isOwn} />
        ) : (
          <LockedAnalysis analysis={analysis} isOwn={isOwn} />
        );
      }}
    </QueryContent>
  );
}

function LockedAnalysis({ analysis, isOwn }: { analysis: Analysis; isOwn: boolean }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { required_trade_count: total, remaining_trade_count: count } = analysis;
  const settledCount = total - count;

  return (
    <Card>
      <StateMessage
        icon="analytics"
        title={t(isOwn ? 'analysis.locked.ownTitle' : 'analysis.locked.otherTitle', { count })}
        message={t('analysis.locked.message', { total })}
      />
      <Column gap="lg">
        <Column gap="sm">
          <Row justify="space-between">
            <Text variant="caption" color="textSecondary">
              {t('analysis.locked.progress')}
            </Text>
            <Text variant="caption" weight="semibold" tabular>
              {settledCount} / {total}
            </Text>
          </Row>
          <ProgressBar progress={settledCount / total} label={t('analysis.locked.progress')} />
        </Column>
        {isOwn && (
          <Button
            size="small"
            label={t('profile.makePrediction')}
            onPress={() => openTab({ screen: 'Trade' })}
          />
        )}
      </Column>
    </Card>
  );
}
