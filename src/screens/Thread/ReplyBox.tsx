import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column, FieldError, IconButton, Row } from '@/components/common';
import { LengthCounter } from '@/components/community/LengthCounter';
import { PostInput } from '@/components/community/PostInput';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { usePostForm } from '@/hooks/community/usePostForm';
import { colors, sizes, spacing } from '@/theme';

/** The fraction of the length limit from which the counter is shown. */
const COUNTER_THRESHOLD = 0.75;
const MAX_LINE_COUNT = 4;

export function ReplyBox({ parentId, onSent }: { parentId: string; onSent: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = usePostForm({ parentId, onSent });
  const { validation } = form;

  return (
    <Column gap="xs" style={styles.box}>
      {form.errorMessage && <FieldError message={form.errorMessage} />}
      {validation.length >= COUNTER_THRESHOLD * validation.maxLength && (
        <LengthCounter {...validation} />
      )}
      <Row align="flex-end">
        <PostInput
          aria-label={t('community.thread.placeholder')}
          placeholder={t(`community.thread.${isOnline ? 'placeholder' : 'offlinePlaceholder'}`)}
          value={form.body}
          numberOfLines={form.body === '' ? 1 : MAX_LINE_COUNT}
          readOnly={!isOnline || form.isSending}
          onChangeText={form.setBody}
          style={styles.input}
        />
        {form.isSending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            color="textOnPrimary"
            label={t('community.thread.send')}
            disabled={!form.canSubmit}
            onPress={form.submitPost}
            style={form.canSubmit && styles.enabledButton}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 110,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  enabledButton: { backgroundColor: colors.primary, borderColor: colors.primary },
});
