from random import Random

import pytest

from tests.community.requests import (
    create_post,
    create_reply,
    follow_user,
    list_all_items,
    list_values,
)


async def test_all_lists_top_level_posts_newest_first(user, create_user):
    await create_reply(user, await create_post(user, "first"))
    await create_post(await create_user(), "second")

    assert await list_values(user, "/posts", "body", feed="all") == ["second", "first"]


async def test_following_lists_only_top_level_posts_of_followees(user, create_user):
    followee = await create_user()
    await follow_user(user, followee)
    await create_post(followee, "followed")
    await create_reply(followee, await create_post(user, "own"))
    await create_post(await create_user(), "not followed")

    assert await list_values(user, "/posts", "body", feed="following") == ["followed"]


@pytest.mark.parametrize("feed", ["all", "following"])
async def test_pair_code_filters_the_feed(user, create_user, feed):
    author = await create_user()
    await follow_user(user, author)
    await create_post(author, "dollar", pair_code="USD/JPY")
    await create_post(author, "euro", pair_code="EUR/JPY")

    assert await list_values(user, "/posts", "body", feed=feed, pair_code="USD/JPY") == ["dollar"]


async def test_user_id_filters_the_feed(user, create_user):
    author = await create_user()
    await create_post(author, "by the author")
    await create_post(user, "by the viewer")

    assert await list_values(user, "/posts", "body", user_id=author.id) == ["by the author"]


@pytest.mark.parametrize("feed", ["all", "following"])
async def test_new_posts_do_not_shift_the_next_page(user, create_user, execute_sql, feed):
    author = await create_user()
    await follow_user(user, author)
    await execute_sql(
        "INSERT INTO posts (user_id, body) SELECT :id, generate_series(1, 40)", id=author.id
    )
    cursor = (await user.get_json("/posts", feed=feed))["next_cursor"]
    for _ in range(3):
        await create_post(author)

    page = await user.get_json("/posts", feed=feed, cursor=cursor)

    assert [int(post["body"]) for post in page["items"]] == list(range(20, 0, -1))
    assert page["next_cursor"] is None


async def test_following_every_author_gives_the_same_posts_as_all(user, create_user, execute_sql):
    authors = [await create_user() for _ in range(30)]
    for author in authors:
        await follow_user(user, author)
    author_ids = [author.id for author in Random(1).choices(authors[5:], k=70) + authors[::-1]]
    await execute_sql(
        "INSERT INTO posts (user_id, body) SELECT unnest(CAST(:ids AS uuid[])), 'text'",
        ids=author_ids,
    )
    await execute_sql("UPDATE users SET suspended = true WHERE id = ANY(:ids)", ids=author_ids[-5:])

    posts = await list_all_items(user, "/posts", feed="following")

    assert len(posts) == 95
    assert posts == await list_all_items(user, "/posts", feed="all")
