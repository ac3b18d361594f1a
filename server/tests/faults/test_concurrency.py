import asyncio
from collections import Counter
from datetime import datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from pipkin.market.ticks import store_ticks
from pipkin.trading.settlement import settle_due_predictions
from tests.support.api_user import read_error, read_json
from tests.support.database import block_writes, wait_for_blocked_backends

EXIT_TIME = datetime.fromisoformat("2027-01-06T01:42:00Z")


@pytest.mark.parametrize(
    ("lots", "expected_responses", "expected_stamina"),
    [
        (1, {(200, None): 10, (409, "no_stamina"): 20}, 0),
        (5, {(200, None): 3, (409, "insufficient_margin"): 27}, 7),
    ],
)
async def test_simultaneous_orders_open_what_stamina_and_margin_allow(
    user, lots, expected_responses, expected_stamina
):
    responses = await asyncio.gather(
        *(user.send_order(lots=lots, expected_price="150.000") for _ in range(30))
    )

    account = await user.get_account()
    assert Counter(map(read_error, responses)) == expected_responses
    assert len(account["open_predictions"]) == expected_responses[200, None]
    assert account["stamina"] == expected_stamina


async def test_simultaneous_repeats_of_an_order_open_one_prediction(user):
    order = {"id": str(uuid4()), "expected_price": "150.000"}

    predictions = await asyncio.gather(*(user.open_prediction(**order) for _ in range(5)))

    account = await user.get_account()
    assert predictions == account["open_predictions"] * 5
    assert account["stamina"] == 9


async def test_two_users_with_one_id_spend_one_stamina_point(
    create_user, session_factory, execute_sql
):
    users = [await create_user(), await create_user()]
    prediction_id = str(uuid4())

    async with block_writes(session_factory, "predictions"):
        requests = asyncio.gather(*(user.send_order(id=prediction_id) for user in users))
        await wait_for_blocked_backends(execute_sql, backend_count=2)

    assert sorted(map(read_error, await requests)) == [(200, None), (409, "id_conflict")]
    assert await execute_sql("SELECT stamina FROM profiles ORDER BY stamina") == [(9,), (10,)]


async def test_simultaneous_resets_reset_once(create_user):
    user = await create_user(cash_jpy=0)

    responses = await asyncio.gather(*(user.post("/account/reset") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.fixture
async def nearly_due_prediction(user, market):
    """A prediction with a profit of 1,000, 18 seconds before it is due."""
    prediction = await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("150.100")})
    await market.advance_clock(minutes=59)
    return prediction


async def start_two_jobs(session_factory):
    """Store an exit tick with a profit of 2,000, and start two settlements of it."""
    async with session_factory.begin() as session:
        await store_ticks(session, prices_by_minute={EXIT_TIME: {"USD/JPY": Decimal("150.200")}})
    return asyncio.gather(
        settle_due_predictions(session_factory, now=EXIT_TIME),
        settle_due_predictions(session_factory, now=EXIT_TIME),
    )


async def test_early_close_ahead_of_two_jobs_pays_once(
    user, nearly_due_prediction, session_factory, execute_sql
):
    async with block_writes(session_factory, "trade_records"):
        close_request = asyncio.create_task(user.send_close(nearly_due_prediction, "150.100"))
        await wait_for_blocked_backends(execute_sql, backend_count=1)
        jobs = await start_two_jobs(session_factory)
        await wait_for_blocked_backends(execute_sql, backend_count=3)
    await jobs

    assert read_json(await close_request)["pnl_jpy"] == 1000
    assert await execute_sql("SELECT cash_jpy, xp FROM profiles") == [(1_001_000, 20)]


async def test_early_close_behind_two_jobs_pays_once(
    user, nearly_due_prediction, session_factory, execute_sql
):
    async with block_writes(session_factory, "trade_records"):
        jobs = await start_two_jobs(session_factory)
        await wait_for_blocked_backends(execute_sql, backend_count=2)
        close_request = asyncio.create_task(user.send_close(nearly_due_prediction, "150.100"))
        await wait_for_blocked_backends(execute_sql, backend_count=3)
    await jobs

    assert read_json(await close_request)["pnl_jpy"] == 2000
    assert await execute_sql("SELECT cash_jpy, xp FROM profiles") == [(1_002_000, 20)]
