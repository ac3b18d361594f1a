import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, FieldError, Row, Text } from '@/components/common';
import { LengthCounter } from '@/components/community/LengthCounter';
import { PostInput } from '@/components/community/PostInput';
import { DiscardGuard, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { useAccount } from '@/hooks/account/useAccount';
import { usePostForm } from '@/hooks/community/usePostForm';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toast';
import { radii, spacing, typography } from '@/theme';

import { AttachedResult } from './AttachedResult';
import { PairPicker } from './PairPicker';

export function ComposeScreen({ route }: ScreenProps<'Compose'>) {
  const { t } = useTranslation();
  const { pairCode, predictionId } = route.params ?? {};
  const account = useAccount().data;
  const form = usePostForm({
    pairCode,
    predictionId,
    onSent: () => showToast(t('community.compose.done')),
  });

  const header = (
    <StackHeader
      backIcon="close"
      title={t(`community.compose.${predictionId ? 'shareTitle' : 'title'}`)}
    >
      <Button
        size="small"
        label={t('community.compose.submit')}
        loading={form.isSending}
        disabled={!form.canSubmit}
        onPress={form.submitPost}
        style={styles.submitButton}
      />
    </StackHeader>
  );
  const footer = (
    <>
      {form.errorMessage && <FieldError message={form.errorMessage} />}
      <Row justify="flex-end">
        {!predictionId && (
          <Text variant="caption" weight="semibold" color="textSecondary" grow>
            {t('community.compose.pairLabel')}
          </Text>
        )}
        <LengthCounter {...form.validation} />
      </Row>
      {!predictionId && (
        <PairPicker value={form.pairCode} disabled={form.isSending} onChange={form.setPairCode} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} offlineMessage={t('community.offline')}>
      <ScrollContent>
        {predictionId && <AttachedResult predictionId={predictionId} />}
        <Row gap="md" align="stretch" style={styles.editor}>
          {account && <Avatar userId={account.id} nickname={account.nickname} />}
          <PostInput
            aria-label={t('community.compose.label')}
            placeholder={t(
              `community.compose.${predictionId ? 'sharePlaceholder' : 'placeholder'}`,
            )}
            value={form.body}
            readOnly={form.isSending}
            autoFocus
            onChangeText={form.setBody}
            style={styles.input}
          />
        </Row>
      </ScrollContent>
      <DiscardGuard
        title={t('community.discard.title')}
        message={t('community.discard.message')}
        hasChanges={form.validation.status !== 'blank'}
        isSaving={form.isSending}
        isSaved={form.isSent}
        onDiscard={form.discardDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { minWidth: 76, borderRadius: radii.round },
  editor: { flex: 1, minHeight: 88 },
  input: {
    padding: 0,
    paddingTop: spacing.sm,
    fontSize: typography.heading.fontSize,
    lineHeight: 25,
  },
});
