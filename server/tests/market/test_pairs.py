from datetime import timedelta

import pytest

from pipkin.jobs import MinuteJob
from pipkin.market.price_feed import RandomWalkFeed
from tests.support.api_user import read_error
from tests.support.stand_ins import START_TIME

DEACTIVATE_USD_JPY = "UPDATE pairs SET active = false WHERE code = 'USD/JPY'"


async def list_pairs(user):
    return (await user.get_json("/pairs"))["items"]


async def list_history_times(user):
    return [point["at"] for point in (await list_pairs(user))[0]["history"]]


async def test_pairs_are_listed_in_unlock_order(user):
    pairs = await list_pairs(user)

    fields = ("code", "unlock_level", "pip_size", "price", "jpy_conversion_rate")
    assert [tuple(pair[field] for field in fields) for pair in pairs] == [
        ("USD/JPY", 1, "0.01", "150.000", "1"),
        ("EUR/JPY", 1, "0.01", "165.000", "1"),
        ("GBP/JPY", 3, "0.01", "195.000", "1"),
        ("AUD/JPY", 3, "0.01", "100.000", "1"),
        ("EUR/USD", 5, "0.0001", "1.10000", "150.000"),
        ("GBP/USD", 8, "0.0001", "1.30000", "150.000"),
    ]


async def test_empty_database_starts_with_the_past_hour(user):
    times = await list_history_times(user)

    assert (len(times), times[0], times[-1]) == (61, "2027-01-05T23:41:00Z", "2027-01-06T00:41:00Z")


async def test_ticks_outside_the_history_are_kept(user, market, execute_sql):
    await market.advance_clock(minutes=120)

    assert len(await list_history_times(user)) == 61
    assert await execute_sql("SELECT count(DISTINCT at) FROM price_ticks") == [(181,)]


async def test_outage_is_not_filled_in(app, user, clock):
    clock.time += timedelta(minutes=59)

    await app.state.minute_job.run_unless_locked()

    assert await list_history_times(user) == [
        "2027-01-06T00:40:00Z",
        "2027-01-06T00:41:00Z",
        "2027-01-06T01:40:00Z",
    ]


@pytest.fixture
def generate_walk(clock, session_factory, execute_sql):
    """From `START_TIME`, run a new job and feed for each of `minute_counts`; return the ticks."""

    async def run_jobs(*minute_counts):
        clock.time = START_TIME
        await execute_sql("DELETE FROM price_ticks WHERE at > :start", start=START_TIME)
        for minute_count in minute_counts:
            price_feed = RandomWalkFeed("test")
            job = MinuteJob(session_factory=session_factory, clock=clock, price_feed=price_feed)
            for _ in range(minute_count):
                clock.time += timedelta(minutes=1)
                await job.run_unless_locked()
        return await execute_sql(
            "SELECT * FROM price_ticks WHERE at > :start ORDER BY at, pair_code", start=START_TIME
        )

    return run_jobs


async def test_restart_continues_the_same_walk(generate_walk):
    uninterrupted_ticks = await generate_walk(4)

    restarted_ticks = await generate_walk(2, 2)

    assert len(restarted_ticks) == 24
    assert restarted_ticks == uninterrupted_ticks


async def test_inactive_pair_is_hidden(user, execute_sql):
    await execute_sql(DEACTIVATE_USD_JPY)

    pair_codes = [pair["code"] for pair in await list_pairs(user)]
    assert pair_codes == ["EUR/JPY", "GBP/JPY", "AUD/JPY", "EUR/USD", "GBP/USD"]


async def test_inactive_pair_takes_no_orders(user, execute_sql):
    await execute_sql(DEACTIVATE_USD_JPY)

    assert read_error(await user.send_order(expected_price="150.000")) == (404, "pair_not_found")


async def test_open_prediction_of_an_inactive_pair_settles(user, market, execute_sql):
    prediction = await user.open_prediction()
    await execute_sql(DEACTIVATE_USD_JPY)

    await market.advance_clock(minutes=61)

    assert (await user.get_prediction(prediction))["status"] == "settled"
