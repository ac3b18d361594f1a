from datetime import timedelta

import pytest

from tests.community.requests import (
    create_post,
    create_reply,
    create_settled_prediction,
    follow_user,
    like_post,
    list_values,
    unlike_post,
)
from tests.support.api_user import read_json


async def update_setting(user, kind, *, enabled):
    return read_json(await user.put(f"/notification-settings/{kind}", json={"enabled": enabled}))


async def test_setting_changes_only_its_own_kind(user):
    assert await update_setting(user, "like", enabled=False) == {
        "trade_settled": True,
        "reply": True,
        "like": False,
        "follow": True,
        "important_event": True,
    }


@pytest.mark.parametrize(
    ("disabled_kind", "expected_kinds"),
    [
        ("trade_settled", ["follow", "like", "reply"]),
        ("reply", ["follow", "like", "trade_settled"]),
        ("like", ["follow", "reply", "trade_settled"]),
        ("follow", ["like", "reply", "trade_settled"]),
    ],
)
async def test_disabled_kind_is_not_sent(user, create_user, market, disabled_kind, expected_kinds):
    actor = await create_user()
    post = await create_post(user)
    await update_setting(user, disabled_kind, enabled=False)

    await create_settled_prediction(user, market)
    await create_reply(actor, post)
    await like_post(actor, post)
    await follow_user(actor, user)

    assert await list_values(user, "/notifications", "kind") == expected_kinds


async def test_enabling_a_kind_again_resumes_it(user, create_user):
    await update_setting(user, "follow", enabled=False)
    await update_setting(user, "follow", enabled=True)

    await follow_user(await create_user(), user)

    assert await list_values(user, "/notifications", "kind") == ["follow"]


async def test_like_unlike_and_like_notify_once(user, create_user):
    actor = await create_user()
    post = await create_post(user)

    await like_post(actor, post)
    await unlike_post(actor, post)
    await like_post(actor, post)

    assert await list_values(user, "/notifications", "kind") == ["like"]


async def test_follow_unfollow_and_follow_notify_once(user, create_user):
    actor = await create_user()

    await follow_user(actor, user)
    await actor.delete(f"/profiles/{user.id}/follow")
    await follow_user(actor, user)

    assert await list_values(user, "/notifications", "kind") == ["follow"]


async def test_own_actions_do_not_notify(user):
    post = await create_post(user)

    await like_post(user, post)
    await create_reply(user, post)

    assert await list_values(user, "/notifications", "kind") == []


async def test_notify_event_reaches_only_its_recipient(user, create_user, connect_socket):
    actor = await create_user()
    post = await create_post(user)
    socket = await connect_socket(user)

    await follow_user(user, actor)
    await like_post(actor, post)

    [notification_id] = await list_values(user, "/notifications", "id")
    assert await socket.receive_event("notify") == {
        "type": "notify",
        "id": notification_id,
        "kind": "like",
        "subject_id": post["id"],
    }


@pytest.mark.parametrize(("age_days", "expected_kinds"), [(29, ["follow"]), (30, [])])
async def test_notifications_expire_after_30_days(
    user, create_user, clock, market, age_days, expected_kinds
):
    await follow_user(await create_user(), user)
    clock.time += timedelta(days=age_days)

    await market.advance_clock(minutes=1)

    assert await list_values(user, "/notifications", "kind") == expected_kinds
