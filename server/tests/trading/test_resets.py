from datetime import datetime
from decimal import Decimal
from uuid import UUID

import pytest

from pipkin.trading.records import list_record_entries
from tests.support.api_user import read_error, read_json
from tests.support.trading import complete_trade


@pytest.fixture
async def bankrupt_user(create_user, market):
    """A level 2 user with 10 XP, whose one trade lost 95,000 and left 5,000."""
    user = await create_user(cash_jpy=100_000, level=2)
    await complete_trade(user, market, price_change="-9.500")
    return user


async def reset_balance(user):
    return read_json(await user.post("/account/reset"))


@pytest.mark.parametrize(
    ("cash_jpy", "level", "expected"),
    [
        (-100_000, 1, "available"),
        (40_000, 1, "available"),
        # One lot of USD/JPY needs 60,000.
        (59_999, 1, "available"),
        (60_000, 1, "not_needed"),
        # Level 3 unlocks AUD/JPY, whose lot needs 40,000.
        (40_000, 3, "not_needed"),
    ],
)
async def test_reset_is_offered_when_no_lot_is_affordable(create_user, cash_jpy, level, expected):
    user = await create_user(cash_jpy=cash_jpy, level=level)

    assert (await user.get_account())["reset_status"] == expected


async def test_affordable_inactive_pair_does_not_prevent_a_reset(create_user, execute_sql):
    user = await create_user(cash_jpy=40_000, level=3)

    await execute_sql("UPDATE pairs SET active = false WHERE code = 'AUD/JPY'")

    assert (await user.get_account())["reset_status"] == "available"


async def test_solvent_user_cannot_reset(user):
    assert read_error(await user.post("/account/reset")) == (409, "reset_not_needed")


@pytest.mark.parametrize(
    ("price", "expected_code"), [("140.100", "reset_not_needed"), ("140.099", "reset_blocked")]
)
async def test_open_prediction_blocks_a_reset_below_10000(user, market, price, expected_code):
    await user.open_prediction(lots=10)
    await market.set_prices({"USD/JPY": Decimal(price)})

    assert read_error(await user.post("/account/reset")) == (409, expected_code)


async def test_reset_restores_the_starting_cash(bankrupt_user):
    account = await reset_balance(bankrupt_user)

    assert (account["cash_jpy"], account["reset_status"]) == (1_000_000, "not_needed")


async def test_reset_keeps_level_xp_and_titles(bankrupt_user, execute_sql):
    account = await reset_balance(bankrupt_user)

    assert (account["level"], account["xp"]) == (2, 10)
    assert await execute_sql("SELECT title_code FROM user_titles") == [("first_trade",)]


async def test_reset_is_not_profit(bankrupt_user, execute_sql):
    account = await reset_balance(bankrupt_user)

    assert account["weekly_pnl_jpy"] == -95_000
    assert await execute_sql("SELECT total_pnl_jpy FROM trade_records") == [(-95_000,)]


async def test_reset_shows_in_the_trade_record(bankrupt_user, session_factory):
    await reset_balance(bankrupt_user)

    async with session_factory.begin() as session:
        page = await list_record_entries(session, user_id=UUID(bankrupt_user.id), cursor=None)
    assert [entry.type for entry in page.items] == ["reset", "prediction"]
    assert page.items[0].cash_before_jpy == 5000


@pytest.mark.parametrize(
    ("second_reset_at", "expected"),
    [("2027-01-06T14:59:59Z", (409, "reset_used_today")), ("2027-01-06T15:00:00Z", (200, None))],
)
async def test_reset_is_allowed_once_per_jst_day(
    bankrupt_user, clock, execute_sql, second_reset_at, expected
):
    await reset_balance(bankrupt_user)
    await execute_sql("UPDATE profiles SET cash_jpy = 0")
    clock.time = datetime.fromisoformat(second_reset_at)

    assert read_error(await bankrupt_user.post("/account/reset")) == expected


async def test_account_reports_the_time_of_the_next_reset(bankrupt_user, execute_sql):
    await reset_balance(bankrupt_user)
    await execute_sql("UPDATE profiles SET cash_jpy = 0")

    account = await bankrupt_user.get_account()

    assert account["reset_status"] == "used_today"
    assert account["next_reset_at"] == "2027-01-06T15:00:00Z"
