import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/posts';
import { Card, Text } from '@/components/common';
import { ConfirmationSheet } from '@/components/layout';
import { useDeletePost } from '@/hooks/community/usePostMutations';
import { showToast } from '@/stores/toast';

export function DeletePostSheet({ post, onClose }: { post: Post; onClose: () => void }) {
  const { t } = useTranslation();
  const deletion = useDeletePost(post);

  function handleSuccess() {
    showToast(t('community.delete.done'));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t('community.delete.title')}
      message={t('community.delete.message')}
      confirmLabel={t('community.delete.confirm')}
      variant="negative"
      loading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <Card variant="inset">
        <Text numberOfLines={3}>{post.body}</Text>
      </Card>
    </ConfirmationSheet>
  );
}
