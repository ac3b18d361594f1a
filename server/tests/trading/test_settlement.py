from datetime import datetime, timedelta
from decimal import Decimal

from pipkin.market.ticks import store_ticks
from pipkin.trading.settlement import settle_due_predictions

EXIT_TIME = datetime.fromisoformat("2027-01-06T01:42:00Z")


async def test_due_prediction_settles_at_the_exit_tick(user, market):
    prediction = await user.open_prediction(lots=2)
    await market.set_prices({"USD/JPY": Decimal("150.186")})

    await market.advance_clock(minutes=60)

    result = await user.get_prediction(prediction)
    assert (result["status"], result["pips"], result["pnl_jpy"]) == ("settled", "18.6", 3720)


async def test_settlement_adds_pnl_to_cash(user, market):
    await user.open_prediction(direction="down")
    await market.set_prices({"USD/JPY": Decimal("150.100")})

    await market.advance_clock(minutes=60)

    assert (await user.get_account())["cash_jpy"] == 999_000


async def test_prediction_stays_open_until_its_exit_tick(user, market):
    prediction = await user.open_prediction()

    await market.advance_clock(minutes=60)

    assert (await user.get_prediction(prediction))["status"] == "open"


async def test_usd_pair_converts_at_the_rate_of_the_exit_minute(create_user, market):
    user = await create_user(level=5)
    await market.set_prices({"USD/JPY": Decimal("140.000")})
    prediction = await user.open_prediction(pair_code="EUR/USD")
    await market.advance_clock(minutes=59)

    await market.set_prices({"EUR/USD": Decimal("1.10100"), "USD/JPY": Decimal("150.000")})

    result = await user.get_prediction(prediction)
    assert (result["pips"], result["pnl_jpy"]) == ("10.0", 1500)
    assert result["jpy_conversion_rate"] == "150.000"


async def test_loss_beyond_the_margin_makes_cash_negative(user, market):
    await user.open_prediction(lots=10)
    await market.set_prices({"USD/JPY": Decimal("139.000")})

    await market.advance_clock(minutes=60)

    assert (await user.get_account())["cash_jpy"] == -100_000


async def test_late_job_uses_the_first_tick_after_the_hour(user, session_factory):
    prediction = await user.open_prediction()
    async with session_factory.begin() as session:
        prices_by_minute = {
            EXIT_TIME - timedelta(minutes=1): {"USD/JPY": Decimal("149.000")},
            EXIT_TIME: {"USD/JPY": Decimal("150.100")},
            EXIT_TIME + timedelta(minutes=1): {"USD/JPY": Decimal("151.000")},
        }
        await store_ticks(session, prices_by_minute=prices_by_minute)

    await settle_due_predictions(session_factory, now=EXIT_TIME + timedelta(days=2))

    result = await user.get_prediction(prediction)
    assert (result["exit_price"], result["exit_at"]) == ("150.100", "2027-01-06T01:42:00Z")


async def test_repeated_job_pays_once(user, market):
    await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("150.100")})
    await market.advance_clock(minutes=60)

    await market.advance_clock(minutes=0)

    account = await user.get_account()
    assert (account["cash_jpy"], account["xp"]) == (1_001_000, 20)


async def test_job_continues_until_every_batch_is_settled(user, session_factory):
    for _ in range(5):
        await user.open_prediction()
    async with session_factory.begin() as session:
        await store_ticks(session, prices_by_minute={EXIT_TIME: {"USD/JPY": Decimal("150.100")}})

    await settle_due_predictions(session_factory, now=EXIT_TIME, batch_size=2)

    assert (await user.get_account())["cash_jpy"] == 1_005_000


async def test_concurrent_batches_keep_each_users_order(create_user, clock, session_factory):
    users = [await create_user() for _ in range(3)]
    for user in users:
        for lots in (1, 2, 5):
            clock.time += timedelta(seconds=1)
            await user.open_prediction(lots=lots)
    async with session_factory.begin() as session:
        await store_ticks(session, prices_by_minute={EXIT_TIME: {"USD/JPY": Decimal("150.100")}})

    await settle_due_predictions(session_factory, now=EXIT_TIME, batch_size=2)

    for user in users:
        results = (await user.get_json("/unseen-results"))["items"]
        assert [result["lots"] for result in results] == [1, 2, 5]


async def test_one_batch_pays_each_user_their_own_pnl(create_user, market):
    winner, loser = await create_user(), await create_user()
    await winner.open_prediction(direction="up", lots=2)
    await loser.open_prediction(direction="down", lots=5)
    await market.set_prices({"USD/JPY": Decimal("150.100")})

    await market.advance_clock(minutes=60)

    assert (await winner.get_account())["cash_jpy"] == 1_002_000
    assert (await loser.get_account())["cash_jpy"] == 995_000
