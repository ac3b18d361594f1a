import pytest


@pytest.fixture
async def leader(create_ranked_user):
    await create_ranked_user("second", pnl_jpy=300)
    return await create_ranked_user("leader", pnl_jpy=500)


async def list_suggested_nicknames(viewer):
    page = await viewer.get_json("/follow-suggestions")
    return [entry["nickname"] for entry in page["items"]]


async def test_suggestions_are_the_weekly_leaders_in_rank_order(user, leader):
    assert await list_suggested_nicknames(user) == ["leader", "second"]


async def test_the_viewer_is_not_suggested(leader):
    assert await list_suggested_nicknames(leader) == ["second"]


@pytest.mark.parametrize("relationship", ["follow", "block"])
async def test_a_followed_or_blocked_user_is_not_suggested(user, leader, relationship):
    await user.put(f"/profiles/{leader.id}/{relationship}")

    assert await list_suggested_nicknames(user) == ["second"]


async def test_a_user_who_blocks_the_viewer_is_not_suggested(user, leader):
    await leader.put(f"/profiles/{user.id}/block")

    assert await list_suggested_nicknames(user) == ["second"]
