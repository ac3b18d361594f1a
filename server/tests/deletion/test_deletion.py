import pytest

from pipkin.core.database import Base
from tests.community.requests import (
    block_user,
    create_post,
    create_reply,
    create_settled_prediction,
    follow_user,
    get_post,
    like_post,
    list_all_items,
    report_post,
)
from tests.support.api_user import read_error, read_json


async def delete_account(user, **params):
    (await user.delete("/account", params=params)).raise_for_status()


async def list_tables_matching(execute_sql, pattern):
    return {
        name
        for name in Base.metadata.tables
        if await execute_sql(
            f"SELECT 1 FROM {name} WHERE CAST({name} AS text) ~* :pattern", pattern=pattern
        )
    }


@pytest.mark.parametrize("delete_posts", [False, True])
async def test_no_table_keeps_the_id_email_or_nickname(
    create_user, client, market, execute_sql, delete_posts
):
    user, other_user = await create_user("kumo"), await create_user()
    prediction = await create_settled_prediction(user, market)
    await user.open_prediction()
    own_post = await create_post(user, prediction_id=prediction["id"])
    other_post = await create_post(other_user)
    for actor, author, post in [(user, other_user, other_post), (other_user, user, own_post)]:
        await create_reply(actor, post)
        await like_post(actor, post)
        await report_post(actor, post)
        await follow_user(actor, author)
    await like_post(user, own_post)
    await block_user(user, await create_user())
    await block_user(await create_user(), user)
    await user.put("/notification-settings/like", json={"enabled": False})
    await client.post("/auth/request", json={"email": "user1@example.com"})
    pattern = f"{user.id}|user1@example.com|kumo"
    assert await list_tables_matching(execute_sql, pattern) >= {
        "blocks",
        "follows",
        "likes",
        "login_codes",
        "notification_opt_outs",
        "notifications",
        "post_reports",
        "posts",
        "predictions",
        "profiles",
        "ranking_entries",
        "trade_records",
        "user_sessions",
        "user_titles",
        "users",
    }

    await delete_account(user, delete_posts=delete_posts)

    assert await list_tables_matching(execute_sql, pattern) == set()


def test_every_user_id_column_is_cleared_by_a_foreign_key():
    columns = [table.c.user_id for table in Base.metadata.tables.values() if "user_id" in table.c]

    delete_rules = {tuple(key.ondelete for key in column.foreign_keys) for column in columns}

    assert delete_rules == {("CASCADE",), ("SET NULL",)}


async def test_posts_stay_without_author_or_result(user, create_user, market):
    prediction = await create_settled_prediction(user, market)
    await create_post(user, "Held the full hour", prediction_id=prediction["id"])

    await delete_account(user)

    [post] = await list_all_items(await create_user(), "/posts")
    assert (post["body"], post["is_deleted"]) == ("Held the full hour", False)
    assert (post["user_id"], post["author"], post["verified_result"]) == (None, None, None)


async def test_delete_posts_erases_only_the_users_text(user, create_user, execute_sql):
    await create_reply(await create_user(), await create_post(user), "by another user")

    await delete_account(user, delete_posts=True)

    rows = await execute_sql("SELECT body FROM posts ORDER BY sequence_number")
    assert rows == [(None,), ("by another user",)]


@pytest.mark.parametrize(("delete_posts", "expected_counts"), [(False, (0, 1)), (True, (0, 0))])
async def test_like_and_reply_counts_are_corrected(
    user, create_user, delete_posts, expected_counts
):
    author = await create_user()
    post = await create_post(author)
    await like_post(user, post)
    await create_reply(user, post)

    await delete_account(user, delete_posts=delete_posts)

    result = await get_post(author, post)
    assert (result["like_count"], result["reply_count"]) == expected_counts


async def test_anonymized_post_can_be_liked(user, create_user):
    post = await create_post(user)

    await delete_account(user)

    assert (await like_post(await create_user(), post))["like_count"] == 1


async def test_token_is_revoked(user):
    await delete_account(user)

    assert read_error(await user.get("/account")) == (401, "unauthorized")


async def test_sockets_are_closed(user, connect_socket):
    socket = await connect_socket(user)

    await delete_account(user)

    assert await socket.wait_for_close_code() == 4401


async def test_user_without_a_profile_can_be_deleted(client, mailer, execute_sql):
    email = "kumo@example.com"
    await client.post("/auth/request", json={"email": email})
    credentials = {"email": email, "code": mailer.codes_by_email[email]}
    token = read_json(await client.post("/auth/verify", json=credentials))["token"]
    client.headers["Authorization"] = f"Bearer {token}"

    await delete_account(client)

    assert await execute_sql("SELECT * FROM users") == []
