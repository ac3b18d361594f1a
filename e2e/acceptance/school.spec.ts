import type { Page, Schemas } from '@/api/types';

import type { ApiUser } from '../support/ApiClient';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

type Lesson = Schemas['LessonResponse'];

async function getFirstLesson(user: ApiUser): Promise<Lesson> {
  const { items } = await user.sendRequest<Page<Lesson>>('GET', '/lessons');
  return items[0]!;
}

async function advanceLines(app: AppPage, lineCount: number): Promise<void> {
  for (let index = 0; index < lineCount; index += 1) {
    await app.getButton('Tap to continue').click();
  }
}

test('10. tapping to the final bubble shows a checkmark in the list', async ({ app, server }) => {
  const user = await server.createUser();
  const { lines } = await getFirstLesson(user);
  await app.open({ user });
  await app.openTab('School');
  await app.getButton('Lesson 1, What is forex?, unread').click();

  await advanceLines(app, lines.length - 1);
  await app.getButton('Back').click();
  await expect(app.getText('First Lesson')).toBeVisible();
  await app.getButton('Nice!').click();

  await expect(
    app.getButton('Lesson 1, What is forex?, read').getByTestId('read-checkmark'),
  ).toBeVisible();
  await expect(app.page.getByTestId('read-checkmark')).toHaveCount(1);
  expect((await getFirstLesson(user)).is_read).toBe(true);
});

test('a lesson read after an offline cold start is sent on reconnecting', async ({
  app,
  server,
}) => {
  const user = await server.createUser();
  const { id, lines } = await getFirstLesson(user);
  await app.open({ user, path: 'school' });
  await app.restartOffline('What is forex?');
  await app.openTab('School');
  await app.getButton('Start the lesson').click();
  await advanceLines(app, lines.length - 1);

  await app.restartOffline(`"${id}":"pending"`);
  await app.openTab('School');
  await expect(app.getButton('Lesson 1, What is forex?, read')).toBeVisible();
  expect((await getFirstLesson(user)).is_read).toBe(false);
  await app.setOffline(false);

  await expect(app.getText('First Lesson')).toBeVisible();
  expect((await getFirstLesson(user)).is_read).toBe(true);
});

test('a listed article opens after an offline cold start', async ({ app, server }) => {
  await app.open({ user: await server.createUser(), path: 'news' });
  await app.restartOffline('Why the yen listens');
  await app.openTab('News');

  await app.getButton(/^Why the yen listens/).click();

  await expect(app.getText('Why one rate matters so much')).toBeVisible();
});
