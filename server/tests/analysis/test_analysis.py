from decimal import Decimal

from tests.profiles.records import insert_settled_predictions
from tests.support.trading import complete_trade


async def get_analysis(user):
    return await user.get_json(f"/profiles/{user.id}/analysis")


async def complete_zero_pnl_trades(user, *, trade_count):
    for _ in range(trade_count):
        await user.close_prediction(await user.open_prediction())


async def test_9_settled_predictions_leave_1_remaining(user):
    await complete_zero_pnl_trades(user, trade_count=9)

    assert await get_analysis(user) == {
        "required_trade_count": 10,
        "remaining_trade_count": 1,
        "scores": None,
        "figures": None,
        "style": None,
    }


async def test_the_10th_settled_prediction_gives_the_analysis(user, market):
    await complete_zero_pnl_trades(user, trade_count=8)
    await complete_trade(user, market, price_change="-0.100")
    await user.open_prediction(lots=5)
    await market.set_prices({"USD/JPY": Decimal("150.000")})

    await market.advance_clock(minutes=60)

    # P/L is 8 × 0, -1,000 and +5,000.
    assert await get_analysis(user) == {
        "required_trade_count": 10,
        "remaining_trade_count": 0,
        "scores": {
            "win_rate": 10,
            "diversification": 50,
            "competitive_strength": 14,
            "discipline": 10,
            "consistency": 96,
        },
        "figures": {
            "trade_count": 10,
            "win_count": 1,
            "used_pair_count": 1,
            "unlocked_pair_count": 2,
            "average_lots": 1.4,
            "full_hour_count": 1,
            "average_pnl_jpy": 400,
            "pnl_standard_deviation_jpy": 1562,
        },
        "style": "swift_specialist",
    }


async def test_open_and_void_predictions_do_not_count(user, market, simulate_outage):
    await user.open_prediction()
    await simulate_outage(minutes=25 * 60)
    await market.advance_clock(minutes=1)
    await user.open_prediction()

    assert (await get_analysis(user))["remaining_trade_count"] == 10


async def test_an_unused_inactive_pair_does_not_count_as_unlocked(create_user, execute_sql):
    user = await create_user(level=3)
    await complete_zero_pnl_trades(user, trade_count=10)

    await execute_sql("UPDATE pairs SET active = false WHERE code = 'AUD/JPY'")

    assert (await get_analysis(user))["figures"]["unlocked_pair_count"] == 3


async def test_only_the_newest_100_predictions_count(user, session_factory):
    await insert_settled_predictions(session_factory, user, pnl_amounts=20 * [-100] + 100 * [100])

    figures = (await get_analysis(user))["figures"]

    assert (figures["trade_count"], figures["win_count"]) == (100, 100)
