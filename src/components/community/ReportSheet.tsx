import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportReason } from '@/api/posts';
import { CardList, Icon, type IconName, MenuRow, Touchable } from '@/components/common';
import { ConfirmationSheet } from '@/components/layout';
import { useReportPost } from '@/hooks/community/usePostMutations';
import { showToast } from '@/stores/toast';

const REASON_OPTIONS: { reason: ReportReason; icon: IconName }[] = [
  { reason: 'spam', icon: 'megaphone-outline' },
  { reason: 'scam', icon: 'cash-outline' },
  { reason: 'harassment', icon: 'sad-outline' },
  { reason: 'inappropriate', icon: 'eye-off-outline' },
  { reason: 'other', icon: 'help-circle-outline' },
];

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
        {REASON_OPTIONS.map(({ reason, icon }) => {
          const isSelected = reason === selectedReason;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedReason(reason)}
            >
              <MenuRow
                icon={icon}
                label={t(`community.report.reasons.${reason}`)}
                trailing={
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    color={isSelected ? 'primary' : 'textTertiary'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </CardList>
    </ConfirmationSheet>
  );
}
