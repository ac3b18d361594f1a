import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportReason } from '@/api/posts';
import { CardList, ChoiceRow } from '@/components/common';
import { ConfirmationSheet } from '@/components/layout';
import { useReportPost } from '@/hooks/community/usePostMutations';
import { showToast } from '@/stores/toast';

const REASONS: ReportReason[] = ['spam', 'scam', 'harassment', 'inappropriate', 'other'];

export function ReportSheet({ postId, onClose }: { postId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useReportPost(postId);

  function handleSuccess() {
    showToast(t('community.report.done'));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t('community.report.title')}
      message={t('community.report.message')}
      confirmLabel={t(`community.report.${selectedReason ? 'confirm' : 'chooseReason'}`)}
      disabled={!selectedReason}
      loading={report.isPending}
      error={report.error}
      onConfirm={() =>
        selectedReason && report.mutate(selectedReason, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      <CardList role="radiogroup" variant="inset">
        {REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            role="radio"
            label={t(`community.report.reasons.${reason}`)}
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </CardList>
    </ConfirmationSheet>
  );
}
