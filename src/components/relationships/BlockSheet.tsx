import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/layout';
import { useBlock } from '@/hooks/relationships/useBlock';

interface BlockSheetProps {
  userId: string;
  nickname: string;
  action?: 'block' | 'unblock';
  onClose: () => void;
}

export function BlockSheet({ userId, nickname, action = 'block', onClose }: BlockSheetProps) {
  const { t } = useTranslation();
  const mutation = useBlock({ userId, nickname, onSuccess: onClose });

  return (
    <ConfirmationSheet
      title={t(`relationships.${action}.title`, { nickname })}
      message={t(`relationships.${action}.message`)}
      confirmLabel={t(`relationships.${action}.confirm`)}
      variant={action === 'block' ? 'negative' : 'primary'}
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(action === 'block')}
      onClose={onClose}
    />
  );
}
