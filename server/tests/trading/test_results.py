from datetime import datetime
from decimal import Decimal

from tests.support.trading import complete_trade


async def list_unseen_ids(user):
    return [result["id"] for result in (await user.get_json("/unseen-results"))["items"]]


async def get_price_path(user, prediction):
    """Return the path as (time of day, price) tuples."""
    page = await user.get_json(f"/predictions/{prediction['id']}/price-path")
    return [
        (f"{datetime.fromisoformat(point['at']):%H:%M:%S}", point["price"])
        for point in page["items"]
    ]


async def test_unseen_results_are_in_settlement_order(user, market):
    prediction_ids = []
    for _ in range(3):
        prediction_ids.append((await user.open_prediction())["id"])
        await market.advance_clock(minutes=1)

    await market.advance_clock(minutes=70)

    assert await list_unseen_ids(user) == prediction_ids


async def test_seen_result_is_not_listed_again(user, market):
    first_result = await complete_trade(user, market, price_change="0.010")
    second_result = await complete_trade(user, market, price_change="0.010")

    await user.put(f"/predictions/{first_result['id']}/seen")

    assert await list_unseen_ids(user) == [second_result["id"]]


async def test_result_cannot_be_marked_seen_in_advance(user, market):
    prediction = await user.open_prediction()
    await user.put(f"/predictions/{prediction['id']}/seen")

    await market.advance_clock(minutes=61)

    assert await list_unseen_ids(user) == [prediction["id"]]


async def test_unseen_results_exclude_other_users(user, create_user, market):
    await complete_trade(await create_user(), market, price_change="0.010")

    assert await list_unseen_ids(user) == []


async def test_price_path_of_an_open_prediction_runs_from_the_entry(user, market):
    prediction = await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("150.010")})
    await market.set_prices({"USD/JPY": Decimal("149.990")})

    assert await get_price_path(user, prediction) == [
        ("00:41:18", "150.000"),
        ("00:42:00", "150.010"),
        ("00:43:00", "149.990"),
    ]


async def test_price_path_does_not_repeat_a_tick_at_the_entry_time(user, market):
    await market.set_prices({"USD/JPY": Decimal("150.010")})
    prediction = await user.open_prediction()

    assert await get_price_path(user, prediction) == [("00:42:00", "150.010")]


async def test_price_path_ends_at_the_exit_tick(user, market):
    prediction = await user.open_prediction()

    await market.advance_clock(minutes=90)

    price_path = await get_price_path(user, prediction)
    assert (len(price_path), price_path[-1]) == (62, ("01:42:00", "150.000"))


async def test_price_path_of_a_void_ends_before_the_outage(user, market, simulate_outage):
    prediction = await user.open_prediction()
    await simulate_outage(minutes=24 * 60 - 1)

    await market.set_prices({"USD/JPY": Decimal("155.000")})

    assert await get_price_path(user, prediction) == [("00:41:18", "150.000")]


async def test_weekly_pnl_starts_on_monday_in_jst(user, market, clock):
    clock.time = datetime.fromisoformat("2027-01-10T14:57:00Z")
    await market.advance_clock(minutes=0)
    sunday_prediction = await user.open_prediction(lots=1)
    monday_prediction = await user.open_prediction(lots=2)
    await market.set_prices({"USD/JPY": Decimal("150.100")})

    clock.time = datetime.fromisoformat("2027-01-10T14:59:59Z")
    await user.close_prediction(sunday_prediction)
    clock.time = datetime.fromisoformat("2027-01-10T15:00:00Z")
    await user.close_prediction(monday_prediction)

    assert (await user.get_account())["weekly_pnl_jpy"] == 2000
