"""An unhandled server error, such as a deadlock, raises in the client and fails these tests."""

import asyncio
from datetime import timedelta
from random import Random
from uuid import UUID

import pytest

from pipkin.auth.rules import SESSION_RENEWAL_INTERVAL
from pipkin.profiles.deletion.service import delete_account
from tests.community.requests import create_post, create_reply, like_post, send_post
from tests.support.waiting import wait_until

LOCK_WAITS_SQL = """
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""
MISCOUNTED_POSTS_SQL = """
    SELECT id FROM posts
    WHERE like_count <> (SELECT count(*) FROM likes WHERE post_id = posts.id)
        OR reply_count <> (
            SELECT count(*) FROM posts AS replies
            WHERE replies.parent_id = posts.id AND replies.body IS NOT NULL AND NOT replies.hidden
        )
"""

REQUESTS = {
    "post": lambda user, post: send_post(user),
    "reply": lambda user, post: send_post(user, parent_id=post["id"]),
    "like": lambda user, post: user.put(f"/posts/{post['id']}/like"),
    "unlike": lambda user, post: user.delete(f"/posts/{post['id']}/like"),
    "report": lambda user, post: user.post(f"/posts/{post['id']}/report", json={"reason": "spam"}),
    "follow": lambda user, post: user.put(f"/profiles/{post['user_id']}/follow"),
    "block": lambda user, post: user.put(f"/profiles/{post['user_id']}/block"),
    "opt_out": lambda user, post: user.put("/notification-settings/like", json={"enabled": False}),
    "order": lambda user, post: user.send_order(),
    "delete_account": lambda user, post: user.delete("/account"),
}


@pytest.fixture
def send_during_deletion(session_factory, execute_sql):
    """Commit the deletion of `user` only after `request` is waiting for one of its locks."""

    async def send_request(user, request):
        async with session_factory.begin() as session:
            await delete_account(session, user_id=UUID(user.id), delete_posts=False)
            response = asyncio.create_task(request)
            await wait_until(lambda: execute_sql(LOCK_WAITS_SQL))
        return await response

    return send_request


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [
        ("post", 401),
        ("reply", 401),
        ("like", 401),
        ("unlike", 401),
        ("report", 401),
        ("follow", 401),
        ("block", 401),
        ("opt_out", 404),
        ("order", 404),
        ("delete_account", 204),
    ],
)
async def test_request_during_deletion_of_its_user(
    user, create_user, send_during_deletion, action, expected_status
):
    post = await create_post(await create_user())

    response = await send_during_deletion(user, REQUESTS[action](user, post))

    assert response.status_code == expected_status


async def test_marking_a_result_seen_during_deletion_is_not_found(user, send_during_deletion):
    prediction = await user.close_prediction(await user.open_prediction())

    response = await send_during_deletion(user, user.put(f"/predictions/{prediction['id']}/seen"))

    assert response.status_code == 404


async def test_creating_a_profile_during_deletion_is_unauthorized(
    sign_in_user, send_during_deletion
):
    user = await sign_in_user("kumo@example.com")

    response = await send_during_deletion(user, user.post("/account", json={"nickname": "kumo"}))

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("reply", 200), ("like", 200), ("report", 204), ("follow", 404), ("block", 404)],
)
async def test_request_during_deletion_of_the_author(
    user, create_user, send_during_deletion, action, expected_status
):
    author = await create_user()
    post = await create_post(author)

    response = await send_during_deletion(author, REQUESTS[action](user, post))

    assert response.status_code == expected_status


@pytest.mark.parametrize("seed", range(3))
async def test_counts_stay_right_under_simultaneous_writes(
    create_user, clock, market, execute_sql, seed
):
    random = Random(seed)
    users = [await create_user() for _ in range(6)]
    posts = [await create_post(user) for user in users]
    replies = [await create_reply(user, random.choice(posts)) for user in users]
    for user in users:
        await user.open_prediction()
        for post in random.sample(posts + replies, 5):
            await like_post(user, post)
            await REQUESTS["follow"](user, post)
    # Every prediction is now due, and each user's next request also renews their session.
    clock.time += SESSION_RENEWAL_INTERVAL + timedelta(hours=1)
    operations = [
        REQUESTS[action](user, random.choice(posts + replies))
        for user in users
        for action in ("like", "like", "unlike", "unlike", "reply", "reply", "follow", "report")
    ]
    for user, reply in zip(users, replies, strict=True):
        operations.append(user.delete(f"/posts/{reply['id']}"))
        operations.append(user.put("/notifications/read", json={"up_to_id": 2**53}))
    operations += [user.delete("/account?delete_posts=true") for user in users[:2]]
    operations += [user.delete("/account") for user in users[2:4]]
    operations.append(market.advance_clock(minutes=1))
    random.shuffle(operations)

    await asyncio.gather(*operations)

    assert await execute_sql(MISCOUNTED_POSTS_SQL) == []
    assert await execute_sql("SELECT status FROM predictions") == [("settled",)] * 2
