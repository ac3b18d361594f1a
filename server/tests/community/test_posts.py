import asyncio
import json
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.community.requests import create_post, create_reply, delete_post, list_values, send_post
from tests.support.api_user import read_error


async def test_post_has_its_author_and_pair(create_user):
    author = await create_user("kumo", level=4)

    post = await create_post(author, "Yen weakening?", pair_code="USD/JPY")

    assert post == {
        "id": post["id"],
        "sequence_number": post["sequence_number"],
        "user_id": author.id,
        "author": {"id": author.id, "nickname": "kumo", "level": 4},
        "body": "Yen weakening?",
        "pair_code": "USD/JPY",
        "parent_id": None,
        "like_count": 0,
        "reply_count": 0,
        "hidden": False,
        "created_at": "2027-01-06T00:41:18Z",
        "is_liked": False,
        "is_deleted": False,
        "verified_result": None,
    }


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        pytest.param("📈" * 280, "📈" * 280, id="280 code points"),
        pytest.param("か\u3099" * 280, "が" * 280, id="280 after NFC"),
        pytest.param(f"\u3000 {'a' * 280}\n\ufeff", "a" * 280, id="280 after trimming"),
        pytest.param("円安！\n１ロット", "円安！\n１ロット", id="full width and line break"),
        pytest.param("\u2764\ufe0f", "\u2764\ufe0f", id="trailing variation selector"),
    ],
)
async def test_valid_body_is_stored(user, body, expected):
    assert (await create_post(user, body))["body"] == expected


@pytest.mark.parametrize("body", ["", " \n", "\u3000", "\u200b \u200d\ufeff", "\u3164", "\u2800"])
async def test_blank_body_is_refused(user, body):
    response = await send_post(user, body)

    assert (response.status_code, response.json()["message"]) == (422, "body: must not be blank")


async def test_281_code_points_are_refused(user):
    response = await send_post(user, "📈" * 281)

    assert response.json()["message"] == "body: must have at most 280 characters, not 281"


async def test_oversized_body_is_refused_before_normalization(user):
    response = await send_post(user, "e\u0301" * 10_000)

    assert response.json()["message"] == "body: must have at most 280 characters, not 20000"


@pytest.mark.parametrize("body", ["a\x00", "a\ud800"], ids=["NUL", "lone surrogate"])
async def test_unstorable_body_is_refused(user, body):
    content = json.dumps({"id": str(uuid4()), "body": body})

    response = await user.post(
        "/posts", content=content, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["field"]) == (422, "body")


async def test_unknown_pair_is_refused(user):
    assert read_error(await send_post(user, pair_code="ABC/XYZ")) == (404, "pair_not_found")


async def test_simultaneous_retries_post_once(user):
    post_id = str(uuid4())

    await asyncio.gather(*(create_post(user, id=post_id) for _ in range(7)))

    assert await list_values(user, "/posts", "id") == [post_id]


async def test_retry_does_not_restore_a_deleted_post(user):
    post = await create_post(user)
    await delete_post(user, post)

    assert (await create_post(user, id=post["id"]))["is_deleted"] is True


async def test_id_of_another_users_post_is_a_conflict(user, create_user):
    post = await create_post(await create_user())

    assert read_error(await send_post(user, id=post["id"])) == (409, "id_conflict")


async def test_used_id_with_another_body_is_a_conflict(user):
    post = await create_post(user, "first")

    assert read_error(await send_post(user, "edited", id=post["id"])) == (409, "id_conflict")


async def test_replies_and_deleted_posts_count_toward_the_rate_limit(user, clock):
    post = await create_post(user)
    for _ in range(2):
        await create_reply(user, post)
        await delete_post(user, await create_post(user))
    clock.time += timedelta(seconds=20)

    response = await send_post(user)

    assert (response.status_code, response.json()["retry_after_seconds"]) == (429, 40)


async def test_rate_limit_ends_after_a_minute(user, clock):
    for _ in range(5):
        await create_post(user)

    clock.time += timedelta(minutes=1)

    assert (await send_post(user)).status_code == 200


async def test_rate_limit_holds_under_simultaneous_requests(user):
    responses = await asyncio.gather(*(send_post(user) for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [200] * 5 + [429] * 7


async def test_deletion_erases_the_stored_text(user, execute_sql):
    await delete_post(user, await create_post(user, pair_code="USD/JPY"))

    assert await execute_sql("SELECT body, pair_code FROM posts") == [(None, None)]


async def test_only_the_author_can_delete_a_post(user, create_user):
    post = await create_post(await create_user())

    assert read_error(await user.delete(f"/posts/{post['id']}")) == (403, "not_post_author")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), ("GET", "/replies"), ("PUT", "/like"), ("DELETE", "/like")],
)
async def test_unknown_post_is_not_found(user, method, suffix):
    response = await user.request(method, f"/posts/{uuid4()}{suffix}")

    assert read_error(response) == (404, "post_not_found")
