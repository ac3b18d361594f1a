from datetime import timedelta
from decimal import Decimal

from pipkin.core.clock import floor_to_minute
from pipkin.market.ticks import store_ticks
from tests.support.api_user import read_error, read_json
from tests.support.trading import complete_trade


async def test_early_close_uses_the_current_tick(user, market):
    result = await complete_trade(user, market, price_change="0.050")

    assert (result["exit_price"], result["pnl_jpy"]) == ("150.050", 500)
    assert result["closed_early"] is True


async def test_early_close_releases_the_margin(user, market):
    await complete_trade(user, market, price_change="0.050")

    assert (await user.get_account())["available_cash_jpy"] == 1_000_500


async def test_early_close_at_a_changed_price_is_refused(user, market):
    prediction = await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("149.900")})

    response = await user.send_close(prediction, expected_price="150.000")

    assert read_error(response) == (409, "price_changed")
    assert await user.get_prediction(prediction) == prediction


async def test_early_close_at_a_stale_price_is_refused(user, simulate_outage):
    prediction = await user.open_prediction()
    await simulate_outage(minutes=5)

    assert read_error(await user.send_close(prediction)) == (409, "market_closed")


async def test_closing_again_returns_the_result_unchanged(user, market):
    result = await complete_trade(user, market, price_change="0.050")
    await market.set_prices({"USD/JPY": Decimal("151.000")})

    assert await user.close_prediction(result) == result
    assert (await user.get_account())["cash_jpy"] == 1_000_500


async def test_close_in_the_last_second_is_early(user, market, clock):
    prediction = await user.open_prediction()
    await market.advance_clock(minutes=59)
    clock.time += timedelta(seconds=59)

    assert (await user.close_prediction(prediction))["closed_early"] is True


async def test_due_prediction_cannot_be_closed_before_its_exit_tick(user, market):
    prediction = await user.open_prediction()
    await market.advance_clock(minutes=60)

    assert read_error(await user.send_close(prediction)) == (409, "prediction_settling")


async def test_closing_ahead_of_a_late_job_gives_the_regular_result(user, clock, session_factory):
    prediction = await user.open_prediction()
    clock.time += timedelta(minutes=62)
    current_minute = floor_to_minute(clock.time)
    async with session_factory.begin() as session:
        prices_by_minute = {
            current_minute - timedelta(minutes=1): {"USD/JPY": Decimal("150.100")},
            current_minute: {"USD/JPY": Decimal("155.000")},
        }
        await store_ticks(session, prices_by_minute=prices_by_minute)

    result = read_json(await user.send_close(prediction, expected_price="155.000"))

    assert (result["exit_price"], result["closed_early"]) == ("150.100", False)
