import { screen } from '@testing-library/react-native';

import type { Ranking } from '@/api/rankings';
import { buildRanking, buildRankingEntry } from '@/testing/builders/rankings';
import { USER_ID } from '@/testing/builders/trading';
import { mockApi } from '@/testing/mockApi';
import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

const ONE_ENTRY = [buildRankingEntry(1)];

async function renderRanking(ranking: Ranking) {
  mockApi.onGet('/rankings/weekly').reply(200, ranking);
  await renderApp({ path: 'rankings' });
}

test('an empty week invites the first prediction', async () => {
  await renderRanking(buildRanking([]));

  expect(screen.getByRole('button', { name: 'Make a prediction' })).toBeOnTheScreen();
});

test.each([
  [[1], 2],
  [[1, 2], 1],
  [[1, 2, 3], 0],
])('the ranks %j leave %i podium columns empty', async (ranks, emptyCount) => {
  await renderRanking(buildRanking(ranks.map((rank) => buildRankingEntry(rank))));

  expect(screen.queryAllByText('Open')).toHaveLength(emptyCount);
});

test('tied users share a rank across the podium and the list', async () => {
  const entries = [1, 2, 2, 2, 5].map((rank, index) => buildRankingEntry(index, { rank }));

  await renderRanking(buildRanking(entries));

  expect(screen.getAllByText('2')).toHaveLength(3);
});

test('pins the user’s own rank when it is outside the top 100', async () => {
  const ownEntry = buildRankingEntry(142, { user_id: USER_ID, nickname: 'kumo', amount_jpy: -940 });

  await renderRanking(buildRanking(ONE_ENTRY, { current_user_entry: ownEntry }));

  expect(screen.getByLabelText('Your rank: 142, kumo, level 3, −¥940')).toBeOnTheScreen();
});

test('tells an unranked user how to get a rank', async () => {
  await renderRanking(buildRanking(ONE_ENTRY));

  expect(screen.getByText('Finish a trade this week to get a rank.')).toBeOnTheScreen();
});

test.each([
  ['2027-01-10T15:00:00Z', 'Ends in 4d 14h'],
  ['2027-01-06T15:00:00Z', 'Ends in 14h 19m'],
  ['2027-01-06T00:42:00Z', 'Ends in 1m'],
  ['2027-01-03T15:00:00Z', 'Week ended'],
])('a week that ends at %s shows "%s"', async (endsAt, expectedText) => {
  await renderRanking(buildRanking(ONE_ENTRY, { week_ends_at: endsAt }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the time of the next refresh a minute later', async () => {
  await renderRanking(buildRanking(ONE_ENTRY));
  mockApi
    .onGet('/rankings/weekly')
    .reply(200, buildRanking(ONE_ENTRY, { refreshed_at: '2027-01-06T00:42:00Z' }));

  await advanceTime(60_000);

  expect(screen.getByText('Updated: Today 9:42')).toBeOnTheScreen();
});

test('shows total assets without a plus sign', async () => {
  mockApi
    .onGet('/rankings/assets')
    .reply(200, buildRanking([buildRankingEntry(1, { amount_jpy: 1_200_000 })]));
  await renderRanking(buildRanking(ONE_ENTRY));

  await pressControl('Total assets', 'tab');

  expect(screen.getByText('¥1,200,000')).toBeOnTheScreen();
});

test('loads on retry after a failure', async () => {
  mockApi.onGet('/rankings/weekly').networkError();
  await renderApp({ path: 'rankings' });
  await advanceTime(2000);
  mockApi.onGet('/rankings/weekly').reply(200, buildRanking(ONE_ENTRY));

  await pressControl('Try again');

  expect(screen.getByText('user1')).toBeOnTheScreen();
});
