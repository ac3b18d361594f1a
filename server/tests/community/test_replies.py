import pytest

from tests.community.requests import create_post, create_reply, delete_post, get_post, list_values


@pytest.fixture
async def post(user):
    return await create_post(user)


async def test_reply_count_includes_only_direct_replies(user, post):
    reply = await create_reply(user, post)

    await create_reply(user, reply)

    assert (await get_post(user, post))["reply_count"] == 1
    assert (await get_post(user, reply))["reply_count"] == 1


async def test_replies_page_oldest_first(user, post, execute_sql):
    await execute_sql(
        "INSERT INTO posts (parent_id, body) SELECT :id, generate_series(1, 22)", id=post["id"]
    )
    path = f"/posts/{post['id']}/replies"

    cursor = (await user.get_json(path))["next_cursor"]

    assert await list_values(user, path, "body", cursor=cursor) == ["21", "22"]


async def test_replies_stay_under_a_deleted_post(user, post):
    await create_reply(user, post, "still here")

    await delete_post(user, post)

    assert await list_values(user, f"/posts/{post['id']}/replies", "body") == ["still here"]


async def test_deleted_reply_is_listed_only_if_it_has_replies(user, post):
    unanswered_reply = await create_reply(user, post)
    answered_reply = await create_reply(user, post)
    await create_reply(user, answered_reply)

    await delete_post(user, unanswered_reply)
    await delete_post(user, answered_reply)

    assert await list_values(user, f"/posts/{post['id']}/replies", "id") == [answered_reply["id"]]


@pytest.mark.parametrize(
    ("statements", "expected_count"),
    [
        (["UPDATE posts SET hidden = true"], 0),
        (["UPDATE posts SET hidden = true", "UPDATE posts SET hidden = true"], 0),
        (["UPDATE posts SET hidden = true", "UPDATE posts SET hidden = false"], 1),
        (["DELETE FROM posts"], 0),
    ],
)
async def test_reply_count_follows_the_operators_sql(
    user, post, execute_sql, statements, expected_count
):
    reply = await create_reply(user, post)

    for statement in statements:
        await execute_sql(f"{statement} WHERE id = :id", id=reply["id"])

    assert (await get_post(user, post))["reply_count"] == expected_count


async def test_reply_that_is_hidden_and_deleted_is_subtracted_once(user, post, execute_sql):
    reply = await create_reply(user, post)
    await execute_sql("UPDATE posts SET hidden = true WHERE id = :id", id=reply["id"])

    await delete_post(user, reply)

    assert (await get_post(user, post))["reply_count"] == 0
