import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, isTransientError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { CodeRequestError } from '@/components/auth/CodeRequestError';
import { Button, FieldError, Text } from '@/components/common';
import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { useRequestLoginCode, useVerifyLoginCode } from '@/hooks/account/useAuthentication';
import { useSecondsUntil } from '@/hooks/app/useServerTime';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toast';
import { formatCountdown } from '@/utils/timeFormat';

import { CODE_LENGTH, CodeInput, extractDigits } from './CodeInput';

export function LoginCodeScreen({ route, navigation }: ScreenProps<'LoginCode'>) {
  const { email, resendAt } = route.params;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const verification = useVerifyLoginCode(email);
  const codeRequest = useRequestLoginCode();
  const resendWaitSeconds = useSecondsUntil(resendAt);
  const code = extractDigits(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsIncomplete(false);
    const nextCode = extractDigits(nextText);
    if (nextCode === code) return;
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  function submitCode(): void {
    if (code.length === CODE_LENGTH) verification.mutate(code);
    else setIsIncomplete(true);
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: (nextResendAt) => {
        navigation.setParams({ resendAt: nextResendAt });
        changeText('');
        showToast(t('auth.code.resent'));
      },
    });
  }

  function getCodeError(): string | null {
    const { error } = verification;
    if (isIncomplete || code.length > CODE_LENGTH) return t('auth.code.incomplete');
    if (error instanceof ApiError && error.code === 'incorrect_code') {
      return t('auth.code.incorrect', { count: error.details.remaining_attempt_count ?? 0 });
    }
    return error && getErrorMessage(error);
  }

  const codeError = getCodeError();
  const canRetry = isTransientError(verification.error);

  return (
    <Screen header={<StackHeader />} offlineMessage={null}>
      <ScrollContent>
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        <Text color="textSecondary">
          {t('auth.code.instructionsBeforeEmail')}
          <Text>{email}</Text>
          {t('auth.code.instructionsAfterEmail')}
        </Text>
        <CodeInput
          text={text}
          isInvalid={codeError !== null && !canRetry}
          onChangeText={changeText}
        />
        {codeError && <FieldError message={codeError} />}
        <Button
          label={canRetry ? t('common.retry') : t('common.continue')}
          loading={verification.isPending}
          onPress={submitCode}
        />
        <CodeRequestError request={codeRequest} onRetry={resendCode} />
        <Button
          variant="text"
          size="small"
          label={
            resendWaitSeconds > 0
              ? t('auth.code.resendIn', { countdown: formatCountdown(resendWaitSeconds) })
              : t('auth.code.resend')
          }
          disabled={resendWaitSeconds > 0}
          loading={codeRequest.isPending}
          onPress={resendCode}
        />
      </ScrollContent>
    </Screen>
  );
}
