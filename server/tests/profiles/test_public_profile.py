from decimal import Decimal
from uuid import uuid4

import pytest

from tests.profiles.records import insert_settled_predictions
from tests.support.api_user import read_error
from tests.support.trading import complete_trade

PATH_SUFFIXES = ["", "/trades", "/asset-history", "/titles", "/analysis"]


@pytest.fixture
async def viewer(create_user):
    return await create_user("viewer")


async def test_a_profile_has_exactly_the_public_fields(user, viewer, market):
    for price_change in ["0.350", "-0.100", "0"]:
        await complete_trade(user, market, price_change=price_change)
    await user.open_prediction()

    assert await viewer.get_json(f"/profiles/{user.id}") == {
        "id": user.id,
        "nickname": "user1",
        "level": 1,
        "xp": 40,
        "total_assets_jpy": 1_002_500,
        "goal": None,
        "record": {"trade_count": 3, "win_count": 1, "loss_count": 1, "total_pnl_jpy": 2_500},
        "created_at": "2027-01-06T00:41:18Z",
        "follower_count": 0,
        "following_count": 0,
        "is_following": False,
        "is_blocked": False,
    }


async def test_total_assets_and_goal_progress_include_unrealized_pnl(user, viewer, market):
    await user.put("/account/goal", json={"amount_jpy": 1_200_000, "target_date": "2027-03-31"})
    await user.open_prediction(lots=10)
    await market.set_prices({"USD/JPY": Decimal("151.000")})

    profile = await viewer.get_json(f"/profiles/{user.id}")

    assert profile["total_assets_jpy"] == 1_100_000
    assert profile["goal"]["progress_percent"] == 50


async def test_a_follow_shows_in_the_profile(user, viewer):
    await viewer.put(f"/profiles/{user.id}/follow")

    profile = await viewer.get_json(f"/profiles/{user.id}")

    assert profile["is_following"] is True
    assert (profile["follower_count"], profile["following_count"]) == (1, 0)


async def test_the_viewer_can_read_a_profile_that_they_block(user, viewer):
    await viewer.put(f"/profiles/{user.id}/block")

    assert (await viewer.get_json(f"/profiles/{user.id}"))["is_blocked"] is True


@pytest.mark.parametrize("path_suffix", PATH_SUFFIXES)
async def test_a_profile_that_blocks_the_viewer_is_not_found(user, viewer, path_suffix):
    await user.put(f"/profiles/{viewer.id}/block")

    response = await viewer.get(f"/profiles/{user.id}{path_suffix}")

    assert read_error(response) == (404, "profile_not_found")


@pytest.mark.parametrize("path_suffix", PATH_SUFFIXES)
async def test_a_suspended_profile_is_not_found(user, viewer, execute_sql, path_suffix):
    await execute_sql("UPDATE users SET suspended = true WHERE id = :id", id=user.id)

    response = await viewer.get(f"/profiles/{user.id}{path_suffix}")

    assert read_error(response) == (404, "profile_not_found")


@pytest.mark.parametrize("path_suffix", PATH_SUFFIXES)
async def test_an_unknown_profile_is_not_found(viewer, path_suffix):
    response = await viewer.get(f"/profiles/{uuid4()}{path_suffix}")

    assert read_error(response) == (404, "profile_not_found")


async def test_trades_leave_out_open_predictions(user, viewer):
    await user.open_prediction()

    assert await viewer.get_json(f"/profiles/{user.id}/trades") == {
        "items": [],
        "next_cursor": None,
    }


async def test_trades_include_resets_and_void_predictions(user, viewer, market, simulate_outage):
    await complete_trade(user, market, price_change="-99.500")
    await user.post("/account/reset")
    await user.open_prediction()
    await simulate_outage(minutes=25 * 60)

    page = await viewer.get_json(f"/profiles/{user.id}/trades")

    assert [(entry["type"], entry.get("status")) for entry in page["items"]] == [
        ("prediction", "void"),
        ("reset", None),
        ("prediction", "settled"),
    ]


async def test_a_new_trade_does_not_shift_the_next_page(user, viewer, market, session_factory):
    await insert_settled_predictions(session_factory, user, pnl_amounts=23 * [100])
    path = f"/profiles/{user.id}/trades"
    first_page = await viewer.get_json(path)
    await complete_trade(user, market, price_change="0.100")

    second_page = await viewer.get_json(path, cursor=first_page["next_cursor"])

    assert [entry["record_index"] for entry in second_page["items"]] == [3, 2, 1]
    assert second_page["next_cursor"] is None
