from datetime import datetime
from decimal import Decimal

import pytest
from pydantic import ValidationError

from pipkin.accounts.rules import calculate_goal_progress
from pipkin.accounts.schemas import GoalRequest
from tests.support.api_user import read_json
from tests.support.trading import complete_trade


async def send_goal(user, *, amount_jpy=1_010_000, target_date="2027-01-07"):
    return await user.put(
        "/account/goal", json={"amount_jpy": amount_jpy, "target_date": target_date}
    )


async def get_goal(user):
    return (await user.get_account())["goal"]


@pytest.mark.parametrize(
    ("total_assets_jpy", "expected_percent"),
    [(-5, 0), (1_000_000, 0), (1_100_000, 50), (1_199_999, 99), (1_200_000, 100), (2_000_000, 100)],
)
def test_progress_is_measured_from_the_starting_cash(total_assets_jpy, expected_percent):
    percent = calculate_goal_progress(amount_jpy=1_200_000, total_assets_jpy=total_assets_jpy)

    assert percent == expected_percent


@pytest.mark.parametrize(
    ("amount", "expected"),
    [
        ("¥１，２００，０００", 1_200_000),
        ("￥1 200 000", 1_200_000),
        ("1,200,000円", 1_200_000),
        (1_000_001, 1_000_001),
        (1_000_000_000, 1_000_000_000),
    ],
)
def test_amount_is_read_as_typed(amount, expected):
    assert GoalRequest(amount_jpy=amount, target_date="2027-02-01").amount_jpy == expected


@pytest.mark.parametrize("amount", [1_000_000, 1_000_000_001, 1_200_000.5, "", "1.200.000"])
def test_invalid_amount_is_refused(amount):
    with pytest.raises(ValidationError, match="amount_jpy"):
        GoalRequest(amount_jpy=amount, target_date="2027-02-01")


async def test_goal_is_returned_with_its_progress(create_user):
    user = await create_user(cash_jpy=1_100_000)

    assert read_json(await send_goal(user, amount_jpy=1_200_000))["goal"] == {
        "amount_jpy": 1_200_000,
        "target_date": "2027-01-07",
        "progress_percent": 50,
        "status": "active",
        "reached_at": None,
    }


async def test_target_date_must_be_after_today_in_jst(user, clock):
    clock.time = datetime.fromisoformat("2027-01-06T15:00:00Z")

    response = await send_goal(user, target_date="2027-01-07")

    assert (response.status_code, response.json()["field"]) == (422, "target_date")


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-01-07T14:59:59Z", "active"), ("2027-01-07T15:00:00Z", "expired")],
)
async def test_goal_expires_after_its_date_in_jst(user, clock, now, expected_status):
    await send_goal(user)

    clock.time = datetime.fromisoformat(now)

    assert (await get_goal(user))["status"] == expected_status


async def test_unrealized_profit_is_progress_but_does_not_reach_the_goal(user, market):
    await send_goal(user)
    await user.open_prediction()

    await market.set_prices({"USD/JPY": Decimal("151.000")})

    goal = await get_goal(user)
    assert (goal["progress_percent"], goal["status"]) == (100, "active")


async def test_reached_goal_stays_reached_after_a_loss(user, market):
    await send_goal(user)
    await complete_trade(user, market, price_change="1.000")

    await complete_trade(user, market, price_change="-0.500")

    goal = await get_goal(user)
    assert (goal["status"], goal["reached_at"]) == ("reached", "2027-01-06T00:42:00Z")


async def test_expired_goal_cannot_be_reached(user, market, clock):
    await send_goal(user)
    clock.time = datetime.fromisoformat("2027-01-08T00:00:00Z")
    await market.advance_clock(minutes=0)

    await complete_trade(user, market, price_change="1.000")

    assert (await get_goal(user))["status"] == "expired"


async def test_new_goal_replaces_a_reached_one(user, market):
    await send_goal(user)
    await complete_trade(user, market, price_change="1.000")

    await send_goal(user, amount_jpy=1_100_000)

    goal = await get_goal(user)
    assert (goal["status"], goal["progress_percent"]) == ("active", 10)


async def test_goal_can_be_removed(user):
    read_json(await send_goal(user))

    await user.delete("/account/goal")

    assert await get_goal(user) is None
