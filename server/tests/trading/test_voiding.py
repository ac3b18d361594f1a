"""In each test the last tick before the outage is at 00:41, 18 seconds before the entry."""

from datetime import timedelta
from decimal import Decimal

import pytest

MINUTES_PER_DAY = 24 * 60


@pytest.fixture
async def void_prediction(user, simulate_outage):
    prediction = await user.open_prediction(lots=10)
    await simulate_outage(minutes=MINUTES_PER_DAY)
    return await user.get_prediction(prediction)


async def test_prediction_stays_open_during_a_shorter_outage(user, simulate_outage):
    prediction = await user.open_prediction()

    await simulate_outage(minutes=MINUTES_PER_DAY - 1)

    assert (await user.get_prediction(prediction))["status"] == "open"


async def test_first_tick_after_a_shorter_outage_settles(user, market, simulate_outage):
    prediction = await user.open_prediction()
    await simulate_outage(minutes=MINUTES_PER_DAY - 2)

    await market.set_prices({"USD/JPY": Decimal("150.300")})

    result = await user.get_prediction(prediction)
    assert (result["pnl_jpy"], result["exit_at"]) == (3000, "2027-01-07T00:40:00Z")


async def test_prediction_is_void_after_24_hours_without_a_tick(void_prediction):
    assert void_prediction["status"] == "void"
    assert void_prediction["exit_at"] == "2027-01-07T00:41:00Z"
    assert (void_prediction["exit_price"], void_prediction["pnl_jpy"]) == (None, None)


async def test_prediction_is_void_even_if_the_feed_resumed_before_the_job(user, market, clock):
    prediction = await user.open_prediction()
    clock.time += timedelta(hours=25)

    await market.set_prices({"USD/JPY": Decimal("155.000")})

    assert (await user.get_prediction(prediction))["status"] == "void"


async def test_void_releases_the_margin(user, void_prediction):
    assert (await user.get_account())["available_cash_jpy"] == 1_000_000


async def test_void_gives_no_xp_and_no_title(user, void_prediction):
    assert (await user.get_account())["xp"] == 0
    assert void_prediction["title_codes"] == []


async def test_void_is_a_record_entry_but_not_a_trade(void_prediction, execute_sql):
    assert await execute_sql("SELECT entry_count, trade_count FROM trade_records") == [(1, 0)]


async def test_void_is_an_unseen_result(user, void_prediction):
    assert (await user.get_json("/unseen-results"))["items"] == [void_prediction]
