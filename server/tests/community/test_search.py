import pytest

from tests.community.requests import block_user, list_all_items, list_values


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("ku", ["ku_fx", "Kumo", "kumo san"]),
        (" ＫＵＭＯ ", ["Kumo", "kumo san"]),
        ("kumo\u3000 s", ["kumo san"]),
        ("ﾐﾅ", ["ミナト"]),
        ("ku_", ["ku_fx"]),
        ("%", []),
        ("\\", []),
        ("umo", []),
        (" ", []),
    ],
)
async def test_search_matches_the_folded_prefix_literally(user, create_user, query, expected):
    for nickname in ("Kumo", "kumo san", "ku_fx", "ミナト"):
        await create_user(nickname)

    assert await list_values(user, "/profiles", "nickname", nickname=query) == expected


async def test_search_pages_by_nickname(user, create_user):
    nicknames = [f"くも{index:02}" for index in range(22)]
    for nickname in reversed(nicknames):
        await create_user(nickname)

    profiles = await list_all_items(user, "/profiles", nickname="くも")

    assert [profile["nickname"] for profile in profiles] == nicknames


async def test_search_omits_both_sides_of_a_block(user, create_user):
    await block_user(user, await create_user("kumo1"))
    await block_user(await create_user("kumo2"), user)

    assert await list_all_items(user, "/profiles", nickname="kumo") == []


async def test_search_omits_suspended_users(user, create_user, execute_sql):
    suspended_user = await create_user("kumo")

    await execute_sql("UPDATE users SET suspended = true WHERE id = :id", id=suspended_user.id)

    assert await list_all_items(user, "/profiles", nickname="kumo") == []


@pytest.mark.parametrize(
    ("field", "value"), [("nickname", "a\x00"), ("nickname", "a" * 101), ("cursor", "a\x00")]
)
async def test_invalid_parameter_is_named(user, field, value):
    response = await user.get("/profiles", params={"nickname": "kumo", field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)
