from datetime import timedelta

import pytest

from tests.community.requests import (
    block_user,
    create_post,
    create_reply,
    create_settled_prediction,
    delete_post,
    follow_user,
    like_post,
    list_values,
)
from tests.support.api_user import read_json


async def get_only_notification(user):
    [notification] = (await user.get_json("/notifications"))["items"]
    return notification


async def get_unread_count(user):
    return (await user.get_json("/notifications/unread-count"))["unread_count"]


async def mark_read(user, up_to_id):
    return read_json(await user.put("/notifications/read", json={"up_to_id": up_to_id}))


@pytest.fixture
async def announced_event(user, clock, market, execute_sql):
    await execute_sql(
        "INSERT INTO economic_events (at, country, name_en, name_ja, importance)"
        " VALUES (:at, 'JP', 'Bank of Japan statement', '日銀の声明', 3)",
        at=clock.time + timedelta(minutes=10),
    )
    await market.advance_clock(minutes=1)


async def test_settlement_has_its_figures(user, market):
    prediction = await create_settled_prediction(user, market)

    notification = await get_only_notification(user)

    assert notification == {
        "id": notification["id"],
        "kind": "trade_settled",
        "subject_id": prediction["id"],
        "is_read": False,
        "created_at": "2027-01-06T01:42:00Z",
        "pair_code": "USD/JPY",
        "direction": "up",
        "pnl_jpy": 3720,
    }


async def test_reply_has_its_actor_text_and_thread(user, create_user):
    actor = await create_user("haru_fx", level=12)
    post = await create_post(user)
    reply = await create_reply(actor, post, "Looks that way to me")

    notification = await get_only_notification(user)

    assert notification["actor"] == {"id": actor.id, "nickname": "haru_fx", "level": 12}
    assert notification["body"] == "Looks that way to me"
    assert (notification["subject_id"], notification["parent_id"]) == (reply["id"], post["id"])


async def test_like_refers_to_the_liked_post(user, create_user):
    post = await create_post(user)
    await like_post(await create_user(), post)

    notification = await get_only_notification(user)

    assert (notification["kind"], notification["subject_id"]) == ("like", post["id"])


async def test_follow_refers_to_the_follower(user, create_user):
    follower = await create_user()
    await follow_user(follower, user)

    notification = await get_only_notification(user)

    assert (notification["kind"], notification["subject_id"]) == ("follow", follower.id)


async def test_important_event_is_named_in_the_request_language(user, announced_event):
    user.headers["Accept-Language"] = "ja"

    notification = await get_only_notification(user)

    assert notification["event_name"] == "日銀の声明"
    assert notification["event_at"] == "2027-01-06T00:51:18Z"


async def test_deleted_event_is_not_listed_or_counted(user, announced_event, execute_sql):
    await execute_sql("DELETE FROM economic_events")

    assert await list_values(user, "/notifications", "kind") == []
    assert await get_unread_count(user) == 0


async def test_deleted_reply_is_not_listed_or_counted(user, create_user):
    actor = await create_user()
    post = await create_post(user)
    await like_post(actor, post)

    await delete_post(actor, await create_reply(actor, post))

    assert await list_values(user, "/notifications", "kind") == ["like"]
    assert await get_unread_count(user) == 1


async def test_blocked_actor_is_not_listed_or_counted(user, create_user):
    actor = await create_user()
    post = await create_post(user)
    await like_post(actor, post)
    await create_reply(actor, post)
    await follow_user(actor, user)

    await block_user(user, actor)

    assert await list_values(user, "/notifications", "kind") == []
    assert await get_unread_count(user) == 0


async def test_inbox_pages_newest_first(user, create_user):
    for index in range(22):
        await follow_user(await create_user(f"follower{index}"), user)

    cursor = (await user.get_json("/notifications"))["next_cursor"]

    actors = await list_values(user, "/notifications", "actor", cursor=cursor)
    assert [actor["nickname"] for actor in actors] == ["follower1", "follower0"]


async def test_marking_read_leaves_later_notifications_unread(user, create_user):
    for _ in range(3):
        await follow_user(await create_user(), user)
    _, middle_id, _ = await list_values(user, "/notifications", "id")

    assert await mark_read(user, middle_id) == {"unread_count": 1}
    assert await list_values(user, "/notifications", "is_read") == [False, True, True]


async def test_marking_read_does_not_affect_another_user(user, create_user):
    follower = await create_user()
    await follow_user(follower, user)

    await mark_read(follower, (await get_only_notification(user))["id"])

    assert await get_unread_count(user) == 1
