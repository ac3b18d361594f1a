import { expect, test } from '../support/fixtures';

test('a new account has ¥1,000,000, level 1, full stamina and no trades', async ({
  app,
  page,
  server,
}) => {
  await app.open();

  await page.getByRole('textbox', { name: 'E-mail address' }).fill(' Kumo@Example.com ');
  await app.getButton('Send me a code').click();
  const codeInput = page.getByRole('textbox', { name: 'Six-digit code' });
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await server.getLoginCode('kumo@example.com'));
  await page.getByRole('textbox', { name: 'Nickname' }).fill('kumo');
  await app.getButton('Start playing').click();
  await app.getButton('Skip').click();
  await app.openTab('MyPage');

  await expect(app.getText('kumo')).toBeVisible();
  await expect(app.getText('¥1,000,000')).toBeVisible();
  await expect(app.getText(/^Level 1 /)).toBeVisible();
  await expect(app.getButton('Stamina 10/10')).toBeVisible();
  await expect(app.getText('No trades yet')).toBeVisible();
});
