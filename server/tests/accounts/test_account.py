import asyncio

import pytest
from pydantic import ValidationError

from pipkin.accounts.schemas import AccountRequest
from tests.support.api_user import read_error, read_json


async def send_nickname(user, nickname):
    return await user.post("/account", json={"nickname": nickname})


async def test_new_account_has_the_starting_values(sign_in_user):
    user = await sign_in_user("new@example.com")

    assert read_json(await send_nickname(user, "kumo")) == {
        "id": user.id,
        "nickname": "kumo",
        "level": 1,
        "xp": 0,
        "stamina": 10,
        "next_stamina_at": None,
        "cash_jpy": 1_000_000,
        "available_cash_jpy": 1_000_000,
        "total_assets_jpy": 1_000_000,
        "weekly_pnl_jpy": 0,
        "goal": None,
        "open_predictions": [],
        "reset_status": "not_needed",
        "next_reset_at": None,
        "server_time": "2027-01-06T00:41:18Z",
    }


async def test_account_requires_a_profile(sign_in_user):
    user = await sign_in_user("new@example.com")

    assert read_error(await user.get("/account")) == (404, "profile_required")


@pytest.mark.parametrize(
    ("existing_nickname", "nickname"), [("kumo", "ＫＵＭＯ"), ("ガク", "ｶﾞｸ"), ("straße", "STRASSE")]
)
async def test_nickname_is_unique_after_normalization(
    create_user, sign_in_user, existing_nickname, nickname
):
    await create_user(existing_nickname)
    user = await sign_in_user("new@example.com")

    assert read_error(await send_nickname(user, nickname)) == (409, "nickname_taken")


async def test_simultaneous_requests_assign_a_nickname_once(sign_in_user):
    users = [await sign_in_user(f"new{index}@example.com") for index in range(4)]

    responses = await asyncio.gather(*(send_nickname(user, "kumo") for user in users))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_repeated_request_keeps_the_account(create_user):
    user = await create_user("kumo", cash_jpy=5)

    assert read_json(await send_nickname(user, "kumo"))["cash_jpy"] == 5


async def test_second_nickname_is_refused(user):
    assert read_error(await send_nickname(user, "sora")) == (409, "profile_exists")


@pytest.mark.parametrize(
    ("typed_text", "expected"),
    [
        (" Kumo\n", "Kumo"),
        ("ＫＵＭＯ", "KUMO"),
        ("ｸﾓ", "クモ"),
        ("円安　　太郎", "円安 太郎"),
        ("📈" * 20, "📈" * 20),
    ],
)
def test_nickname_is_normalized(typed_text, expected):
    assert AccountRequest(nickname=typed_text).nickname == expected


@pytest.mark.parametrize("nickname", ["", "k", " k ", "　　", "k" * 21])
def test_nickname_needs_2_to_20_characters(nickname):
    with pytest.raises(ValidationError, match="must have 2 to 20 characters"):
        AccountRequest(nickname=nickname)


@pytest.mark.parametrize("character", "\n\t\x1b\xad\u200b\u202e\u2028\u2800\u3164\ufeff")
def test_nickname_holds_no_invisible_character(character):
    with pytest.raises(ValidationError, match="control or invisible"):
        AccountRequest(nickname=f"ku{character}mo")


async def test_config_sends_the_constants_of_the_rules(user):
    assert (await user.get_json("/config"))["rules"] == {
        "starting_cash_jpy": 1_000_000,
        "max_goal_jpy": 1_000_000_000,
        "min_nickname_length": 2,
        "max_nickname_length": 20,
        "max_stamina": 10,
        "stamina_interval_seconds": 900,
        "max_price_age_seconds": 120,
        "event_effect_seconds": 900,
        "event_notification_importance": 3,
        "event_notification_lead_seconds": 900,
        "xp_per_trade": 10,
        "xp_win_bonus": 10,
        "xp_per_level": 100,
        "lot_options": [1, 2, 5, 10],
        "units_per_lot": 10_000,
        "leverage": 25,
        "prediction_duration_seconds": 3600,
        "max_post_length": 280,
    }
