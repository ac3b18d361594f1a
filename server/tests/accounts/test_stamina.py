from datetime import datetime

import pytest

from pipkin.accounts.rules import Stamina, regenerate_stamina
from tests.support.api_user import read_error


def parse_time(time_of_day):
    return datetime.fromisoformat(f"2027-01-06T{time_of_day}Z")


@pytest.mark.parametrize(
    ("stored_points", "now", "expected_points", "expected_next_point_at"),
    [
        (3, parse_time("12:14:59"), 3, parse_time("12:15")),
        (3, parse_time("12:15"), 4, parse_time("12:30")),
        (3, parse_time("12:20"), 4, parse_time("12:30")),
        (0, parse_time("14:29:59"), 9, parse_time("14:30")),
        (0, parse_time("14:30"), 10, None),
        (9, parse_time("23:00"), 10, None),
        # Another process's clock may be slightly behind.
        (3, parse_time("11:59:59"), 3, parse_time("12:15")),
    ],
)
def test_point_returns_every_15_minutes(
    stored_points, now, expected_points, expected_next_point_at
):
    stamina = regenerate_stamina(Stamina(stored_points, parse_time("12:00")), now)

    assert (stamina.points, stamina.next_point_at) == (expected_points, expected_next_point_at)


async def test_spending_keeps_progress_toward_the_next_point(create_user, clock, market):
    user = await create_user(stamina=3, stamina_updated_at=parse_time("12:00"))
    clock.time = parse_time("12:00")
    await market.advance_clock(minutes=20)

    await user.open_prediction()

    account = await user.get_account()
    assert (account["stamina"], account["next_stamina_at"]) == (3, "2027-01-06T12:30:00Z")


async def test_countdown_from_full_stamina_starts_at_the_spend(user, market):
    await market.advance_clock(minutes=20)

    await user.open_prediction()

    account = await user.get_account()
    assert (account["stamina"], account["next_stamina_at"]) == (9, "2027-01-06T01:16:18Z")


async def test_order_without_stamina_is_refused(create_user):
    user = await create_user(stamina=0)

    assert read_error(await user.send_order()) == (409, "no_stamina")


async def test_regenerated_point_can_be_spent(create_user, market):
    user = await create_user(stamina=0)

    await market.advance_clock(minutes=15)

    assert (await user.send_order()).status_code == 200
