import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import { CodeRequestError } from '@/components/auth/CodeRequestError';
import { Button, Column, Notice, Text, TextField, Wordmark } from '@/components/common';
import { Screen, ScrollContent, TabHeader } from '@/components/layout';
import { useRequestLoginCode } from '@/hooks/account/useAuthentication';
import { useRetryCountdown } from '@/hooks/app/useRetryCountdown';
import type { ScreenProps, StackRoutes } from '@/navigation/routes';
import { useSessionStore } from '@/stores/session';

import { HeroChart } from './HeroChart';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const endReason = useSessionStore((state) => state.endReason);
  const [email, setEmail] = useState('');
  const codeRequest = useRequestLoginCode();
  const isRateLimited = useRetryCountdown(codeRequest) > 0;

  function requestCode(): void {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: (resendAt) => navigation.navigate('LoginCode', { email: email.trim(), resendAt }),
    });
  }

  function renderLegalLink(document: StackRoutes['Legal']['document']) {
    return (
      <Text
        role="link"
        variant="footnote"
        color="textSecondary"
        style={styles.link}
        onPress={() => navigation.navigate('Legal', { document })}
      />
    );
  }

  const form = (
    <Column gap="md">
      {endReason && endReason !== 'signedOut' && email === '' && (
        <Notice icon="information-circle" message={t(`auth.sessionEnd.${endReason}`)} />
      )}
      <TextField
        label={t('auth.email')}
        icon="mail-outline"
        placeholder="name@example.com"
        value={email}
        error={
          hasErrorCode(codeRequest.error, 'invalid_field') ? t('auth.emailInvalid') : undefined
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          setEmail(text);
          if (codeRequest.isError) codeRequest.reset();
        }}
        onSubmitEditing={requestCode}
      />
      <CodeRequestError request={codeRequest} onRetry={requestCode} />
      <Button
        label={t('auth.sendCode')}
        loading={codeRequest.isPending}
        disabled={isRateLimited}
        onPress={requestCode}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        <Trans
          i18nKey="auth.terms"
          components={{ rules: renderLegalLink('rules'), privacy: renderLegalLink('privacy') }}
        />
      </Text>
    </Column>
  );

  return (
    <Screen
      glow
      offlineMessage={null}
      header={<TabHeader title={<Wordmark size={38} />} />}
      footer={form}
    >
      <ScrollContent>
        <HeroChart />
        <Text role="heading" variant="display">
          {t('auth.headline')}
        </Text>
        <Text color="textSecondary">{t('auth.subheadline')}</Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
