import asyncio

from sqlalchemy import text

from pipkin.rankings import service
from tests.support.api_user import read_error
from tests.support.waiting import TIMEOUT_SECONDS


async def list_ranks(viewer):
    ranking = await viewer.get_json("/rankings/assets")
    return [(entry["rank"], entry["nickname"]) for entry in ranking["items"]]


async def test_the_response_has_the_refresh_time_and_the_end_of_the_week(user, market):
    await market.advance_clock(minutes=1)

    ranking = await user.get_json("/rankings/weekly")

    assert ranking["refreshed_at"] == "2027-01-06T00:42:18Z"
    assert ranking["week_ends_at"] == "2027-01-10T15:00:00Z"


async def test_the_ranking_is_empty_before_the_first_refresh(user, execute_sql):
    await execute_sql("DELETE FROM ranking_snapshots")

    assert await user.get_json("/rankings/assets") == {
        "items": [],
        "current_user_entry": None,
        "ranked_user_count": 0,
        "refreshed_at": None,
        "week_ends_at": "2027-01-10T15:00:00Z",
    }


async def test_an_unknown_kind_is_refused(user):
    assert read_error(await user.get("/rankings/monthly")) == (422, "invalid_field")


async def test_a_suspended_user_is_hidden_before_the_next_refresh(
    user, create_ranked_user, execute_sql
):
    leader = await create_ranked_user("leader", pnl_jpy=500)

    await execute_sql("UPDATE users SET suspended = true WHERE id = :id", id=leader.id)

    assert await list_ranks(user) == [(2, "user1")]


async def test_a_suspended_user_takes_no_rank(
    user, create_ranked_user, execute_sql, refresh_rankings
):
    leader = await create_ranked_user("leader", pnl_jpy=500)
    await execute_sql("UPDATE users SET suspended = true WHERE id = :id", id=leader.id)

    await refresh_rankings()

    assert await list_ranks(user) == [(1, "user1")]


async def test_a_deleted_user_is_gone_before_the_next_refresh(
    user, create_ranked_user, execute_sql
):
    leader = await create_ranked_user("leader", pnl_jpy=500)

    await execute_sql("DELETE FROM users WHERE id = :id", id=leader.id)

    assert await list_ranks(user) == [(2, "user1")]


async def test_a_refresh_does_not_wait_for_uncommitted_deletions(
    user, create_user, execute_sql, session_factory, refresh_rankings
):
    await create_user("has_entries")
    await refresh_rankings()
    await create_user("has_no_entries")
    await execute_sql("UPDATE profiles SET cash_jpy = 0 WHERE id <> :id", id=user.id)

    async with session_factory.begin() as session, asyncio.timeout(TIMEOUT_SECONDS):
        await session.execute(text("DELETE FROM users WHERE id <> :id"), {"id": user.id})
        await refresh_rankings()

    assert await list_ranks(user) == [(1, "user1")]


async def test_a_reader_gets_the_previous_snapshot_during_a_refresh(
    user, create_user, clock, session_factory, refresh_rankings
):
    await refresh_rankings()
    await create_user("leader", cash_jpy=2_000_000)

    async with session_factory.begin() as session, asyncio.timeout(TIMEOUT_SECONDS):
        await service.refresh_rankings(session, now=clock.time)
        assert await list_ranks(user) == [(1, "user1")]

    assert await list_ranks(user) == [(1, "leader"), (2, "user1")]


async def test_a_refresh_does_not_rewrite_unchanged_entries(user, execute_sql, refresh_rankings):
    row_versions_query = "SELECT xmin::text FROM ranking_entries ORDER BY kind"
    await refresh_rankings()
    row_versions = await execute_sql(row_versions_query)

    await refresh_rankings()

    assert len(row_versions) == 2
    assert await execute_sql(row_versions_query) == row_versions
