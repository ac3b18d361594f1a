import asyncio

from tests.community.requests import create_post, get_post, like_post, unlike_post


async def test_like_raises_the_count(user, create_user):
    post = await create_post(await create_user())

    result = await like_post(user, post)

    assert (result["like_count"], result["is_liked"]) == (1, True)


async def test_is_liked_is_false_for_another_viewer(user, create_user):
    post = await create_post(user)

    await like_post(await create_user(), post)

    result = await get_post(user, post)
    assert (result["like_count"], result["is_liked"]) == (1, False)


async def test_simultaneous_retries_of_a_like_count_once(user, create_user):
    post = await create_post(await create_user())

    results = await asyncio.gather(*(like_post(user, post) for _ in range(3)))

    assert [result["like_count"] for result in results] == [1, 1, 1]


async def test_repeated_unlike_removes_only_the_viewers_like(user, create_user):
    post = await create_post(user)
    await like_post(user, post)
    await like_post(await create_user(), post)

    await unlike_post(user, post)
    result = await unlike_post(user, post)

    assert (result["like_count"], result["is_liked"]) == (1, False)
