import pytest
from sqlalchemy import event

from tests.community.requests import block_user, create_post, create_reply, follow_user
from tests.profiles.records import insert_settled_predictions

LIST_PATHS = [
    "/articles",
    "/blocks",
    "/follow-suggestions",
    "/notifications",
    "/posts",
    "/posts?feed=following",
    "/posts/{post_id}/replies",
    "/profiles?nickname=user",
    "/profiles/{user_id}/asset-history",
    "/profiles/{user_id}/followers",
    "/profiles/{user_id}/following",
    "/profiles/{user_id}/trades",
    "/rankings/assets",
    "/rankings/weekly",
    "/unseen-results",
]


@pytest.fixture
async def post(user):
    return await create_post(user)


@pytest.fixture
def extend_lists(user, post, create_user, market, session_factory, execute_sql, clock):
    async def add_item_to_each_list():
        followee, unfollowed_user = await create_user(), await create_user()
        await follow_user(user, followee)
        await follow_user(followee, user)
        await block_user(user, await create_user())
        await create_post(followee)
        await create_reply(followee, post)
        for trading_user in (user, unfollowed_user):
            await insert_settled_predictions(session_factory, trading_user, pnl_amounts=[100])
        await execute_sql(
            "INSERT INTO articles (title_en, summary_en, body_en, source, published_at)"
            " VALUES ('Title', 'Summary', 'Body', 'Source', :now)",
            now=clock.time,
        )
        await market.advance_clock(minutes=1)

    return add_item_to_each_list


@pytest.fixture
def measure_lists(user, post, engine):
    """Return the item count and the query count of each of `LIST_PATHS`."""
    statements = []

    @event.listens_for(engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    async def count_items_and_queries():
        item_counts, query_counts = {}, {}
        for path in LIST_PATHS:
            statements.clear()
            page = await user.get_json(path.format(user_id=user.id, post_id=post["id"]))
            item_counts[path], query_counts[path] = len(page["items"]), len(statements)
        return item_counts, query_counts

    yield count_items_and_queries
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


async def test_query_count_does_not_depend_on_the_item_count(extend_lists, measure_lists):
    await extend_lists()
    initial_item_counts, initial_query_counts = await measure_lists()

    await extend_lists()
    item_counts, query_counts = await measure_lists()

    assert [path for path in LIST_PATHS if item_counts[path] <= initial_item_counts[path]] == []
    assert query_counts == initial_query_counts
