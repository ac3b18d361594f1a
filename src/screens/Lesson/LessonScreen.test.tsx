import { screen } from '@testing-library/react-native';

import type { Lesson } from '@/api/lessons';
import { saveVisibleLineCount } from '@/stores/lessonProgress';
import { endSession } from '@/stores/session';
import { buildLesson, buildQuestion } from '@/testing/builders/school';
import { buildPage, getRequestBodies, mockApi } from '@/testing/mockApi';
import {
  advanceTime,
  flushUpdates,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@/testing/renderApp';

const PATH = 'lessons/lesson-1';
const READ_URL = '/lessons/lesson-1/read';

beforeEach(() => {
  mockApi.onPut(READ_URL).reply(200, { title_codes: [] });
});

async function openLesson(overrides: Partial<Lesson> = {}) {
  mockApi
    .onGet('/lessons')
    .reply(200, buildPage([buildLesson(overrides), buildLesson({ order: 2, title: 'Lots' })]));
  await renderApp({ path: PATH });
}

async function readToLastLine() {
  await pressControl('Tap to continue');
  await pressControl('Tap to continue');
}

function countReadRequests() {
  return getRequestBodies('put', READ_URL).length;
}

describe('the dialogue', () => {
  test('shows one more line on each tap', async () => {
    await openLesson();

    await pressControl('Tap to continue');

    expect(screen.getByLabelText('Professor Hoot: Second line')).toBeOnTheScreen();
    expect(screen.queryByText('Last line')).toBeNull();
  });

  test('resumes where it was left', async () => {
    await openLesson();
    await pressControl('Tap to continue');

    await restartApp({ path: PATH });

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  test('resumes before the last line if the saved count exceeds the lines', async () => {
    saveVisibleLineCount('lesson-1', 5);

    await openLesson();

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  test('of a read lesson can be shown at once', async () => {
    await openLesson({ is_read: true });

    await pressControl('Show the whole lesson');

    expect(screen.getByText('Last line')).toBeOnTheScreen();
  });
});

describe('the read mark', () => {
  test('is not sent before the last line', async () => {
    await openLesson();

    await pressControl('Tap to continue');

    expect(countReadRequests()).toBe(0);
  });

  test('is sent once at the last line', async () => {
    await openLesson();

    await readToLastLine();
    await advanceTime(31_000);

    expect(countReadRequests()).toBe(1);
  });

  test('of a one-line lesson is sent on opening it', async () => {
    await openLesson({ lines: [{ speaker: 'teacher', text: 'Only line' }] });

    expect(countReadRequests()).toBe(1);
  });

  test('waits until the phone is online', async () => {
    await openLesson();
    await setOnline(false);
    await readToLastLine();
    expect(countReadRequests()).toBe(0);

    await setOnline(true);

    expect(countReadRequests()).toBe(1);
  });

  test('is sent again after a network error', async () => {
    mockApi.onPut(READ_URL).networkError();
    await openLesson();
    await readToLastLine();

    await advanceTime(31_000);

    expect(countReadRequests()).toBe(2);
  });

  test('is not sent again for a deleted lesson', async () => {
    mockApi.onPut(READ_URL).reply(404, { code: 'lesson_not_found', message: '' });
    await openLesson();
    await readToLastLine();

    await advanceTime(31_000);

    expect(countReadRequests()).toBe(1);
  });

  test('is discarded on signing out', async () => {
    await openLesson();
    await setOnline(false);
    await readToLastLine();

    await flushUpdates(() => endSession('signedOut'));
    await restartApp({ session: { token: 'token-2', userId: 'user-2', hasProfile: true } });

    expect(countReadRequests()).toBe(0);
  });
});

describe('the questions', () => {
  async function startQuiz() {
    await openLesson({
      questions: [buildQuestion(), buildQuestion({ choices: ['Yes', 'No'], correct_index: 0 })],
    });
    await readToLastLine();
    await pressControl('Check what you learned');
  }

  test('explain the correct answer after a wrong one', async () => {
    await startQuiz();

    await pressControl('1 yen', 'radio');

    expect(screen.getByText('Not quite. The answer: 0.01 yen')).toBeOnTheScreen();
    expect(screen.getByText('It is the second decimal.')).toBeOnTheScreen();
  });

  test('accept one answer each', async () => {
    await startQuiz();

    await pressControl('1 yen', 'radio');

    expect(screen.getByRole('radio', { name: '0.01 yen' })).toBeDisabled();
  });

  test('end with the score', async () => {
    await startQuiz();
    await pressControl('1 yen', 'radio');
    await pressControl('Next question');
    await pressControl('Yes', 'radio');

    await pressControl('Finish the lesson');

    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
  });

  test('can be skipped', async () => {
    await openLesson({ questions: [buildQuestion()] });
    await readToLastLine();

    await pressControl('Skip the questions');

    expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
  });
});

describe('a finished lesson', () => {
  async function finishLesson(overrides?: Partial<Lesson>) {
    await openLesson(overrides);
    await readToLastLine();
    await pressControl('Finish the lesson');
  }

  test('presents the title that it earned', async () => {
    mockApi.onPut(READ_URL).reply(200, { title_codes: ['first_trade'] });

    await finishLesson();

    expect(screen.getByRole('heading', { name: 'First Trade' })).toBeOnTheScreen();
  });

  test('leads to the next lesson', async () => {
    await finishLesson();

    await pressControl('Next lesson');

    expect(screen.getByRole('heading', { name: 'Lots' })).toBeOnTheScreen();
  });

  test('leads to its practice screen', async () => {
    await finishLesson({ practice: 'calendar' });

    await pressControl('See the Calendar');

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });
});

test('says that an unknown lesson is unavailable', async () => {
  await openLesson({ id: 'another-lesson' });

  expect(screen.getByText('This lesson is no longer available.')).toBeOnTheScreen();
});
