import asyncio
from uuid import UUID, uuid4

import pytest

from pipkin.community.relationships import Relationship, get_relationship
from tests.community.requests import (
    block_user,
    create_post,
    follow_user,
    list_all_items,
    list_values,
)
from tests.support.api_user import read_error


@pytest.fixture
async def other_user(create_user):
    return await create_user("haru", level=12)


@pytest.fixture
def read_relationship(session_factory):
    async def read_as_viewer(viewer, user):
        async with session_factory() as session:
            return await get_relationship(session, viewer_id=UUID(viewer.id), user_id=UUID(user.id))

    return read_as_viewer


async def test_repeated_follow_is_listed_once(user, other_user):
    await follow_user(user, other_user)
    await follow_user(user, other_user)

    assert await list_all_items(user, f"/profiles/{user.id}/following") == [
        {"id": other_user.id, "nickname": "haru", "level": 12, "is_following": True}
    ]


async def test_is_following_refers_to_the_viewer(user, other_user, create_user):
    await follow_user(other_user, await create_user())

    assert await list_values(user, f"/profiles/{other_user.id}/following", "is_following") == [
        False
    ]


async def test_followers_page_newest_first(user, create_user):
    followers = [await create_user() for _ in range(22)]
    for follower in followers:
        await follow_user(follower, user)

    profiles = await list_all_items(user, f"/profiles/{user.id}/followers")

    assert [profile["id"] for profile in profiles] == [follower.id for follower in followers[::-1]]


async def test_unfollow_removes_the_follower(user, other_user):
    await follow_user(user, other_user)

    await user.delete(f"/profiles/{other_user.id}/follow")

    assert await list_all_items(user, f"/profiles/{other_user.id}/followers") == []


@pytest.mark.parametrize("action", ["follow", "block"])
async def test_own_profile_is_refused(user, action):
    assert read_error(await user.put(f"/profiles/{user.id}/{action}")) == (422, "own_profile")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PUT", "follow"), ("PUT", "block"), ("GET", "followers"), ("GET", "following")],
)
async def test_unknown_profile_is_not_found(user, method, suffix):
    response = await user.request(method, f"/profiles/{uuid4()}/{suffix}")

    assert read_error(response) == (404, "profile_not_found")


async def test_relationship_counts_follows(user, other_user, read_relationship):
    await follow_user(user, other_user)

    assert await read_relationship(user, other_user) == Relationship(
        follower_count=1,
        following_count=0,
        is_following=True,
        is_blocked=False,
        is_blocked_by=False,
    )


async def test_relationship_has_the_direction_of_a_block(user, other_user, read_relationship):
    await block_user(other_user, user)

    relationship = await read_relationship(user, other_user)

    assert (relationship.is_blocked, relationship.is_blocked_by) == (False, True)


async def test_block_removes_follows_in_both_directions(user, other_user, execute_sql):
    await follow_user(user, other_user)
    await follow_user(other_user, user)

    await block_user(user, other_user)

    assert await execute_sql("SELECT * FROM follows") == []


async def test_neither_side_of_a_block_can_follow(user, other_user):
    await block_user(user, other_user)

    responses = [
        await user.put(f"/profiles/{other_user.id}/follow"),
        await other_user.put(f"/profiles/{user.id}/follow"),
    ]

    assert [read_error(response) for response in responses] == [(403, "profile_blocked")] * 2


async def test_follow_that_races_a_block_does_not_remain(user, create_user, execute_sql):
    for _ in range(10):
        follower = await create_user()
        await asyncio.gather(
            follower.put(f"/profiles/{user.id}/follow"), block_user(user, follower)
        )

    assert await execute_sql("SELECT * FROM follows") == []


async def test_block_is_listed_only_for_the_blocker(user, other_user):
    await block_user(user, other_user)

    assert await list_values(user, "/blocks", "nickname") == ["haru"]
    assert await list_values(other_user, "/blocks", "nickname") == []


async def test_blocked_user_is_absent_from_follower_lists(user, other_user, create_user):
    followee = await create_user()
    await follow_user(other_user, followee)

    await block_user(user, other_user)

    assert await list_all_items(user, f"/profiles/{followee.id}/followers") == []


async def test_blocked_user_cannot_list_the_blockers_followees(user, other_user, create_user):
    await follow_user(user, await create_user())

    await block_user(user, other_user)

    assert await list_all_items(other_user, f"/profiles/{user.id}/following") == []


async def test_unblock_shows_posts_again(user, other_user):
    await create_post(other_user, "visible again")
    await block_user(user, other_user)

    await user.delete(f"/profiles/{other_user.id}/block")

    assert await list_values(user, "/posts", "body") == ["visible again"]


async def test_blocked_user_cannot_remove_the_block(user, other_user):
    await block_user(user, other_user)

    await other_user.delete(f"/profiles/{user.id}/block")

    assert await list_values(user, "/blocks", "nickname") == ["haru"]
