import { useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Button, Text, TextField, Wordmark } from '@/components/common';
import { Screen, ScrollContent, TabHeader } from '@/components/layout';
import { useCreateAccount, useSignOut } from '@/hooks/account/useAuthentication';
import { useConfig } from '@/hooks/app/useConfig';
import type { ScreenProps } from '@/navigation/routes';
import { markProfileCreated } from '@/stores/session';
import { countCodePoints, normalizeTypedText } from '@/utils/text';

import { ProfilePreview } from './ProfilePreview';

function normalizeNickname(text: string): string {
  return normalizeTypedText(text).replace(/ +/g, ' ');
}

export function NicknameScreen({ navigation }: ScreenProps<'Nickname'>) {
  const { t } = useTranslation();
  const { min_nickname_length: min, max_nickname_length: max } = useConfig().rules;
  const accountCreation = useCreateAccount();
  const signOut = useSignOut();
  const form = useForm({
    defaultValues: { nickname: '' },
    onSubmit: ({ value }) =>
      accountCreation.mutate(value.nickname, {
        onSuccess: () => {
          navigation.replace('Introduction');
          markProfileCreated();
        },
      }),
  });

  function validateLength({ value }: { value: string }): string | undefined {
    const length = countCodePoints(normalizeNickname(value));
    return length < min || length > max ? t('auth.nickname.length', { min, max }) : undefined;
  }

  function getServerError(): string | undefined {
    const { error } = accountCreation;
    if (hasErrorCode(error, 'invalid_field')) return t('auth.nickname.invalid');
    return error ? getErrorMessage(error) : undefined;
  }

  return (
    <Screen
      glow
      offlineMessage={null}
      header={<TabHeader title={<Wordmark />} />}
      footer={
        <Button
          label={t('auth.nickname.submit')}
          loading={accountCreation.isPending}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <ScrollContent>
        <Text role="heading" variant="title">
          {t('auth.nickname.title')}
        </Text>
        <form.Field name="nickname" validators={{ onSubmit: validateLength }}>
          {({ state, handleChange }) => (
            <>
              <TextField
                label={t('auth.nickname.label')}
                value={state.value}
                counter={`${countCodePoints(normalizeNickname(state.value))}/${max}`}
                error={state.meta.errors[0] ?? getServerError()}
                autoComplete="nickname"
                autoCapitalize="none"
                enterKeyHint="done"
                autoFocus
                onChangeText={(text) => {
                  handleChange(text);
                  if (accountCreation.isError) accountCreation.reset();
                }}
                onSubmitEditing={() => form.handleSubmit()}
              />
              <Text variant="caption" color="textSecondary">
                {t('auth.nickname.description')}
              </Text>
              <ProfilePreview nickname={normalizeNickname(state.value)} />
            </>
          )}
        </form.Field>
        <Button
          variant="text"
          size="small"
          label={t('auth.nickname.useAnotherEmail')}
          loading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </ScrollContent>
    </Screen>
  );
}
