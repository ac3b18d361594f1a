"""The demo data loads once for each parameter of `app`, into a database of its own."""

from uuid import uuid4

import pytest

from dev.app import create_dev_settings
from dev.database import drop_database, get_database_url, prepare_database
from dev.demo.loader import load_demo_data
from pipkin.app import create_app
from pipkin.auth.service import create_user_session
from tests.support.api_user import ApiUser
from tests.support.stand_ins import START_TIME, ConstantFeed, FrozenClock, RecordingMailer

# Each query selects the rows that break a game rule.
VIOLATION_QUERIES = {
    "cash is the starting cash plus P/L": """
        SELECT profiles.id FROM profiles LEFT JOIN predictions ON user_id = profiles.id
        GROUP BY profiles.id HAVING cash_jpy <> 1000000 + coalesce(sum(pnl_jpy), 0)
    """,
    "record totals match the predictions": """
        SELECT user_id FROM trade_records LEFT JOIN predictions USING (user_id)
        GROUP BY trade_records.user_id
        HAVING (trade_count, total_pnl_jpy) <> (count(pnl_jpy), coalesce(sum(pnl_jpy), 0))
    """,
    "prices come from stored ticks": """
        SELECT id FROM predictions,
            LATERAL (VALUES (entry_at, entry_price), (exit_at, exit_price)) AS point (at, price)
        WHERE point.at IS NOT NULL AND point.price IS DISTINCT FROM (
            SELECT price FROM price_ticks
            WHERE pair_code = predictions.pair_code AND at = date_trunc('minute', point.at)
        )
    """,
    "pairs were unlocked": """
        SELECT id FROM predictions JOIN pairs ON code = pair_code WHERE level_before < unlock_level
    """,
    "cash covered the margin": """
        SELECT id FROM predictions WHERE margin_jpy > cash_after_jpy - pnl_jpy
    """,
    "margin and stamina had returned before the next entry": """
        SELECT id FROM (
            SELECT *, lead(entry_at) OVER (PARTITION BY user_id ORDER BY entry_at) AS next_entry_at
            FROM predictions
        ) AS ordered
        WHERE next_entry_at < greatest(exit_at, entry_at + interval '15 minutes')
    """,
    "results are seen": "SELECT id FROM predictions WHERE status <> 'open' AND NOT result_seen",
    "titles are dated by the prediction that earned them": """
        SELECT user_id, title_code, earned_at FROM user_titles
        EXCEPT SELECT user_id, unnest(title_codes), exit_at FROM predictions
    """,
}


@pytest.fixture(scope="module", params=["empty database", "database with ticks"])
async def app(request):
    database_url = get_database_url(f"pipkin_test_{uuid4().hex}")
    await prepare_database(database_url)
    settings = create_dev_settings(database_url)
    app = create_app(settings, FrozenClock(), RecordingMailer(), ConstantFeed())
    if request.param == "database with ticks":
        await app.state.minute_job.run_steps()
    async with app.state.session_factory.begin() as session:
        await load_demo_data(session, now=START_TIME)
    await app.state.minute_job.run_steps()
    yield app
    await session.bind.dispose()
    await drop_database(database_url)


async def sign_in(app, email):
    async with app.state.session_factory.begin() as session:
        login = await create_user_session(session, email=email, now=START_TIME)
    return ApiUser(app, user_id=str(login.user_id), token=login.token)


@pytest.mark.parametrize("rule", VIOLATION_QUERIES)
async def test_demo_data_follows_the_game_rules(execute_sql, rule):
    assert await execute_sql(VIOLATION_QUERIES[rule]) == []


async def test_every_nickname_has_a_demo_marker(execute_sql):
    rows = await execute_sql("SELECT nickname ~ '_(demo|デモ)$', count(*) FROM profiles GROUP BY 1")

    assert rows == [(True, 122)]


async def test_only_the_test_logins_are_outside_the_demo_domain(execute_sql):
    rows = await execute_sql(
        "SELECT email FROM users WHERE email NOT LIKE '%@demo.example.com' ORDER BY email"
    )

    assert rows == [("demo@example.com",), ("reset@example.com",)]


async def test_the_demo_login_is_one_win_short_of_level_5(app):
    user = await sign_in(app, "demo@example.com")

    account = await user.get_account()

    assert (account["level"], account["xp"]) == (4, 380)
    assert len(account["open_predictions"]) == 1


async def test_the_demo_login_is_in_profit_with_an_active_goal(app):
    user = await sign_in(app, "demo@example.com")

    profile = await user.get_json(f"/profiles/{user.id}")

    assert profile["record"]["trade_count"] == 60
    assert profile["record"]["total_pnl_jpy"] > 0
    assert profile["goal"]["status"] == "active"


async def test_the_reset_login_is_offered_a_reset(app):
    user = await sign_in(app, "reset@example.com")

    assert (await user.get_account())["reset_status"] == "available"


async def test_loading_again_adds_nothing(session_factory, execute_sql):
    count_query = "SELECT (SELECT count(*) FROM predictions), (SELECT count(*) FROM posts)"
    row_counts = await execute_sql(count_query)

    async with session_factory.begin() as session:
        await load_demo_data(session, now=START_TIME)

    assert await execute_sql(count_query) == row_counts
