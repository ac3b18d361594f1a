import { useField, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useRetryCountdown } from '@/hooks/app/useRetryCountdown';
import { playSuccessHaptic } from '@/services/haptics';
import { type DraftValues, getDraft, removeDraft, saveDraft } from '@/stores/drafts';
import { formatCountdown } from '@/utils/timeFormat';

import { type BodyValidation, normalizePostBody, validatePostBody } from './postBody';
import { useCreatePost } from './usePostMutations';

interface PostFormOptions {
  parentId?: string;
  predictionId?: string;
  /** The initial tag. */
  pairCode?: string;
  onSent: () => void;
}

interface PostForm extends DraftValues {
  validation: BodyValidation;
  errorMessage: string | undefined;
  canSubmit: boolean;
  isSending: boolean;
  isSent: boolean;
  setBody: (body: string) => void;
  setPairCode: (pairCode: string | null) => void;
  submitPost: () => void;
  discardDraft: () => void;
}

/** The form of a post or a reply. Each thread, result and pair has a draft of its own. */
export function usePostForm({
  parentId,
  predictionId,
  pairCode,
  onSent,
}: PostFormOptions): PostForm {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const maxLength = useConfig().rules.max_post_length;
  const draftKey = `${useCurrentUserId()}:${parentId ?? predictionId ?? pairCode ?? 'timeline'}`;
  const creation = useCreatePost(draftKey);
  const retrySeconds = useRetryCountdown(creation);
  const [defaultValues] = useState<DraftValues>(
    () => getDraft(draftKey)?.values ?? { body: '', pairCode: pairCode ?? null },
  );

  const form = useForm({
    defaultValues,
    listeners: {
      onChange: ({ formApi }) => {
        const { values } = formApi.state;
        if (values.body === '') removeDraft(draftKey);
        else saveDraft(draftKey, values);
      },
    },
    onSubmit: ({ value, formApi }) => {
      const request = {
        id: saveDraft(draftKey, value).postId,
        body: normalizePostBody(value.body),
        pair_code: value.pairCode,
        parent_id: parentId,
        prediction_id: predictionId,
      };
      creation.mutate(request, {
        onSuccess: () => {
          formApi.setFieldValue('body', '');
          playSuccessHaptic();
          onSent();
        },
      });
    },
  });
  const bodyField = useField({ form, name: 'body' });
  const pairField = useField({ form, name: 'pairCode' });
  const validation = validatePostBody(bodyField.state.value, maxLength);

  function getFormError(): string | undefined {
    if (validation.status === 'tooLong') {
      return t('community.form.tooLong', { count: validation.length - maxLength });
    }
    if (retrySeconds > 0) {
      return t('community.form.rateLimited', { countdown: formatCountdown(retrySeconds) });
    }
    const { error } = creation;
    return error && !hasErrorCode(error, 'rate_limited') ? getErrorMessage(error) : undefined;
  }

  return {
    body: bodyField.state.value,
    pairCode: pairField.state.value,
    validation,
    errorMessage: getFormError(),
    canSubmit: isOnline && validation.status === 'valid' && retrySeconds === 0,
    isSending: creation.isPending,
    isSent: creation.isSuccess,
    setBody: bodyField.handleChange,
    setPairCode: pairField.handleChange,
    submitPost: () => form.handleSubmit(),
    discardDraft: () => removeDraft(draftKey),
  };
}
