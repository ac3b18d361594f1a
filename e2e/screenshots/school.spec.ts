import type { Page, Schemas } from '@/api/types';

import { expect, test } from '../support/fixtures';

test('the course', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  const lessons = await user.sendRequest<Page<Schemas['LessonResponse']>>('GET', '/lessons');
  const nextLineButton = app.getButton(t('school.lesson.nextLine'));
  const getOpenChoices = () => page.getByRole('radio', { disabled: false });
  await app.open({ user, path: 'school' });
  await expect(app.getText(t('school.allLessons'))).toBeVisible();
  await captureScreen('school-new');

  await app.getButton(t('school.start')).click();
  await captureScreen('lesson-start');
  await nextLineButton.click({ clickCount: 7, delay: 50 });
  await captureScreen('lesson');
  while (await nextLineButton.isVisible()) await nextLineButton.click();
  await captureScreen('lesson-read');

  await app.getButton(t('school.quiz.start')).click();
  await captureScreen('lesson-question');
  for (const questionNumber of [1, 2, 3]) {
    await getOpenChoices().first().click();
    await captureScreen(`lesson-answer-${questionNumber}`);
    await app
      .getButton(t(questionNumber < 3 ? 'school.quiz.next' : 'school.lesson.finish'))
      .click();
  }
  await expect(app.getText(t('result.newTitle'))).toBeVisible();
  await captureScreen('lesson-new-title');
  await app.getButton(t('school.dismissTitle')).click();
  await captureScreen('lesson-complete');

  await app.getButton(t('school.lesson.next')).click();
  await nextLineButton.click({ clickCount: 5, delay: 50 });
  await app.getButton(t('common.back')).click();
  await captureScreen('school');
  await app.setOffline(true);
  await expect(app.getText(t('school.offline'))).toBeVisible();
  await captureScreen('school-offline');
  await app.setOffline(false);

  for (const { id } of lessons.items) await user.sendRequest('PUT', `/lessons/${id}/read`);
  await page.goto('/school');
  await expect(app.getText(t('school.complete.title'))).toBeVisible();
  await captureScreen('school-complete');

  await app.getButton(t('school.glossary.title')).click();
  await captureScreen('glossary');
  await page.getByLabel(t('school.glossary.search')).fill(t('glossary.margin.name'));
  await captureScreen('glossary-search');
  await app.getButton(t('glossary.margin.name')).click();
  await captureScreen('glossary-term');
  await app.getButton(t('trading.term.dismiss')).click();
  await page.getByLabel(t('school.glossary.search')).fill('zzz');
  await captureScreen('glossary-empty');
});

test('School without lessons', async ({ app, page, server, t, captureScreen }) => {
  const lessonsUrl = `${server.url}/lessons`;
  await page.route(lessonsUrl, () => {});
  await app.open({ user: await server.createUser(), path: 'lessons/unknown' });
  await expect(app.getButton(t('common.back'))).toBeVisible();
  await captureScreen('lesson-loading', { isLoading: true });
  await app.getButton(t('common.back')).click();
  await app.openTab('School');
  await captureScreen('school-loading', { isLoading: true });

  await page.route(lessonsUrl, (route) => route.abort());
  await page.goto('/');
  await expect(app.getText('USD/JPY')).toBeVisible();
  await app.setOffline(true);
  await app.openTab('School');
  await expect(app.getText(t('common.offlineMessage'))).toBeVisible();
  await captureScreen('school-offline-empty');
  await app.setOffline(false);
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('school-error');

  await page.route(lessonsUrl, (route) => route.fulfill({ json: { items: [] } }));
  await page.goto('/lessons/unknown');
  await expect(app.getText(t('school.lesson.notFound'))).toBeVisible();
  await captureScreen('lesson-not-found');
  await app.getButton(t('school.lesson.backToSchool')).click();
  await expect(app.getText(t('school.empty.title'))).toBeVisible();
  await captureScreen('school-empty');
});
