import { expect, test } from '../support/fixtures';

test('sign-up', async ({ app, page, server, t, captureScreen }) => {
  await server.createUser('sora');
  await app.open();
  const emailInput = page.getByRole('textbox', { name: t('auth.email') });
  await expect(emailInput).toBeVisible();
  await captureScreen('auth-sign-in');

  await emailInput.fill('kumo@example');
  await app.getButton(t('auth.sendCode')).click();
  await expect(app.getText(t('auth.emailInvalid'))).toBeVisible();
  await captureScreen('auth-sign-in-invalid');

  await emailInput.fill('kumo@example.com');
  await app.setOffline(true);
  await app.getButton(t('auth.sendCode')).click();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('auth-sign-in-offline');

  await app.setOffline(false);
  await app.getButton(t('common.retry')).click();
  const codeInput = page.getByRole('textbox', { name: t('auth.code.label') });
  await codeInput.fill('481902');
  await expect(app.getText(t('auth.code.incorrect', { count: 4 }))).toBeVisible();
  await captureScreen('auth-code-incorrect');

  await codeInput.fill(await server.getLoginCode('kumo@example.com'));
  const nicknameInput = page.getByRole('textbox', { name: t('auth.nickname.label') });
  await nicknameInput.fill('Sora');
  await app.getButton(t('auth.nickname.submit')).click();
  await expect(app.getText(t('errors.nickname_taken'))).toBeVisible();
  await captureScreen('auth-nickname-taken');

  await nicknameInput.fill('kumo');
  await app.getButton(t('auth.nickname.submit')).click();
  for (const name of ['direction', 'profit', 'progress'] as const) {
    await expect(app.getText(t(`introduction.${name}.title`))).toBeVisible();
    await captureScreen(`auth-introduction-${name}`);
    await app
      .getButton(name === 'progress' ? t('introduction.start') : t('common.continue'))
      .click();
  }
  await expect(app.getText(t('trading.order.question'))).toBeVisible();
  await captureScreen('auth-first-trade');
});

test('rate limit', async ({ app, page, server, t, captureScreen }) => {
  await server.signIn('kumo@example.com');
  await app.open();
  await page.getByRole('textbox', { name: t('auth.email') }).fill('kumo@example.com');
  await app.getButton(t('auth.sendCode')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('auth-sign-in-rate-limited');
});

test('expired session', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await user.sendRequest('POST', '/auth/signout');
  await app.open({ user });
  await expect(app.getText(t('auth.sessionEnd.expired'))).toBeVisible();
  await captureScreen('auth-sign-in-expired');
});
